import { type LocationGeocodedAddress, reverseGeocodeAsync } from 'expo-location';

import { deviceLocation } from '../../src/services/deviceLocation';

jest.mock('expo-location', () => ({ reverseGeocodeAsync: jest.fn() }));

const COORDINATES = { latitude: 34.06, longitude: -4.97 };
const STREET_ADDRESS: LocationGeocodedAddress = {
  name: '12 Talaa Kebira',
  streetNumber: '12',
  street: 'Talaa Kebira',
  district: null,
  city: null,
  subregion: null,
  region: null,
  postalCode: '30000',
  country: 'Morocco',
  isoCountryCode: 'MA',
  timezone: null,
  formattedAddress: null,
};

test.each<[string, Partial<LocationGeocodedAddress>, string | null]>([
  ['names the district and the city', { district: 'Fes el Bali', city: 'Fez' }, 'Fes el Bali, Fez'],
  ['names the city once when it is also the district', { district: 'Fez', city: 'Fez' }, 'Fez'],
  ['names the subregion outside a city', { subregion: 'Al Haouz', region: 'Marrakesh-Safi' }, 'Al Haouz'],
  ['never names the street', {}, null],
])('%s', async (_, address, expectedName) => {
  jest.mocked(reverseGeocodeAsync).mockResolvedValue([{ ...STREET_ADDRESS, ...address }]);

  expect(await deviceLocation.getPlaceName(COORDINATES)).toBe(expectedName);
});

test('has no place name when the geocoder finds no address', async () => {
  jest.mocked(reverseGeocodeAsync).mockResolvedValue([]);

  expect(await deviceLocation.getPlaceName(COORDINATES)).toBeNull();
});
