const NON_ASCII_RUN = /[\u0080-\uFFFF]+/g;
/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Kana and Indic marks stay. */
const OPTIONAL_MARK = /[\u0300-\u036F]|[\u0591-\u05C7]|[\u064B-\u065F]/g;
/** Characters that Unicode does not decompose but that people type interchangeably. */
const EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const EQUIVALENT_CHARACTER = new RegExp(`[${Object.keys(EQUIVALENTS).join('')}]`, 'g');

function foldNonAscii(run: string): string {
  return run
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK, '')
    .replace(EQUIVALENT_CHARACTER, (character) => EQUIVALENTS[character] ?? character)
    .normalize('NFC');
}

/** Removes the differences that search ignores: case, accents, character width and quote style. */
export function foldText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_RUN, foldNonAscii);
}

/** Returns the folded words of `query`. A note matches when it contains all of them. */
export function parseSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}
