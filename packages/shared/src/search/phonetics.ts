/** Returns a function that replaces each of the space-separated variants with its key. */
function createReplacer(variantsByKey: Record<string, string>): (text: string) => string {
  const replacements = new Map(
    Object.entries(variantsByKey).flatMap(([key, variants]) =>
      variants.split(' ').map((variant) => [variant, key] as const),
    ),
  );
  const longestFirst = [...replacements.keys()].sort((a, b) => b.length - a.length);
  const pattern = new RegExp(longestFirst.join('|'), 'g');
  return (text) => text.replace(pattern, (variant) => replacements.get(variant) ?? variant);
}

const mergeSimilarLetters = createReplacer({
  i: 'e y',
  u: 'o',
  k: 'q ck',
  g: 'j',
  b: 'p',
  س: 'ث ص',
  ز: 'ذ ظ',
  د: 'ض',
  ت: 'ط',
  ك: 'ق',
});

// Follows Egyptian pronunciation, in which ج is "g" and ث is "s". "x" is kh and "c" is sh.
const keepConsonants = createReplacer({
  '': 'a i u w ا و ي ع',
  b: 'ب',
  c: 'sh ch ش',
  d: 'د',
  f: 'v ف',
  g: 'gh ج غ',
  h: 'ح ه',
  k: 'c ك',
  ks: 'x',
  l: 'ل',
  m: 'م',
  n: 'ن',
  r: 'ر',
  s: 'z th dh س ز',
  t: 'ت',
  x: 'kh خ',
});

/** A key shared by spellings that sound alike in one script: "qobba" and "kuba" give "kuba". */
export function getSoundKey(spelling: string): string {
  // "aa" stays, as it usually writes ع: it is all that separates Maasara from Masarra.
  return mergeSimilarLetters(spelling).replace(/([iu])\1+|([^a\d])\2/g, '$1$2');
}

/** A key shared across scripts: the sound keys of "gamet", "gamaa" and "جامعة" all give "gm". */
export function getConsonantKey(soundKey: string): string {
  // A final ة is transliterated as "a", "ah" or "et".
  return keepConsonants(soundKey)
    .replace(/(.)\1/g, '$1')
    .replace(/(..)[th]$/, '$1');
}
