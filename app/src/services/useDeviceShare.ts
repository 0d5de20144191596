import { File, Paths } from 'expo-file-system';
import { type ShareIntentFile, useShareIntent } from 'expo-share-intent';
import { useMemo } from 'react';
import { Platform } from 'react-native';

const FILE_SCHEME = 'file://';

/** Files that another app has shared in. `fileUris` keeps its identity until the next share or `clearShare`. */
export interface IncomingShare {
  fileUris: string[] | undefined;
  /** The files can be unreadable after this call. */
  clearShare: () => void;
}

/** On Android, expo-share-intent prefixes the scheme to an unencoded path, whose name can contain #, ? or %. */
function getFileUri({ path }: ShareIntentFile): string {
  if (Platform.OS !== 'android' || !path.startsWith(FILE_SCHEME)) return path;
  return FILE_SCHEME + path.slice(FILE_SCHEME.length).split('/').map(encodeURIComponent).join('/');
}

/**
 * expo-share-intent copies a file to the App Group on iOS or to the cache directory on Android, and never deletes
 * the copy. Any other Android URI is the user's own file.
 */
function isLibraryCopy(uri: string): boolean {
  return Platform.OS === 'ios' || uri.startsWith(Paths.cache.uri);
}

function deleteLibraryCopy(uri: string): void {
  try {
    new File(uri).delete();
  } catch (error) {
    console.warn(error);
  }
}

export function useDeviceShare(): IncomingShare {
  const { shareIntent, resetShareIntent } = useShareIntent({ resetOnBackground: false });

  // iOS reports a share for its URL and again when the app becomes active. A second report before `clearShare`
  // has the same URIs, and one after it names deleted copies. Neither is a new share.
  const joinedUris = shareIntent.files
    ?.map(getFileUri)
    .filter((uri) => !isLibraryCopy(uri) || new File(uri).exists)
    .join('\n');
  const fileUris = useMemo(() => (joinedUris ? joinedUris.split('\n') : undefined), [joinedUris]);

  function clearShare() {
    resetShareIntent();
    fileUris?.filter(isLibraryCopy).forEach(deleteLibraryCopy);
  }

  return { fileUris, clearShare };
}
