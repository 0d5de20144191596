import { screen } from '@testing-library/react-native';
import { MAX_AUDIO_BYTES } from '@wakha/contract';

import { getButton, pressButton } from '../../support/appDriver';
import { createErrorResponse, createJsonResponse } from '../../support/mockBackend';
import {
  createSharedFile,
  launchShareReceiver,
  NOTE_TRANSLATION,
  shareFiles,
} from '../../support/shareDriver';
import { readConversations } from '../../support/storedData';
import { createTestDevice, readTranslationsUsed, type TestDevice } from '../../support/testDevice';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  await launchShareReceiver(device);
});

describe.each([
  ['over 5 minutes', () => createErrorResponse(413, 'audio_too_long'), /longer than 5 minutes/],
  ['that is not audio', () => createErrorResponse(415, 'unsupported_audio'), /isn't audio/],
  ['with no speech', () => createErrorResponse(422, 'empty_audio'), /No speech was found/],
  ['with a blank transcript', () => createJsonResponse({ text: ' ', lang: 'ar-MA' }), /No speech was found/],
])('a file %s', (_, createResponse, expectedMessage) => {
  beforeEach(async () => {
    device.backend.transcribe.mockResolvedValueOnce(createResponse());
    await shareFiles([createSharedFile(device)]);
  });

  test('gets its own message and is not counted', async () => {
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readTranslationsUsed(device)).toBe(0);
  });

  test('leaves nothing stored', async () => {
    await pressButton('Close');

    expect(screen.queryByText(/is waiting/)).not.toBeOnTheScreen();
    expect(await readConversations(device)).toEqual([]);
    expect(await device.services.audioFiles.listPaths()).toEqual([]);
  });
});

describe('a file over 20 MB', () => {
  beforeEach(() => shareFiles([createSharedFile(device, { byteCount: MAX_AUDIO_BYTES + 1 })]));

  test('gets its own message and is not counted', async () => {
    expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
    expect(await readTranslationsUsed(device)).toBe(0);
  });

  test('is neither copied nor uploaded', async () => {
    expect(await device.services.audioFiles.listPaths()).toEqual([]);
    expect(device.backend.fetch).not.toHaveBeenCalled();
  });
});

test('a file of exactly 20 MB is translated', async () => {
  await shareFiles([createSharedFile(device, { byteCount: MAX_AUDIO_BYTES })]);

  expect(screen.getByText(NOTE_TRANSLATION)).toBeOnTheScreen();
});

test('a file that cannot be copied gets its own message and is not counted', async () => {
  jest.spyOn(console, 'warn').mockReturnValueOnce();
  jest.spyOn(device.services.audioFiles, 'copyFile').mockRejectedValue(new Error('ENOSPC'));

  await shareFiles([createSharedFile(device)]);

  expect(screen.getByText(/couldn't save this file/)).toBeOnTheScreen();
  expect(await readTranslationsUsed(device)).toBe(0);
});

test('a rejected file that is shared again while its message is open does not wait on Talk', async () => {
  device.backend.transcribe.mockResolvedValueOnce(createErrorResponse(413, 'audio_too_long'));
  await shareFiles([createSharedFile(device)]);

  await shareFiles([createSharedFile(device)]);
  await pressButton('Close');

  expect(screen.getByText('20 translations left')).toBeOnTheScreen();
  expect(screen.queryByText(/is waiting/)).not.toBeOnTheScreen();
});

test('a database failure while opening a note offers a way back', async () => {
  jest.spyOn(console, 'error').mockReturnValueOnce();
  jest.spyOn(console, 'warn').mockReturnValueOnce();
  jest.spyOn(device.database, 'getAllAsync').mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  await shareFiles([createSharedFile(device)]);

  expect(getButton('Start again')).toBeOnTheScreen();
});
