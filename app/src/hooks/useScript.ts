import { useStore } from 'zustand';

import { getOtherScript } from '../domain/lineText';
import { useRuntime, useSettings } from './useRuntime';

/** The script in which the traveler reads the line or phrase with `id`. */
export function useScript(id: string) {
  const { scriptSwitchStore } = useRuntime();
  const { darijaScript } = useSettings();
  const isSwitched = useStore(scriptSwitchStore, (state) => state[id] ?? false);
  return {
    script: isSwitched ? getOtherScript(darijaScript) : darijaScript,
    switchScript: () => scriptSwitchStore.setState({ [id]: !isSwitched }),
  };
}
