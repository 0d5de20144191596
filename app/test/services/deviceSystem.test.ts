import { deviceSystem } from '../../src/services/deviceSystem';

let mockLanguageCodes: string[];

jest.mock('expo-localization', () => ({
  getLocales: () => mockLanguageCodes.map((languageCode) => ({ languageCode })),
}));

test.each([
  ['the first supported language', ['it', 'de', 'fr'], 'de'],
  ['Gulf Arabic for any Arabic', ['ar'], 'ar-gulf'],
  ['English when no language is supported', ['ja'], 'en'],
])('guesses %s', (_, languageCodes, expectedLanguage) => {
  mockLanguageCodes = languageCodes;

  expect(deviceSystem.getDeviceLanguage()).toBe(expectedLanguage);
});
