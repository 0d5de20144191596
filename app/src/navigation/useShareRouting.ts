import { useEffect, useEffectEvent, useState } from 'react';

import { importSharedAudio, type ImportResult } from '../domain/sharedAudio';
import { useRuntime, useSettings } from '../hooks/useRuntime';
import type { IncomingShare } from '../services/useDeviceShare';
import { navigationRef } from './routes';

/** Copies shared files at once, and opens the first when Voice note is reachable. The others wait on Talk. */
export function useShareRouting(
  { fileUris, clearShare }: IncomingShare,
  isVoiceNoteReachable: boolean,
): void {
  const runtime = useRuntime();
  const { onboarded } = useSettings();
  const [latestImport, setLatestImport] = useState<ImportResult | undefined>(() => {
    const [audioPath] = runtime.pendingShareStore.getState().audioPaths;
    return audioPath && !onboarded ? { audioPath } : undefined;
  });

  const importFiles = useEffectEvent(async (uris: string[]) => {
    const results = await Promise.all(uris.map((uri) => importSharedAudio(runtime, uri)));
    clearShare();
    return results[0];
  });

  useEffect(() => {
    if (fileUris) void importFiles(fileUris).then(setLatestImport);
  }, [fileUris]);

  useEffect(() => {
    if (latestImport && isVoiceNoteReachable)
      navigationRef.navigate('VoiceNote', latestImport, { pop: true });
  }, [latestImport, isVoiceNoteReachable]);
}
