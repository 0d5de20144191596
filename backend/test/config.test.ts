import { expect, test } from 'vitest';

import { readConfig } from '../src/config';

const REQUIRED_VARIABLES = {
  TRANSCRIPTION_URL: 'http://whisper.test/v1',
  TRANSCRIPTION_MODEL: 'whisper-model',
  ARABIC_TRANSCRIPTION_URL: 'http://arabic-transcription:8000/v1',
  ARABIC_TRANSCRIPTION_MODEL: 'arabic-model',
  TRANSLATION_URL: 'https://chat.test/v1',
  TRANSLATION_MODEL: 'chat-model',
  SYNTHESIS_URL: 'http://speech.test/v1',
  SYNTHESIS_MODEL: 'speech-model',
  SYNTHESIS_VOICE: 'default-voice',
};

test('names every missing variable in one error', () => {
  const expectedLines = Object.keys(REQUIRED_VARIABLES).map((name) => `  ${name} is missing`);

  expect(() => readConfig({})).toThrow(expectedLines.join('\n'));
});

test('treats an empty value as missing', () => {
  expect(() => readConfig({ ...REQUIRED_VARIABLES, SYNTHESIS_VOICE: '' })).toThrow(
    'SYNTHESIS_VOICE is missing',
  );
});

test('listens on loopback and trusts no proxy by default', () => {
  expect(readConfig(REQUIRED_VARIABLES)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustProxy: undefined,
  });
});

test('reads the optional HTTP settings', () => {
  const config = readConfig({
    ...REQUIRED_VARIABLES,
    PORT: '8080',
    TRUST_PROXY: 'loopback, 192.0.2.0/24',
    RATE_LIMIT_PER_MINUTE: '30',
  });

  expect(config).toMatchObject({
    port: 8080,
    trustProxy: ['loopback', '192.0.2.0/24'],
    rateLimitPerMinute: 30,
  });
});

test.each([
  ['TRANSLATION_URL', 'http://chat.test'],
  ['TRANSLATION_URL', 'chat.test:8000/v1'],
  ['SYNTHESIS_OPTIONS', '{voice'],
  ['SYNTHESIS_OPTIONS', '{"darija": {}}'],
  ['SYNTHESIS_OPTIONS', '{"ar-MA": "voice"}'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('rejects %s=%s', (name, value) => {
  expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name} is invalid`);
});
