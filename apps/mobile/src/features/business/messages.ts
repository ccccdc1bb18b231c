import { createTranslationHook } from '../../i18n/messages';

export const useBusinessText = createTranslationHook('business', {
  contact: { en: 'Contact marketing', ar: 'تواصل مع إدارة التسويق' },
  commercial: { en: 'Companies in our stations', ar: 'شركات تعمل في محطاتنا' },
  advertising: { en: 'Current advertising partners', ar: 'شركاء الإعلانات الحاليون' },
  noTenants: { en: 'No companies are listed yet', ar: 'لم تُدرج أي شركة بعد' },
});
