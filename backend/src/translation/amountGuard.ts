import {
  NUMBER_TOKEN_SOURCE,
  type NumberToken,
  parseNumberToken,
  removeNonDigits,
} from '../language/numberTokens';
import { convertToAsciiDigits } from '../language/script';

/** Amounts up to this value are commonly translated as words or as a dual noun. */
const MAX_UNCHECKED_AMOUNT = 10;
const MIN_PHONE_DIGIT_COUNT = 6;

const NUMBER_TOKEN_PATTERN = new RegExp(NUMBER_TOKEN_SOURCE, 'g');

const HOUR_SOURCE = String.raw`(?<![\d.,:])(?:[01]?\d|2[0-4])(?:[.:][0-5]\d)?(?![.,]?\d)`;
/** Clock times that only an adjacent word identifies: "11 pm", "14 h 30", "14.30 Uhr", "a las 18". */
const WORDED_CLOCK_TIME_PATTERN = new RegExp(
  [
    String.raw`${HOUR_SOURCE}\s*(?:h|heures?|uhr|uur)(?:\s*[0-5]\d)?(?![\p{L}\d])`,
    String.raw`${HOUR_SOURCE}\s*(?:[ap]\.?m|o['’]clock)(?!\p{L})`,
    String.raw`(?<=\ba las |الساعة )${HOUR_SOURCE}`,
  ].join('|'),
  'giu',
);

const SCALE_WORDS = [
  {
    multiplier: 1e9,
    words: 'billions?|milliards?|milliarden?|miljard|mil millones|m[ei]?lyar|مليار|مليارات|ملايير|بليون',
  },
  {
    multiplier: 1e6,
    words: 'millions?|millionen|millón|millones|miljoen|m[aei]?lyo?[uo]?n|ma?la?y+[ei]+n|مليون|ملايين|ملاين',
  },
  { multiplier: 1e3, words: 'k|thousand|mille|mil|tausend|duizend|alf|a+la+f|[أا]لف|[آأا]لاف' },
].map(({ multiplier, words }) => ({
  multiplier,
  pattern: new RegExp(String.raw`^\s*(?:${words})(?!\p{L})`, 'iu'),
}));

interface WrittenNumber {
  text: string;
  token: NumberToken;
  /** The values that the number can stand for; see `NumberToken`. */
  interpretations: number[][];
}

/** Returns the amounts and phone numbers, as `sourceText` writes them, that `translatedText` lacks. */
export function findMissingAmounts(sourceText: string, translatedText: string): string[] {
  const normalizedSource = convertToAsciiDigits(sourceText).replace(WORDED_CLOCK_TIME_PATTERN, ';');
  const normalizedTranslation = convertToAsciiDigits(translatedText);
  const translatedDigits = removeNonDigits(normalizedTranslation);
  const translatedValues = new Set(
    findNumbers(normalizedTranslation).flatMap(({ interpretations }) => interpretations.flat()),
  );

  const isPreserved = ({ token, interpretations }: WrittenNumber): boolean => {
    if (token.kind === 'clockTime' || token.kind === 'date') return true;
    if (token.kind === 'digitSequence') {
      return token.digits.length < MIN_PHONE_DIGIT_COUNT || translatedDigits.includes(token.digits);
    }
    return interpretations.some((values) =>
      values.every((value) => value <= MAX_UNCHECKED_AMOUNT || translatedValues.has(value)),
    );
  };
  return findNumbers(normalizedSource)
    .filter((writtenNumber) => !isPreserved(writtenNumber))
    .map(({ text }) => text);
}

function findNumbers(text: string): WrittenNumber[] {
  return Array.from(text.matchAll(NUMBER_TOKEN_PATTERN), (match) => {
    const followingText = text.slice(match.index + match[0].length);
    const token = parseNumberToken(match[0], followingText);
    return { text: match[0], token, interpretations: getInterpretations(token, followingText) };
  });
}

function getInterpretations(token: NumberToken, followingText: string): number[][] {
  switch (token.kind) {
    case 'amount': {
      const multiplier = SCALE_WORDS.find(({ pattern }) => pattern.test(followingText))?.multiplier ?? 1;
      const value = Number(`${token.integer}.${token.fractionDigits}`) * multiplier;
      // Rounding removes the floating-point error of a product such as 4.1 * 1e6.
      return [[multiplier === 1 ? value : Math.round(value)]];
    }
    case 'ambiguous':
      return token.interpretations;
    case 'clockTime':
      // "At 11" may be translated as "11:00".
      return [[token.hour, token.minute]];
    case 'date':
    case 'digitSequence':
      return [];
  }
}
