import { screen } from '@testing-library/react-native';

import { ESSENTIAL_COUNT } from '../../../src/domain/essentials';
import travelEssentials from '../../../src/domain/travelEssentials.json';
import french from '../../../src/locales/fr.json';
import type { Settings } from '../../../src/stores/persistedStores';
import { advanceTime, launchApp, pressButton } from '../../support/appDriver';
import { OFFLINE_MESSAGE, restartApp } from '../../support/screenDriver';
import { readPhrases } from '../../support/storedData';
import { createTestDevice, readTranslationsUsed, type TestDevice } from '../../support/testDevice';

const SYNTHESIS_DELAY_MS = 1000;
const OFFER_LABEL = 'Add travel essentials';

let device: TestDevice;

async function launchWithSettings(settings?: Partial<Settings>) {
  device = await createTestDevice({ settings });
  device.backend.delaysMs.synthesize = SYNTHESIS_DELAY_MS;
  await launchApp(device);
}

async function downloadEssentials(phraseCount = ESSENTIAL_COUNT) {
  await pressButton(OFFER_LABEL);
  await advanceTime(phraseCount * SYNTHESIS_DELAY_MS);
}

// An unfinished download would send its requests to the next test's backend.
afterEach(() => advanceTime(ESSENTIAL_COUNT * SYNTHESIS_DELAY_MS));

describe('for an English speaker', () => {
  beforeEach(() => launchWithSettings());

  test.each(['Talk', 'Phrases'])('one press on %s saves every essential with its tag', async (tabName) => {
    await pressButton(tabName);

    await downloadEssentials();

    expect(await readPhrases(device)).toMatchObject(
      travelEssentials.map(({ sourceTexts, tag }) => ({ sourceText: sourceTexts.en, tags: [tag] })),
    );
  });

  test('stores an audio file for each phrase', async () => {
    await downloadEssentials();

    const expectedPaths = (await readPhrases(device)).map((phrase) => phrase.audioPath);
    expect(expectedPaths).toHaveLength(ESSENTIAL_COUNT);
    expect(await device.services.audioFiles.listPaths()).toEqual(expectedPaths);
  });

  test('shows the progress on Phrases after a start on Talk', async () => {
    await downloadEssentials(3);

    await pressButton('Phrases');

    expect(screen.getByRole('progressbar', { name: `Saved 3 of ${ESSENTIAL_COUNT}` })).toBeOnTheScreen();
  });

  test('confirms the end of a download that started on the empty Phrases screen', async () => {
    await pressButton('Phrases');

    await downloadEssentials();

    expect(screen.getByText('Travel essentials are ready to use offline')).toBeOnTheScreen();
  });

  test('counts no translation', async () => {
    await downloadEssentials();

    expect(await readTranslationsUsed(device)).toBe(0);
  });

  test('is no longer offered once it is complete', async () => {
    await downloadEssentials();

    await restartApp(device);

    expect(screen.queryByRole('button', { name: OFFER_LABEL })).not.toBeOnTheScreen();
  });

  describe('after the connection drops before the fifth phrase', () => {
    beforeEach(async () => {
      await downloadEssentials(3);
      device.networkState.isOnline = false;
      await advanceTime(SYNTHESIS_DELAY_MS);
      device.networkState.isOnline = true;
    });

    test('says why and keeps the saved phrases', async () => {
      expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
      expect(await readPhrases(device)).toHaveLength(4);
    });

    test('resumes after a restart without repeating a phrase or a request', async () => {
      await restartApp(device);

      await downloadEssentials();

      expect(await readPhrases(device)).toHaveLength(ESSENTIAL_COUNT);
      expect(device.backend.synthesize).toHaveBeenCalledTimes(ESSENTIAL_COUNT);
    });

    test('resumes in the order of an uninterrupted download', async () => {
      await downloadEssentials();

      const latinTexts = (await readPhrases(device)).map((phrase) => phrase.targetTextLatin);
      expect(latinTexts).toEqual(travelEssentials.map((essential) => essential.latin));
    });
  });
});

test('saves the essentials at the daily limit', async () => {
  device = await createTestDevice({ translationsUsed: 20 });
  await launchApp(device);

  await downloadEssentials();

  expect(await readPhrases(device)).toHaveLength(ESSENTIAL_COUNT);
});

test('saves the source text in the user language', async () => {
  await launchWithSettings({ userLang: 'fr' });

  await pressButton(french.essentials.add);
  await advanceTime(ESSENTIAL_COUNT * SYNTHESIS_DELAY_MS);

  const sourceTexts = (await readPhrases(device)).map((phrase) => phrase.sourceText);
  expect(sourceTexts).toEqual(travelEssentials.map((essential) => essential.sourceTexts.fr));
});

test('is not offered for a variety other than Darija', async () => {
  await launchWithSettings({ targetVariety: 'ar-EG' });

  expect(screen.queryByRole('button', { name: OFFER_LABEL })).not.toBeOnTheScreen();
});
