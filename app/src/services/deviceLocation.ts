import * as Location from 'expo-location';

import type { LocationProvider } from './Services';

export const deviceLocation: LocationProvider = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  async getCoordinates() {
    const position = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    });
    return position.coords;
  },

  async getPlaceName(coordinates) {
    const [address] = await Location.reverseGeocodeAsync(coordinates);
    const names = new Set([address?.district, address?.city ?? address?.subregion ?? address?.region]);
    return [...names].filter(Boolean).join(', ') || null;
  },
};
