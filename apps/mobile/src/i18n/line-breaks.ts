/** Keeps a short text, such as an amount and its unit, on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** Lets an email address that is too long for its line wrap before the @ instead of inside a word. */
export function allowAddressBreak(address: string): string {
  return address.replace('@', '\u200B@');
}
