// Hermes has no Intl.PluralRules, and without it i18next picks the wrong Arabic plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});
