import { isValidLanguagePair, type UserLanguage } from '@wakha/contract';

import type { Settings } from '../stores/persistedStores';
import type { LanguagePair, Line, LineSpeaker } from './models';

/** Keeps the pair valid, and preselects the script that a speaker of `userLang` reads. */
export function applyUserLanguage(settings: Settings, userLang: UserLanguage): Settings {
  const readsArabic = userLang === 'ar-gulf';
  const isSameAlphabet = readsArabic === (settings.userLang === 'ar-gulf');
  const preselectedScript = readsArabic ? 'arabic' : 'latin';
  return {
    ...settings,
    userLang,
    targetVariety: isValidLanguagePair(userLang, settings.targetVariety) ? settings.targetVariety : 'ar-MA',
    darijaScript: isSameAlphabet ? settings.darijaScript : preselectedScript,
  };
}

export function getLineDirection(
  { userLang, targetVariety }: LanguagePair,
  speaker: LineSpeaker,
): Pick<Line, 'speaker' | 'sourceLang' | 'targetLang'> {
  return speaker === 'user'
    ? { speaker, sourceLang: userLang, targetLang: targetVariety }
    : { speaker, sourceLang: targetVariety, targetLang: userLang };
}
