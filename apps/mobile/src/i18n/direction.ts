export type Direction = 'ltr' | 'rtl';

const FIRST_LETTER = /[A-Za-z\u00C0-\u024F]|([\u0620-\u064A\u066E-\u06D3])/;

/** The direction of the first Latin or Arabic letter, or undefined when `text` has neither. */
export function getTextDirection(text: string): Direction | undefined {
  const match = FIRST_LETTER.exec(text);
  if (!match) return undefined;
  return match[1] === undefined ? 'ltr' : 'rtl';
}

/** Keeps a reference such as ECM-12/2027 or a phone number in order inside Arabic text. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}
