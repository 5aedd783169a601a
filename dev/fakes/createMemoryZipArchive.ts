import { unzipSync, zipSync } from 'fflate';

import type { ZipArchive, ZipEntry } from '@/lib/dependencies';
import { joinUri } from '@/lib/joinUri';

import type { MemoryFileSystem } from './createMemoryFileSystem';

/** Reads and writes real zip bytes, with the directory semantics of react-native-zip-archive. */
export function createMemoryZipArchive(fileSystem: MemoryFileSystem): ZipArchive {
  function listSourceEntries(sourceUri: string): [path: string, bytes: Uint8Array][] {
    const isFile = fileSystem.files.has(sourceUri);
    const prefix = isFile ? sourceUri.slice(0, sourceUri.lastIndexOf('/') + 1) : `${sourceUri}/`;
    const uris = isFile
      ? [sourceUri]
      : [...fileSystem.files.keys()].filter((uri) => uri.startsWith(prefix));
    return uris.map((uri) => [
      decodeURIComponent(uri.slice(prefix.length)),
      fileSystem.readBytes(uri),
    ]);
  }

  return {
    async createArchive(sourceUris, targetUri) {
      if (fileSystem.files.has(targetUri)) throw new Error(`Target already exists: ${targetUri}`);
      const entries = Object.fromEntries(sourceUris.flatMap(listSourceEntries));
      fileSystem.writeBytes(targetUri, zipSync(entries, { level: 0 }));
    },

    async listEntries(archiveUri) {
      const entries: ZipEntry[] = [];
      unzipSync(fileSystem.readBytes(archiveUri), {
        filter: ({ name, originalSize }) => {
          entries.push({
            path: name,
            size: originalSize,
            isDirectory: name.endsWith('/'),
            isEncrypted: false,
          });
          return false;
        },
      });
      return entries;
    },

    async extractArchive(archiveUri, targetDirectoryUri, onProgress) {
      // Like Android, this omits empty directories.
      const files = unzipSync(fileSystem.readBytes(archiveUri), {
        filter: ({ name }) => !name.endsWith('/'),
      });
      const entries = Object.entries(files);
      for (const [index, [path, bytes]] of entries.entries()) {
        const segments = path.split('/');
        if (segments.includes('..')) throw new Error(`Unsafe entry path: ${path}`);
        await fileSystem.createDirectory(joinUri(targetDirectoryUri, ...segments.slice(0, -1)));
        fileSystem.writeBytes(joinUri(targetDirectoryUri, ...segments), bytes);
        onProgress((index + 1) / entries.length);
      }
    },
  };
}
