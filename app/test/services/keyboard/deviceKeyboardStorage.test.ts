import { deviceKeyboardStorage } from '../../../src/services/keyboard/deviceKeyboardStorage';
import type { KeyboardConfiguration } from '../../../src/services/keyboard/KeyboardStorage';

const mockNativeModule = {
  writeConfiguration: jest.fn<undefined, [string]>(),
  readUsage: jest.fn<string | null, []>(),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));

test('writes the configuration as one JSON document', () => {
  const configuration: KeyboardConfiguration = {
    backendUrl: 'https://api.example.com',
    installId: '0b0e7f0c-5a0f-4c3e-9d53-0c6a1f1d2b3a',
    userLang: 'fr',
    targetVariety: 'ar-MA',
    darijaScript: 'latin',
    dailyLimit: 20,
    proUntilMs: 0,
    appUsage: { date: '2027-03-14', translationsUsed: 4 },
  };

  deviceKeyboardStorage.writeConfiguration(configuration);

  expect(mockNativeModule.writeConfiguration).toHaveBeenCalledWith(JSON.stringify(configuration));
});

test("reads the keyboard's counter", () => {
  mockNativeModule.readUsage.mockReturnValue('{"translationsUsed":3,"date":"2027-03-14"}');

  expect(deviceKeyboardStorage.readUsage()).toEqual({ date: '2027-03-14', translationsUsed: 3 });
});

test("reads null before the keyboard's first translation", () => {
  mockNativeModule.readUsage.mockReturnValue(null);

  expect(deviceKeyboardStorage.readUsage()).toBeNull();
});

test('rejects a counter whose date is not in ASCII digits', () => {
  mockNativeModule.readUsage.mockReturnValue('{"translationsUsed":3,"date":"٢٠٢٧-٠٣-١٤"}');

  expect(() => deviceKeyboardStorage.readUsage()).toThrow('Invalid ISO date');
});
