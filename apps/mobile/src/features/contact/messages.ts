import { createTranslationHook } from '../../i18n/messages';

export const useContactText = createTranslationHook('contact', {
  passengers: { en: 'Passenger service', ar: 'خدمة الركاب' },
  marketing: { en: 'Marketing', ar: 'التسويق' },
  press: { en: 'Press', ar: 'الصحافة والإعلام' },
  complaints: { en: 'Government complaints service', ar: 'منظومة الشكاوى الحكومية' },
  write: { en: 'Write a complaint or suggestion', ar: 'اكتب شكوى أو مقترحًا' },
});
