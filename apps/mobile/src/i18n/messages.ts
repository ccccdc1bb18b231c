import { LANGUAGES } from '@raseef/shared';
import { useCallback } from 'react';
import { i18n } from './i18n';
import { useLocale } from './locale';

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

function registerMessages(namespace: string, messages: Record<string, Message>): void {
  for (const language of LANGUAGES) {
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
}

/** Registers a feature's messages with i18next and returns a hook for its typed `t` function. */
export function createTranslationHook<const Messages extends Record<string, Message>>(
  namespace: string,
  messages: Messages,
): () => Translate<Messages> {
  registerMessages(namespace, messages);
  return function useTranslate() {
    const { translate } = useLocale();
    return useCallback<Translate<Messages>>(
      (key, ...[values]) => translate(key, { ...values, ns: namespace }),
      [translate],
    );
  };
}
