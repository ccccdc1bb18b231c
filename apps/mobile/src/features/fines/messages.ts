import { createTranslationHook } from '../../i18n/messages';

export const useFineText = createTranslationHook('fines', {
  search: { en: 'Violation or amount', ar: 'ابحث بالمخالفة أو بالمبلغ' },
});
