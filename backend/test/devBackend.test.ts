import { transcribeResponseSchema, USER_LANGUAGES } from '@wakha/contract';
import { describe, expect, test } from 'vitest';

import { createConfiguredAdapters } from '../../dev/backend/configuredAdapters';
import { DEFAULT_DEV_CONTROLS } from '../../dev/backend/controls';
import { createDevServer } from '../../dev/backend/devServer';
import { DIALOGUE } from '../../dev/backend/dialogue';
import longSpeech from '../../dev/backend/longSpeech.json';
import type { Environment } from '../src/config';
import { DARIJA_TEXT, readError, startInferenceServers, startListening } from './support/testBackend';

async function startDevBackend(environment: Environment = {}) {
  const client = await startListening(createDevServer(createConfiguredAdapters(environment)));
  return {
    ...client,
    setControls: (controls: object) => client.sendJson('/dev/controls', controls, { method: 'PUT' }),
    async transcribeAudio(candidateLanguages: string) {
      const response = await client.uploadAudio(candidateLanguages);
      return transcribeResponseSchema.parse(await response.json());
    },
  };
}

describe('fakes', () => {
  test("one candidate returns that speaker's next line", async () => {
    const backend = await startDevBackend();

    expect(await backend.transcribeAudio('en')).toEqual({ text: 'How much is this?', lang: 'en' });
    expect(await backend.transcribeAudio('en')).toEqual({ text: "That's too expensive.", lang: 'en' });
  });

  test('two candidates return the next line of the dialogue', async () => {
    const backend = await startDevBackend();

    expect(await backend.transcribeAudio('ar-MA,en')).toEqual({ text: 'How much is this?', lang: 'en' });
    expect(await backend.transcribeAudio('ar-MA,en')).toEqual({ text: 'ألفين ريال', lang: 'ar-MA' });
  });

  test('the dialogue repeats after its last line', async () => {
    const backend = await startDevBackend();
    await Promise.all(DIALOGUE.map(() => backend.transcribeAudio('ar-MA,en')));

    expect(await backend.transcribeAudio('ar-MA,en')).toEqual({ text: 'How much is this?', lang: 'en' });
  });

  test.each(USER_LANGUAGES)('the first %s transcript translates to Darija', async (language) => {
    const backend = await startDevBackend();
    const { text } = await backend.transcribeAudio(language);

    const translation = await backend.translateText({ text, from: language, to: 'ar-MA' });

    expect(translation).toMatchObject({ arabic: 'بشحال هادا؟', latin: 'bshhal hada?' });
  });

  test('a travel essential is found whatever its case and punctuation', async () => {
    const backend = await startDevBackend();

    const translation = await backend.translateText({ text: 'thank you!', from: 'en', to: 'ar-MA' });

    expect(translation.arabic).toBe('شكرا');
  });

  test.each([
    ['Is the museum open?', 'ar-MA'],
    ['How much is this?', 'ar-EG'],
  ])('the translation of "%s" to %s is labelled as a sample', async (text, to) => {
    const backend = await startDevBackend();

    const translation = await backend.translateText({ text, from: 'en', to });

    expect(translation.latin).toBe(`[sample] ${text}`);
  });

  test.each([
    ['How much is this?', 'Price of a leather bag'],
    ['Is the museum open?', '[sample] Title'],
  ])('the title of "%s" is "%s"', async (line, expectedTitle) => {
    const backend = await startDevBackend();

    const response = await backend.sendJson('/title', { lines: [line], lang: 'en' });

    expect(await response.json()).toEqual({ title: expectedTitle });
  });

  test.each(USER_LANGUAGES)('there is an audio clip for %s', async (lang) => {
    const backend = await startDevBackend();

    const response = await backend.sendJson('/synthesize', { text: 'Hello', lang });

    expect(response.headers.get('content-type')).toBe('audio/mpeg');
  });

  test('a configured address replaces only its own fake', async () => {
    const { TRANSLATION_URL, TRANSLATION_MODEL } = (await startInferenceServers()).environment;
    const backend = await startDevBackend({ TRANSLATION_URL, TRANSLATION_MODEL });

    expect(await backend.translateText()).toMatchObject(DARIJA_TEXT);
    expect(await backend.transcribeAudio('en')).toMatchObject({ text: 'How much is this?' });
  });
});

describe('controls', () => {
  test.each([
    ['error', 'upstream_error'],
    ['refusal', 'overloaded'],
    ['timeout', 'upstream_timeout'],
    ['silence', 'empty_audio'],
  ])('the failure "%s" causes %s', async (failure, expectedCode) => {
    const backend = await startDevBackend();
    await backend.setControls({ failure });

    expect(await readError(await backend.uploadAudio('en'))).toMatchObject({ code: expectedCode });
  });

  test('isLanguageUnknown affects only a request with two candidates', async () => {
    const backend = await startDevBackend();
    await backend.setControls({ isLanguageUnknown: true });

    expect(await backend.transcribeAudio('ar-MA,en')).toEqual({ text: '', lang: null });
    expect(await backend.transcribeAudio('en')).toEqual({ text: 'How much is this?', lang: 'en' });
  });

  test('isLongTranscript returns a speech that the translator knows', async () => {
    const backend = await startDevBackend();
    await backend.setControls({ isLongTranscript: true });
    const { text } = await backend.transcribeAudio('ar-MA');

    const translation = await backend.translateText({ text, from: 'ar-MA', to: 'en' });

    expect(translation.latin).toBe(longSpeech.sourceTexts.en);
  });

  test('a partial update keeps the other controls', async () => {
    const backend = await startDevBackend();
    await backend.setControls({ delayMs: 500 });
    await backend.setControls({ failure: 'error' });

    const response = await fetch(`${backend.baseUrl}/dev/controls`);

    expect(await response.json()).toEqual({ ...DEFAULT_DEV_CONTROLS, delayMs: 500, failure: 'error' });
  });

  test('an unknown control is rejected', async () => {
    const backend = await startDevBackend();

    expect(await readError(await backend.setControls({ delay: 500 }))).toMatchObject({ status: 400 });
  });

  test('a reset restores the defaults and the dialogue position', async () => {
    const backend = await startDevBackend();
    await backend.transcribeAudio('en');
    await backend.setControls({ failure: 'error' });

    await fetch(`${backend.baseUrl}/dev/reset`, { method: 'POST' });

    expect(await backend.transcribeAudio('en')).toMatchObject({ text: 'How much is this?' });
  });
});

test('an error response allows the browser preview to read it', async () => {
  const backend = await startDevBackend();

  const response = await fetch(`${backend.baseUrl}/audio/unknown`, {
    headers: { origin: 'http://preview.test' },
  });

  expect(response.headers.get('access-control-allow-origin')).toBe('*');
});
