import { createTranslationHook } from '../../i18n/messages';

export const useLandmarkText = createTranslationHook('landmarks', {
  search: { en: 'Search landmarks', ar: 'ابحث عن مَعلَم' },
  category: { en: 'Category', ar: 'التصنيف' },
});
