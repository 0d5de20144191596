import { DEFAULT_DEV_CONTROLS, type DevControls } from './controls';

export interface DevState {
  controls: DevControls;
  /** Index of the next line of the dialogue. */
  dialogueIndex: number;
}

export function createDevState(): DevState {
  return { controls: DEFAULT_DEV_CONTROLS, dialogueIndex: 0 };
}
