import { normalizeDigits } from '../format/digits';

export interface Word {
  /** The word with its article attached: "elmarg", "المرج". */
  full: string;
  /** The word without its article: "marg", "مرج". */
  stem: string;
}

const LETTER_FORMS: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ھ: 'ه',
  ہ: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  گ: 'ج',
  چ: 'ج',
  پ: 'ب',
  ڤ: 'ف',
};
const LETTER_FORM = new RegExp(`[${Object.keys(LETTER_FORMS).join('')}]`, 'g');

/** Digits that stand for letters when Arabic is typed on a Latin keyboard: "7elwan", "Ma3adi". */
const CHAT_DIGITS: Record<string, string> = { 2: 'k', 3: 'a', 5: 'kh', 7: 'h', 8: 'gh' };
const CHAT_DIGIT = /\b[23578](?=[a-z]{2})|([a-z])[23578](?!\d)/g;

/** Latin and Arabic combining marks, hamza, tatweel, apostrophes and invisible direction marks. */
const IGNORED_CHARACTER = /\p{M}|[ءـ'`‘’ʻʼʾʿ\u200b-\u200f]/gu;
const WORD = /[a-z]+|[ا-ي]+|\d+/g;

const SEPARATE_ARTICLE = /^(?:[aei]l|ال|the|of)$/;
/** An article that takes the next word's first consonant: "en Nakhl", "ash Shuhada". */
const ASSIMILATED_ARTICLE = /^[ae](sh|[dnrstz]) \1/;
const ATTACHED_ARTICLE = /^(?:[ae]l(?=.{3})|(?:[بو]?ال|لل)(?=.{2}))/;

function normalizeText(text: string): string {
  return normalizeDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/a['`‘’ʿ](?=[b-z]{2}|[b-z]a)/g, 'aa')
    .replace(IGNORED_CHARACTER, '')
    .replace(LETTER_FORM, (letter) => LETTER_FORMS[letter] ?? letter)
    .replace(/(\d)[,٬](?=\d{3})/g, '$1')
    .replace(CHAT_DIGIT, (match, before = '') => `${before}${CHAT_DIGITS[match.slice(-1)]}`);
}

/** Splits `text` into normalized words. A separate article joins the word that follows it. */
export function tokenize(text: string): Word[] {
  const tokens = normalizeText(text).match(WORD) ?? [];
  const words: Word[] = [];
  let article = '';
  tokens.forEach((token, index) => {
    if (SEPARATE_ARTICLE.test(token) || ASSIMILATED_ARTICLE.test(`${token} ${tokens[index + 1]}`)) {
      article = token;
    } else {
      const stem = article ? token : token.replace(ATTACHED_ARTICLE, '');
      words.push({ full: article + token, stem });
      article = '';
    }
  });
  return words.length === 0 && article ? [{ full: article, stem: article }] : words;
}

/** `words` run together as one word. */
export function joinWords(words: readonly Word[]): Word {
  return {
    full: words.map((word) => word.full).join(''),
    stem: words.map((word) => word.stem).join(''),
  };
}

export function getSpellings({ full, stem }: Word): string[] {
  return full === stem ? [stem] : [stem, full];
}
