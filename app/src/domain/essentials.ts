import { selectPhraseByText } from '../database/phrases';
import type { Settings } from '../stores/persistedStores';
import { createPhrase, savePhrase } from './phrases';
import type { Runtime } from './runtime';
import travelEssentials from './travelEssentials.json';

export const ESSENTIAL_COUNT = travelEssentials.length;

/** The essentials exist only in Moroccan Darija, and are offered until they are saved in the user's language. */
export function shouldOfferEssentials({ userLang, targetVariety, essentialsLanguage }: Settings): boolean {
  return targetVariety === 'ar-MA' && essentialsLanguage !== userLang;
}

/** Saves each essential as a phrase. A saved one needs no request, so a second call resumes. Counts no usage. */
export async function saveEssentials(runtime: Runtime): Promise<void> {
  const { essentialsStore, settingsStore } = runtime;
  if (essentialsStore.getState().savedCount !== null) return;

  const { userLang } = settingsStore.getState();
  let createdAt = Date.now();
  try {
    for (const [index, essential] of travelEssentials.entries()) {
      essentialsStore.setState({ savedCount: index });
      const phrase = createPhrase(runtime, {
        sourceText: essential.sourceTexts[userLang],
        targetTextArabic: essential.arabic,
        targetTextLatin: essential.latin,
        targetLang: 'ar-MA',
        tags: [essential.tag],
        createdAt,
      });
      const existingPhrase = await selectPhraseByText(runtime.database, phrase);
      await savePhrase(runtime, phrase);
      // Phrases are listed newest first, so descending timestamps keep the order of the source file.
      createdAt = (existingPhrase ?? phrase).createdAt - 1;
    }
    settingsStore.setState({ essentialsLanguage: userLang });
  } finally {
    essentialsStore.setState({ savedCount: null });
  }
}
