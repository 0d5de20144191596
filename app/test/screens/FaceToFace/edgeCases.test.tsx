import { act, fireEvent, screen } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '@wakha/contract';

import en from '../../../src/locales/en.json';
import {
  advanceTime,
  changeAppState,
  getButton,
  holdMicrophone,
  launchApp,
  pressButton,
  releaseMicrophone,
  settleApp,
  speakLine,
} from '../../support/appDriver';
import { startProcess } from '../../support/appProcess';
import {
  COUNTERPART_MICROPHONE,
  getActivePlayers,
  getHalf,
  readStoredLines,
  SLOW_RESPONSE_MS,
  USER_MICROPHONE,
} from '../../support/conversationDriver';
import { audioState } from '../../support/expoAudioMock';
import { createErrorResponse, createHtmlResponse, createJsonResponse } from '../../support/mockBackend';
import { createTestDevice, readTranslationsUsed, type TestDevice } from '../../support/testDevice';

let device: TestDevice;
let appProcess: ReturnType<typeof startProcess>;

beforeEach(async () => {
  device = await createTestDevice();
  appProcess = startProcess(device.services);
  await launchApp({ ...device, services: appProcess.services });
  await pressButton('Face to face');
});

/** Asserts the usage so far, then that each microphone still produces one counted translation. */
async function expectUsableMicrophones({ translationsUsed }: { translationsUsed: number }) {
  expect(await readTranslationsUsed(device)).toBe(translationsUsed);

  await speakLine(USER_MICROPHONE);
  await speakLine(COUNTERPART_MICROPHONE);

  expect((await readStoredLines(device)).slice(-2)).toMatchObject([
    { speaker: 'user', status: 'ready' },
    { speaker: 'other', status: 'ready' },
  ]);
  expect(await readTranslationsUsed(device)).toBe(translationsUsed + 2);
}

test('a 50 ms tap sends no request', async () => {
  await speakLine(USER_MICROPHONE, 50);

  expect(device.backend.fetch).not.toHaveBeenCalled();
  await expectUsableMicrophones({ translationsUsed: 0 });
});

test('two simultaneous presses make one recording, which only the first button ends', async () => {
  const microphones = [getButton(USER_MICROPHONE), getButton(COUNTERPART_MICROPHONE)];

  // One batch delivers the second press before a render can disable its button.
  act(() => microphones.forEach((microphone) => fireEvent(microphone, 'pressIn')));
  await releaseMicrophone(COUNTERPART_MICROPHONE);
  await advanceTime(1000);
  await releaseMicrophone(USER_MICROPHONE);

  expect(device.backend.transcribe.mock.calls).toEqual([[['en']]]);
  await expectUsableMicrophones({ translationsUsed: 1 });
});

test('a release before the recorder starts leaves it idle', async () => {
  audioState.prepareDelayMs = 400;

  await speakLine(USER_MICROPHONE, 100);
  await advanceTime(audioState.prepareDelayMs);

  expect(device.audioRecorder.isRecording).toBe(false);
  await expectUsableMicrophones({ translationsUsed: 0 });
});

test('a 60 s hold is submitted before the release', async () => {
  await holdMicrophone(USER_MICROPHONE, 60_000);
  await settleApp();

  expect(getHalf('Darija').getByText('bshhal hada?')).toBeOnTheScreen();
  await releaseMicrophone(USER_MICROPHONE);
  await expectUsableMicrophones({ translationsUsed: 1 });
});

test('a press during playback stops the playback', async () => {
  await speakLine(USER_MICROPHONE);

  await holdMicrophone(COUNTERPART_MICROPHONE, 600);

  expect(audioState.players).toMatchObject([{ isPlaying: false }]);
  await releaseMicrophone(COUNTERPART_MICROPHONE);
  await expectUsableMicrophones({ translationsUsed: 2 });
});

test('backgrounding submits the recording', async () => {
  await holdMicrophone(USER_MICROPHONE);

  await changeAppState('background');
  await changeAppState('active');

  expect(getHalf('Darija').getByText('bshhal hada?')).toBeOnTheScreen();
  await expectUsableMicrophones({ translationsUsed: 1 });
});

