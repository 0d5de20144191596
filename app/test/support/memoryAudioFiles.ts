import { createHash } from 'node:crypto';

import type { AudioFiles } from '../../src/services/Services';

const ROOT_URI = 'file:///app/';

/** File contents by URI. It also holds the files outside the app, such as one that another app shares. */
export type MemoryDisk = Map<string, Uint8Array<ArrayBuffer>>;

export function createMemoryAudioFiles(disk: MemoryDisk): AudioFiles {
  function readUri(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = disk.get(uri);
    return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`File ${uri} does not exist`));
  }

  function writeFile(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    disk.set(ROOT_URI + path, bytes);
    return Promise.resolve();
  }

  return {
    writeFile,
    getUri: (path) => Promise.resolve(ROOT_URI + path),
    hasFile: (path) => Promise.resolve(disk.has(ROOT_URI + path)),
    readFile: (path) => readUri(ROOT_URI + path),
    copyFile: async (sourceUri, path) => writeFile(path, await readUri(sourceUri)),
    async moveFile(sourceUri, path) {
      await writeFile(path, await readUri(sourceUri));
      disk.delete(sourceUri);
    },
    deleteFile(path) {
      disk.delete(ROOT_URI + path);
      return Promise.resolve();
    },
    listPaths() {
      const uris = [...disk.keys()].filter((uri) => uri.startsWith(ROOT_URI));
      return Promise.resolve(uris.map((uri) => uri.slice(ROOT_URI.length)));
    },
    getByteCount: async (uri) => (await readUri(uri)).length,
    async getChecksum(uri) {
      const bytes = await readUri(uri);
      return createHash('md5').update(bytes).digest('hex');
    },
  };
}
