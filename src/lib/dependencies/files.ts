/** Every location is a percent-encoded URI without a trailing slash; build them with joinUri. */
export interface FileSystem {
  /** Persistent. Its value can change between launches, so it must never be stored. */
  documentDirectoryUri: string;
  /** The operating system may empty it while the app is not running. */
  cacheDirectoryUri: string;
  fileExists(uri: string): Promise<boolean>;
  /** Rejects when the file is missing. */
  getFileSize(uri: string): Promise<number>;
  /** Advisory; null when the platform does not report it. */
  getAvailableBytes(): Promise<number | null>;
  /** Decodes UTF-8. A leading byte order mark may be retained. */
  readText(uri: string): Promise<string>;
  /** Creates or overwrites the file. Rejects when the parent directory is missing. */
  writeText(uri: string, text: string): Promise<void>;
  /** Rejects when the target exists or its parent directory is missing. */
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Rejects when the target exists or its parent directory is missing. */
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(uri: string): Promise<void>;
  /** Creates missing parents too, and does nothing when the directory exists. */
  createDirectory(uri: string): Promise<void>;
  /** Returns the decoded names of the direct children. Rejects when the directory is missing. */
  listDirectory(uri: string): Promise<string[]>;
  /** Renames the directory to `targetUri`, which must not exist; its parent must. */
  moveDirectory(sourceUri: string, targetUri: string): Promise<void>;
  /** Deletes recursively, and does nothing when the directory is missing. */
  deleteDirectory(uri: string): Promise<void>;
}

export interface ZipEntry {
  path: string;
  /** Uncompressed size in bytes, as declared by the archive. */
  size: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

export interface ZipArchive {
  /**
   * A file in `sourceUris` is stored under its base name; a directory contributes its contents at
   * the archive root. `targetUri` must not exist.
   */
  createArchive(sourceUris: string[], targetUri: string): Promise<void>;
  /** Rejects when the file is not a readable zip archive. */
  listEntries(archiveUri: string): Promise<ZipEntry[]>;
  /** Reports progress from 0 to 1. A failure can leave partial output in the target directory. */
  extractArchive(
    archiveUri: string,
    targetDirectoryUri: string,
    onProgress: (fraction: number) => void,
  ): Promise<void>;
}

export interface DocumentPicker {
  /** Returns the URI of a cache copy that the caller must delete, or null when cancelled. */
  pickDocument(): Promise<string | null>;
}

export interface ShareSheet {
  /** Resolves identically for completion and cancellation. The recipient may read the file later. */
  shareFile(uri: string, mimeType: 'application/zip' | 'image/png'): Promise<void>;
}
