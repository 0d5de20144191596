import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, speakLine } from '../../support/appDriver';
import { audioState } from '../../support/expoAudioMock';
import { createTestDevice, readTranslationsUsed, type TestDevice } from '../../support/testDevice';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  await launchApp(device);
  await pressButton('Face to face');
});

test('shows the translation in Arabic script to the counterpart', async () => {
  await speakLine('Speak English');

  expect(screen.getByText('بشحال هادا؟')).toBeOnTheScreen();
});

test('speaks the translation', async () => {
  await speakLine('Speak English');

  expect(audioState.players).toMatchObject([{ isPlaying: true }]);
});

test('counts one translation for a line', async () => {
  await speakLine('Speak English');

  expect(await readTranslationsUsed(device)).toBe(1);
});
