import { updateLocation } from '../database/conversations';
import type { Runtime } from './runtime';

/** A later position may no longer be where the conversation started. */
const POSITION_TIMEOUT_MS = 2 * 60_000;

/** Two decimals are about 1 km: enough for a district, too coarse for an address. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

/** Tags the conversation with its location. Never prompts for permission. */
export async function captureLocation(runtime: Runtime, conversationId: string): Promise<void> {
  const { location } = runtime.services;
  if (!runtime.settingsStore.getState().locationTagging) return;
  if ((await location.getPermission()) !== 'granted') return;

  const requestedAt = Date.now();
  const coordinates = await location.getCoordinates();
  if (Date.now() - requestedAt > POSITION_TIMEOUT_MS) return;
  // Read again: the user can turn tagging off during the request.
  if (!runtime.settingsStore.getState().locationTagging) return;

  const lat = roundCoordinate(coordinates.latitude);
  const lng = roundCoordinate(coordinates.longitude);
  const placeName = await location.getPlaceName({ latitude: lat, longitude: lng });
  await updateLocation(runtime.database, conversationId, { placeName, lat, lng });
}

/** Prompts for permission, and turns tagging on only when it is granted. */
export async function enableLocationTagging(runtime: Runtime): Promise<boolean> {
  const isGranted = (await runtime.services.location.requestPermission()) === 'granted';
  runtime.settingsStore.setState({ locationTagging: isGranted });
  return isGranted;
}
