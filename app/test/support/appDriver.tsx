import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';

import { App } from '../../src/App';
import type { IncomingShare } from '../../src/services/useDeviceShare';
import { emitAppState } from './appStateMock';
import type { TestDevice } from './testDevice';

/** Covers a search debounce, an entrance animation and a chain of requests with no delay. */
const SETTLE_MS = 200;
const SPEECH_DURATION_MS = 1000;
const NO_SHARE: IncomingShare = { fileUris: undefined, clearShare: () => undefined };

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** `act` defers rendering until it ends, so work that a render starts needs another step. */
export async function settleApp(): Promise<void> {
  const stepCount = 4;
  for (let step = 0; step < stepCount; step += 1) await advanceTime(SETTLE_MS / stepCount);
}

export async function launchApp(device: TestDevice, incomingShare = NO_SHARE): Promise<void> {
  render(<App services={device.services} incomingShare={incomingShare} />);
  await settleApp();
}

export async function changeAppState(state: AppStateStatus): Promise<void> {
  act(() => emitAppState(state));
  await settleApp();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressElement(element: ReturnType<typeof getButton>): Promise<void> {
  fireEvent.press(element);
  await settleApp();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement(getButton(name));
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

export async function holdMicrophone(name: string, durationMs = SPEECH_DURATION_MS): Promise<void> {
  fireEvent(getButton(name), 'pressIn');
  await advanceTime(durationMs);
}

export async function releaseMicrophone(name: string): Promise<void> {
  fireEvent(getButton(name), 'pressOut');
  await settleApp();
}

export async function speakLine(microphoneName: string, durationMs?: number): Promise<void> {
  await holdMicrophone(microphoneName, durationMs);
  await releaseMicrophone(microphoneName);
}
