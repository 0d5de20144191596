import { parseConfiguration } from '../../src/services/configuration';

const ENVIRONMENT = {
  EXPO_PUBLIC_BACKEND_URL: 'https://api.wakha.test',
  EXPO_PUBLIC_TERMS_URL: 'https://wakha.test/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://wakha.test/privacy',
  EXPO_PUBLIC_SUBSCRIPTION_PRODUCT_ID: 'unlimited.monthly',
};

test('returns the URLs and the product ID', () => {
  expect(parseConfiguration(ENVIRONMENT)).toEqual({
    urls: {
      backend: 'https://api.wakha.test',
      terms: 'https://wakha.test/terms',
      privacy: 'https://wakha.test/privacy',
    },
    productId: 'unlimited.monthly',
  });
});

test('removes the trailing slash of the backend URL and keeps its path', () => {
  const { urls } = parseConfiguration({ ...ENVIRONMENT, EXPO_PUBLIC_BACKEND_URL: 'https://wakha.test/api/' });

  expect(urls.backend).toBe('https://wakha.test/api');
});

test.each(Object.keys(ENVIRONMENT))('names %s when it is missing', (variableName) => {
  expect(() => parseConfiguration({ ...ENVIRONMENT, [variableName]: undefined })).toThrow(variableName);
});

test.each(['http://api.wakha.test', 'api.wakha.test', ''])('rejects the backend URL "%s"', (backendUrl) => {
  expect(() => parseConfiguration({ ...ENVIRONMENT, EXPO_PUBLIC_BACKEND_URL: backendUrl })).toThrow(
    'Expected an https URL',
  );
});

test('rejects a blank product ID', () => {
  expect(() => parseConfiguration({ ...ENVIRONMENT, EXPO_PUBLIC_SUBSCRIPTION_PRODUCT_ID: ' ' })).toThrow(
    'EXPO_PUBLIC_SUBSCRIPTION_PRODUCT_ID',
  );
});
