import { isArabicLanguage, type Language } from '@wakha/contract';

const MIN_PROBABILITY = 0.2;
const MIN_PROBABILITY_RATIO = 3;

/** Keyed by ISO 639-1 code. */
export type LanguageProbabilities = Record<string, number>;

export function getIsoLanguageCode(language: Language): string {
  return isArabicLanguage(language) ? 'ar' : language;
}

function getProbability(language: Language, probabilities: LanguageProbabilities): number {
  return probabilities[getIsoLanguageCode(language)] ?? 0;
}

export function isRankedFirst(language: Language, probabilities: LanguageProbabilities): boolean {
  return getProbability(language, probabilities) === Math.max(...Object.values(probabilities));
}

/** Returns the candidate that is ranked first of all languages, or is far likelier than the other candidate. */
export function selectLanguage(
  candidates: readonly Language[],
  probabilities: LanguageProbabilities,
): Language | null {
  const [best, runnerUp] = candidates
    .map((language) => ({ language, probability: getProbability(language, probabilities) }))
    .sort((first, second) => second.probability - first.probability);
  if (!best) return null;

  const requiredProbability = Math.max(MIN_PROBABILITY, MIN_PROBABILITY_RATIO * (runnerUp?.probability ?? 0));
  const isSelected = isRankedFirst(best.language, probabilities) || best.probability >= requiredProbability;
  return isSelected ? best.language : null;
}
