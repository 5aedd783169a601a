import { strFromU8, strToU8 } from 'fflate';

import type { FileSystem } from '@/lib/dependencies';

export interface MemoryFileSystem extends FileSystem {
  /** File contents by URI. A copy shares its bytes with the source, so they must not be mutated. */
  files: Map<string, Uint8Array>;
  /** Writes of more bytes than this fail, as they do on a full disk. */
  availableBytes: number;
  readBytes(uri: string): Uint8Array;
  writeBytes(uri: string, bytes: Uint8Array): void;
}

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

/** Fails where expo-file-system does: on a missing source or parent, and on an existing target. */
export function createMemoryFileSystem(
  rootUri: string,
  files = new Map<string, Uint8Array>(),
): MemoryFileSystem {
  const directories = new Set<string>();

  function addDirectory(uri: string): void {
    for (let current = uri; current.length > rootUri.length; current = getParentUri(current)) {
      directories.add(current);
    }
  }

  function assertDirectoryExists(uri: string): void {
    if (!directories.has(uri)) throw new Error(`Directory does not exist: ${uri}`);
  }

  function assertTargetIsFree(uri: string): void {
    if (files.has(uri) || directories.has(uri)) throw new Error(`Target already exists: ${uri}`);
    assertDirectoryExists(getParentUri(uri));
  }

  function listDescendants(uris: Iterable<string>, directoryUri: string): string[] {
    const prefix = `${directoryUri}/`;
    return [...uris].filter((uri) => uri.startsWith(prefix));
  }

  function removeDirectory(uri: string): void {
    for (const fileUri of listDescendants(files.keys(), uri)) files.delete(fileUri);
    for (const directoryUri of [uri, ...listDescendants(directories, uri)])
      directories.delete(directoryUri);
  }

  const fileSystem: MemoryFileSystem = {
    files,
    availableBytes: 64e9,
    documentDirectoryUri: `${rootUri}/documents`,
    cacheDirectoryUri: `${rootUri}/cache`,
    readBytes(uri) {
      const bytes = files.get(uri);
      if (bytes === undefined) throw new Error(`File does not exist: ${uri}`);
      return bytes;
    },
    writeBytes(uri, bytes) {
      assertDirectoryExists(getParentUri(uri));
      if (bytes.length > fileSystem.availableBytes)
        throw new Error(`No space left on device: ${uri}`);
      files.set(uri, bytes);
    },
    fileExists: async (uri) => files.has(uri),
    getFileSize: async (uri) => fileSystem.readBytes(uri).length,
    getAvailableBytes: async () => fileSystem.availableBytes,
    readText: async (uri) => strFromU8(fileSystem.readBytes(uri)),
    writeText: async (uri, text) => fileSystem.writeBytes(uri, strToU8(text)),
    async copyFile(sourceUri, targetUri) {
      assertTargetIsFree(targetUri);
      fileSystem.writeBytes(targetUri, fileSystem.readBytes(sourceUri));
    },
    async moveFile(sourceUri, targetUri) {
      assertTargetIsFree(targetUri);
      files.set(targetUri, fileSystem.readBytes(sourceUri));
      files.delete(sourceUri);
    },
    async deleteFile(uri) {
      files.delete(uri);
    },
    createDirectory: async (uri) => addDirectory(uri),
    async listDirectory(uri) {
      assertDirectoryExists(uri);
      return listDescendants([...files.keys(), ...directories], uri)
        .filter((childUri) => getParentUri(childUri) === uri)
        .map((childUri) => decodeURIComponent(childUri.slice(uri.length + 1)));
    },
    async moveDirectory(sourceUri, targetUri) {
      assertDirectoryExists(sourceUri);
      assertTargetIsFree(targetUri);
      const getMovedUri = (uri: string): string => targetUri + uri.slice(sourceUri.length);
      for (const uri of [sourceUri, ...listDescendants(directories, sourceUri)])
        addDirectory(getMovedUri(uri));
      for (const uri of listDescendants(files.keys(), sourceUri))
        files.set(getMovedUri(uri), fileSystem.readBytes(uri));
      removeDirectory(sourceUri);
    },
    deleteDirectory: async (uri) => removeDirectory(uri),
  };

  const parentUris = new Set([...files.keys()].map(getParentUri));
  [fileSystem.documentDirectoryUri, fileSystem.cacheDirectoryUri, ...parentUris].forEach(
    addDirectory,
  );
  return fileSystem;
}

let temporaryFileCount = 0;

/** Writes `bytes` to a new file in the cache directory, as native pickers and encoders do. */
export function writeTemporaryFile(
  fileSystem: MemoryFileSystem,
  bytes: Uint8Array,
  fileName: string,
): string {
  temporaryFileCount += 1;
  const uri = `${fileSystem.cacheDirectoryUri}/${temporaryFileCount}-${encodeURIComponent(fileName)}`;
  fileSystem.writeBytes(uri, bytes);
  return uri;
}