test('leaving mid-request discards the line', async () => {
  device.backend.delaysMs.translate = SLOW_RESPONSE_MS;
  await speakLine(USER_MICROPHONE);
  device.backend.delaysMs.translate = 0;

  await pressButton('End conversation');
  await advanceTime(SLOW_RESPONSE_MS);

  expect(await readStoredLines(device)).toEqual([]);
  expect(audioState.players).toEqual([]);
  await pressButton('Face to face');
  await expectUsableMicrophones({ translationsUsed: 0 });
});

test('a response that arrives after Cancel is ignored', async () => {
  const translation = { arabic: 'سلام', latin: 'salam', sourceTextArabic: null, sourceTextLatin: null };
  // This response does not observe the abort signal.
  device.backend.translate.mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return createJsonResponse({ ...translation, audioUrl: '/audio/1' });
  });
  await speakLine(USER_MICROPHONE);

  await pressButton('Cancel');
  await advanceTime(SLOW_RESPONSE_MS);

  expect(await readStoredLines(device)).toEqual([]);
  expect(audioState.players).toEqual([]);
  await expectUsableMicrophones({ translationsUsed: 0 });
});

test('silence is reported as no speech', async () => {
  device.backend.transcribe.mockResolvedValueOnce(createErrorResponse(422, 'empty_audio'));

  await speakLine(USER_MICROPHONE);

  expect(getHalf('English').getByText(en.errors.empty_audio)).toBeOnTheScreen();
  await expectUsableMicrophones({ translationsUsed: 0 });
});

test('a stalled request times out after 20 s', async () => {
  device.backend.delaysMs.transcribe = 10 * REQUEST_TIMEOUT_MS;
  await speakLine(USER_MICROPHONE);
  device.backend.delaysMs.transcribe = 0;

  await advanceTime(20_000);

  expect(getHalf('English').getByText(en.errors.timeout)).toBeOnTheScreen();
  await expectUsableMicrophones({ translationsUsed: 0 });
});

test('an HTML body with status 200 fails the line', async () => {
  device.backend.translate.mockResolvedValueOnce(createHtmlResponse());

  await speakLine(USER_MICROPHONE);

  expect(getHalf('English').getByText(en.errors.refused)).toBeOnTheScreen();
  await expectUsableMicrophones({ translationsUsed: 0 });
});

test('a failed audio download leaves the text ready', async () => {
  device.backend.audio.mockRejectedValueOnce(new Error('Connection reset'));

  await speakLine(USER_MICROPHONE);

  expect(getHalf('Darija').getByText('bshhal hada?')).toBeOnTheScreen();
  expect(getActivePlayers()).toEqual([]);
  await expectUsableMicrophones({ translationsUsed: 1 });
});

describe('a double tap on Retry', () => {
  beforeEach(async () => {
    device.backend.translate.mockResolvedValueOnce(createErrorResponse(503, 'overloaded'));
    await speakLine(USER_MICROPHONE);
    device.backend.translate.mockClear();
  });

  test('sends one request', async () => {
    const retryButton = getButton('Retry');

    act(() => {
      fireEvent.press(retryButton);
      fireEvent.press(retryButton);
    });
    await settleApp();

    expect(device.backend.translate).toHaveBeenCalledTimes(1);
    await expectUsableMicrophones({ translationsUsed: 1 });
  });

  test('keeps the line when the second tap hits the Cancel button that replaces Retry', async () => {
    device.backend.delaysMs.translate = SLOW_RESPONSE_MS;

    await pressButton('Retry');
    await pressButton('Cancel');
    device.backend.delaysMs.translate = 0;
    await advanceTime(SLOW_RESPONSE_MS);

    expect(getHalf('Darija').getByText('bshhal hada?')).toBeOnTheScreen();
    await expectUsableMicrophones({ translationsUsed: 1 });
  });
});

test('a relaunch mid-line fails that line and keeps the earlier one', async () => {
  await speakLine(USER_MICROPHONE);
  device.backend.delaysMs.translate = SLOW_RESPONSE_MS;
  await speakLine(COUNTERPART_MICROPHONE);
  device.backend.delaysMs.translate = 0;

  appProcess.terminateProcess();
  screen.unmount();
  await launchApp(device);

  expect(await readStoredLines(device)).toMatchObject([{ status: 'ready' }, { status: 'failed' }]);
  await pressButton('Face to face');
  await expectUsableMicrophones({ translationsUsed: 1 });
});
