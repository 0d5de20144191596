import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { AudioFiles } from '../Services';

const DIRECTORY_NAMES = ['audio', 'recordings'];

function getRootDirectory(path: string): Directory {
  return path.startsWith('recordings') ? Paths.cache : Paths.document;
}

function getFile(path: string): File {
  return new File(getRootDirectory(path), path);
}

async function moveFile(source: File, path: string): Promise<void> {
  const destination = getFile(path);
  destination.parentDirectory.create({ idempotent: true });
  await source.move(destination, { overwrite: true });
}

function deleteExistingFile(file: File): void {
  if (file.exists) file.delete();
}

/** A terminated process leaves only the temporary file, which no row references and the next launch deletes. */
async function writeAtomically(
  path: string,
  writeContent: (file: File) => void | Promise<void>,
): Promise<void> {
  const temporaryFile = getFile(`${path}.${randomUUID()}.partial`);
  temporaryFile.parentDirectory.create({ idempotent: true });
  try {
    await writeContent(temporaryFile);
    await moveFile(temporaryFile, path);
  } catch (error) {
    deleteExistingFile(temporaryFile);
    throw error;
  }
}

function listDirectory(name: string): string[] {
  const directory = new Directory(getRootDirectory(name), name);
  return directory.exists ? directory.list().map((entry) => `${name}/${entry.name}`) : [];
}

export const deviceAudioFiles: AudioFiles = {
  getUri: (path) => Promise.resolve(getFile(path).uri),
  hasFile: (path) => Promise.resolve(getFile(path).exists),
  readFile: (path) => getFile(path).bytes(),
  writeFile: (path, bytes) => writeAtomically(path, (file) => file.write(bytes)),
  copyFile: (sourceUri, path) => writeAtomically(path, (file) => new File(sourceUri).copy(file)),
  moveFile: (sourceUri, path) => moveFile(new File(sourceUri), path),
  deleteFile(path) {
    deleteExistingFile(getFile(path));
    return Promise.resolve();
  },
  listPaths: () => Promise.resolve(DIRECTORY_NAMES.flatMap(listDirectory)),
  getByteCount: (uri) => Promise.resolve(new File(uri).size),
  getChecksum(uri) {
    const { md5 } = new File(uri);
    return md5 ? Promise.resolve(md5) : Promise.reject(new Error(`File ${uri} is not readable`));
  },
};
