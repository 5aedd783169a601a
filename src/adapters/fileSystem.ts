import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync, getFreeDiskStorageAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileSystem } from '@/lib/dependencies';

function removeTrailingSlash(uri: string): string {
  return uri.replace(/\/$/, '');
}

export const fileSystem: FileSystem = {
  documentDirectoryUri: removeTrailingSlash(Paths.document.uri),
  cacheDirectoryUri: removeTrailingSlash(Paths.cache.uri),

  async fileExists(uri) {
    return new File(uri).exists;
  },

  async getFileSize(uri) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`File does not exist: ${uri}`);
    return file.size;
  },

  // Paths.availableDiskSpace omits purgeable space on iOS and includes reserved space on Android.
  getAvailableBytes() {
    return getFreeDiskStorageAsync().catch(() => null);
  },

  async readText(uri) {
    return new File(uri).text();
  },

  async writeText(uri, text) {
    return new File(uri).write(text);
  },

  async copyFile(sourceUri, targetUri) {
    await new File(sourceUri).copy(new File(targetUri));
  },

  async moveFile(sourceUri, targetUri) {
    await new File(sourceUri).move(new File(targetUri));
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async createDirectory(uri) {
    new Directory(uri).create({ intermediates: true, idempotent: true });
  },

  // Directory.list() blocks the JavaScript thread and creates a native object for each child.
  listDirectory(uri) {
    return readDirectoryAsync(uri);
  },

  async moveDirectory(sourceUri, targetUri) {
    const target = new Directory(targetUri);
    // Directory.move() would nest the source inside an existing target.
    if (target.exists) throw new Error(`targetUri already exists: ${targetUri}`);
    await new Directory(sourceUri).move(target);
  },

  // Directory.delete() blocks the JavaScript thread until every child is deleted.
  deleteDirectory(uri) {
    return deleteAsync(uri, { idempotent: true });
  },
};
