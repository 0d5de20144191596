/** Digits that stand for Arabic letters in texting spelling, with their replacement in our Latin spelling. */
const TEXTING_LETTERS: Record<string, string> = { 2: "'", 3: "'", 5: 'kh', 6: 't', 7: 'h', 8: 'h', 9: 'q' };

const WORD_PATTERN = /[\p{Script=Latin}\d]+/gu;
const TEXTING_WORD_PATTERN = /^(?=.*\p{L})(?!.*\d{4})[\p{L}2356789]+$/u;
/** A number with an attached preposition or unit, such as `b35` or `75dh`. */
const AFFIXED_NUMBER_PATTERN = /^[bflw]?\d+(?:dhs?|mad|d[ei]?ra?h[ae]?m|r[iy]+al|k[gm]?|g|h\d*|min)?$/i;

/**
 * Replaces digits that are used as letters: "bch7al" becomes "bchhal". Numbers are unchanged, and so is a word that
 * also occurs in `referenceText`, such as a seat number.
 */
export function replaceTextingDigits(text: string, referenceText = ''): string {
  const referenceWords = new Set(referenceText.toLowerCase().match(WORD_PATTERN));
  return text.replace(WORD_PATTERN, (word) => {
    const isTextingWord = TEXTING_WORD_PATTERN.test(word) && !AFFIXED_NUMBER_PATTERN.test(word);
    if (!isTextingWord || referenceWords.has(word.toLowerCase())) return word;
    return word.replace(/\d/g, (digit) => TEXTING_LETTERS[digit] ?? digit).replace(/^'/, '');
  });
}
