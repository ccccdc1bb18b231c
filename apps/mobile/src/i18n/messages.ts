import type { Language } from '@raseef/shared';
import { i18n } from './i18n';
import { useLocale, type Locale } from './locale';

interface PluralMessage {
  en: { one: string; other: string };
  /** `few` is for 3 to 10 and `many` for 11 to 99. `other`, for 0 and 100, defaults to `many`. */
  ar: { one: string; two: string; few: string; many: string; other?: string };
}

/** Both languages stand side by side, so a missing translation or plural form is a type error. */
type Message = { en: string; ar: string } | PluralMessage;

type PlaceholdersOf<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | PlaceholdersOf<Rest>
  : never;

type ValueNames<Entry extends Message> = Entry extends PluralMessage
  ? 'count' | PlaceholdersOf<Entry['en']['other']>
  : PlaceholdersOf<Entry['en']>;

export type Translate<Messages extends Record<string, Message>> = <
  Key extends keyof Messages & string,
>(
  key: Key,
  ...values: [ValueNames<Messages[Key]>] extends [never]
    ? []
    : [Record<ValueNames<Messages[Key]>, string | number>]
) => string;

function registerMessages(
  language: Language,
  namespace: string,
  messages: Record<string, Message>,
): void {
  const entries = Object.entries(messages).flatMap(([key, message]) => {
    const text = message[language];
    if (typeof text === 'string') return [[key, text]];
    const other = 'many' in text ? (text.other ?? text.many) : text.other;
    return Object.entries({ ...text, zero: other, other }).map(([form, formText]) => [
      `${key}_${form}`,
      formText,
    ]);
  });
  i18n.addResourceBundle(language, namespace, Object.fromEntries(entries));
}

function createTranslate<Messages extends Record<string, Message>>(
  { language, translate }: Locale,
  namespace: string,
  messages: Messages,
): Translate<Messages> {
  registerMessages(language, namespace, messages);
  const fixedTexts: Record<string, string> = {};
  return (key: string, values?: Record<string, string | number>) =>
    values
      ? translate(key, { ...values, ns: namespace })
      : (fixedTexts[key] ??= translate(key, { ns: namespace }));
}

/** Returns a hook for a feature's typed `t` function. Each language is registered at first use. */
export function createTranslationHook<const Messages extends Record<string, Message>>(
  namespace: string,
  messages: Messages,
): () => Translate<Messages> {
  const translateByLanguage: Partial<Record<Language, Translate<Messages>>> = {};
  return function useTranslate() {
    const locale = useLocale();
    return (translateByLanguage[locale.language] ??= createTranslate(locale, namespace, messages));
  };
}
