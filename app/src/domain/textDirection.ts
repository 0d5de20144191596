export type TextDirection = 'ltr' | 'rtl';

const ARABIC_WORDS = /[\u0621-\u065F\u0671-\u06D3\u0750-\u077F]+/g;
const LATIN_WORDS = /[a-zà-ÿ]+/gi;
const RIGHT_TO_LEFT_MARK = '\u200F';

/** Decided by word count, because a Darija sentence can start with a French word. */
export function getTextDirection(text: string): TextDirection {
  const arabicWordCount = text.match(ARABIC_WORDS)?.length ?? 0;
  const latinWordCount = text.match(LATIN_WORDS)?.length ?? 0;
  return arabicWordCount > 0 && arabicWordCount >= latinWordCount ? 'rtl' : 'ltr';
}

export function hasArabicLetters(text: string): boolean {
  return text.search(ARABIC_WORDS) >= 0;
}

/** Android takes a paragraph's direction from its first letter, so Arabic that starts in Latin needs a mark. */
export function addDirectionMark(text: string): string {
  const latinIndex = text.search(LATIN_WORDS);
  const startsInLatin = latinIndex >= 0 && latinIndex < text.search(ARABIC_WORDS);
  return startsInLatin && getTextDirection(text) === 'rtl' ? RIGHT_TO_LEFT_MARK + text : text;
}
