import type { Language } from '@raseef/shared';
import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';
import type { Direction } from './direction';

export interface Locale {
  language: Language;
  direction: Direction;
  translate: TFunction;
}

export const LocaleContext = createContext<Locale | undefined>(undefined);

export function useLocale(): Locale {
  const locale = useContext(LocaleContext);
  if (!locale) throw new Error('useLocale requires a LocaleContext provider');
  return locale;
}
