import { act, renderHook } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';

import { useDeviceShare } from '../../src/services/useDeviceShare';

// The library's hook and parser run on top of this native module.
jest.mock('expo-share-intent/build/ExpoShareIntentModule', () =>
  Object.assign(new globalThis.expo.EventEmitter(), {
    getShareIntent: jest.fn(),
    clearShareIntent: jest.fn(),
  }),
);
jest.mock('expo-linking', () => ({ useLinkingURL: () => null, createURL: () => 'wakha://' }));

function createFile(directoryUri: string, name: string): File {
  const file = new File(directoryUri, name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function emitShare(file: Record<string, string | null>): void {
  const value = JSON.stringify({ files: [{ ...file, mimeType: 'audio/ogg' }], type: 'file' });
  act(() => ShareIntentModule?.emit('onChange', { value }));
}

/** ExpoShareIntentModule.kt reports a file system path, which is not percent-encoded. */
function emitAndroidShare(filePath: string | null): void {
  emitShare({ filePath, contentUri: 'content://messenger/1' });
}

function getFilePath(file: File): string {
  return decodeURIComponent(new URL(file.uri).pathname);
}

test('has no files before a share', () => {
  const { result } = renderHook(useDeviceShare);

  expect(result.current.fileUris).toBeUndefined();
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test.each([
    'PTT-20260314-WA0001.opus',
    'Voice #2.m4a',
    '100% final [1].m4a',
    'when?.ogg',
    'رسالة صوتية.m4a',
  ])('gives a URI that File resolves to "%s"', (name) => {
    const { result } = renderHook(useDeviceShare);
    const filePath = `/data/user/0/com.wakha.app/cache/${name}`;

    emitAndroidShare(filePath);

    expect(result.current.fileUris?.map((uri) => getFilePath(new File(uri)))).toEqual([filePath]);
  });

  test('gives the content URI when the library finds no path', () => {
    const { result } = renderHook(useDeviceShare);

    emitAndroidShare(null);

    expect(result.current.fileUris).toEqual(['content://messenger/1']);
  });

  test("clearShare deletes the library's copy in the cache directory", () => {
    const { result } = renderHook(useDeviceShare);
    const file = createFile(Paths.cache.uri, 'note.opus');
    emitAndroidShare(getFilePath(file));

    act(() => result.current.clearShare());

    expect(file.exists).toBe(false);
  });

  test("clearShare keeps the user's own file in shared storage", () => {
    const { result } = renderHook(useDeviceShare);
    const file = createFile('file:///storage/emulated/0/Music', 'note.opus');
    emitAndroidShare(getFilePath(file));

    act(() => result.current.clearShare());

    expect(file.exists).toBe(true);
  });

  test('reports a file that is shared again after clearShare', () => {
    const { result } = renderHook(useDeviceShare);
    emitAndroidShare(getFilePath(createFile(Paths.cache.uri, 'note.opus')));
    act(() => result.current.clearShare());

    const file = createFile(Paths.cache.uri, 'note.opus');
    emitAndroidShare(getFilePath(file));

    expect(result.current.fileUris).toEqual([file.uri]);
  });
});

describe('on iOS', () => {
  let file: File;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    file = createFile('file:///private/var/Shared%20Containers/AppGroup', '6F9619FF.opus');
  });

  test('gives the URL of the copy in the App Group unchanged', () => {
    const { result } = renderHook(useDeviceShare);

    emitShare({ path: file.uri });

    expect(result.current.fileUris).toEqual([file.uri]);
  });

  test('clearShare ends the share and deletes that copy', () => {
    const { result } = renderHook(useDeviceShare);
    emitShare({ path: file.uri });

    act(() => result.current.clearShare());

    expect(result.current.fileUris).toBeUndefined();
    expect(file.exists).toBe(false);
  });

  test('keeps the identity of fileUris when the share is reported twice', () => {
    const { result } = renderHook(useDeviceShare);
    emitShare({ path: file.uri });
    const { fileUris } = result.current;

    emitShare({ path: file.uri });

    expect(result.current.fileUris).toBe(fileUris);
  });

  test('ignores a second report that arrives after clearShare', () => {
    const { result } = renderHook(useDeviceShare);
    emitShare({ path: file.uri });
    act(() => result.current.clearShare());

    emitShare({ path: file.uri });

    expect(result.current.fileUris).toBeUndefined();
  });
});
