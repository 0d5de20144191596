import { useShareIntent } from 'expo-share-intent';
import { useMemo } from 'react';

/** Files that another app has shared in. `fileUris` keeps its identity until the next share or `clearShare`. */
export interface IncomingShare {
  fileUris: string[] | undefined;
  clearShare: () => void;
}

export function useDeviceShare(): IncomingShare {
  const { shareIntent, resetShareIntent } = useShareIntent({ resetOnBackground: false });
  const fileUris = useMemo(() => shareIntent.files?.map((file) => file.path), [shareIntent.files]);
  return { fileUris, clearShare: resetShareIntent };
}
