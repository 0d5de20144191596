import type { AudioFiles } from '@wakha/app/src/services/Services';

const openCache = () => caches.open('wakha-audio');

async function getStoredResponse(path: string): Promise<Response> {
  const response = await (await openCache()).match(`/${path}`);
  if (!response) throw new Error(`File ${path} does not exist`);
  return response;
}

async function readUri(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

async function writeFile(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  await (await openCache()).put(`/${path}`, new Response(bytes));
}

async function copyFile(sourceUri: string, path: string): Promise<void> {
  await writeFile(path, await readUri(sourceUri));
}

/** Stores files in the Cache API, so that they survive a reload. */
export const browserAudioFiles: AudioFiles = {
  writeFile,
  copyFile,
  moveFile: copyFile,
  getUri: async (path) => URL.createObjectURL(await (await getStoredResponse(path)).blob()),
  hasFile: async (path) => Boolean(await (await openCache()).match(`/${path}`)),
  readFile: async (path) => new Uint8Array(await (await getStoredResponse(path)).arrayBuffer()),
  listPaths: async () => (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
  getByteCount: async (uri) => (await readUri(uri)).length,
  async deleteFile(path) {
    await (await openCache()).delete(`/${path}`);
  },
  async getChecksum(uri) {
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-1', await readUri(uri)));
    return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
