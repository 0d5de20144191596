import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { type DevControls, devControlsSchema } from '../backend/controls';

/** The dev backend runs beside Metro, so a phone on the same network reaches it at Metro's host. */
const metroUrl =
  Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri ?? 'localhost'}`;
const backendPort = String(process.env.EXPO_PUBLIC_DEV_BACKEND_PORT ?? 3000);

export const BACKEND_URL = `http://${new URL(metroUrl).hostname}:${backendPort}`;

/** Applies `changes`, and returns all of the dev backend's controls. */
export async function updateBackendControls(changes: Partial<DevControls>): Promise<DevControls> {
  const response = await fetch(`${BACKEND_URL}/dev/controls`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(changes),
  });
  return devControlsSchema.parse(await response.json());
}
