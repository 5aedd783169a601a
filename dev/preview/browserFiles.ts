import type { DocumentPicker, ImagePicker, ImagePickResult, ShareSheet } from '@/lib/dependencies';

import { type MemoryFileSystem, writeTemporaryFile } from '../fakes/createMemoryFileSystem';

export async function writeBlob(
  fileSystem: MemoryFileSystem,
  blob: Blob | Response,
  fileName: string,
): Promise<string> {
  return writeTemporaryFile(fileSystem, new Uint8Array(await blob.arrayBuffer()), fileName);
}

async function chooseFiles(
  fileSystem: MemoryFileSystem,
  accept: string,
  maxCount: number,
): Promise<string[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: maxCount > 1,
  });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const files = Array.from(input.files ?? []).slice(0, maxCount);
  return Promise.all(files.map((file) => writeBlob(fileSystem, file, file.name)));
}

export function createBrowserImagePicker(fileSystem: MemoryFileSystem): ImagePicker {
  async function pickImages(maxCount: number): Promise<ImagePickResult> {
    const uris = await chooseFiles(fileSystem, 'image/*', maxCount);
    if (uris.length === 0) return { status: 'cancelled' };
    return { status: 'picked', images: uris.map((uri) => ({ uri, takenAt: null })) };
  }

  return {
    pickFromLibrary: pickImages,
    captureWithCamera: () => pickImages(1),
    deleteTemporaryFiles: async (images) => {
      for (const { uri } of images) await fileSystem.deleteFile(uri);
    },
  };
}

export function createBrowserDocumentPicker(fileSystem: MemoryFileSystem): DocumentPicker {
  return { pickDocument: async () => (await chooseFiles(fileSystem, '', 1))[0] ?? null };
}

export function createDownloadShareSheet(fileSystem: MemoryFileSystem): ShareSheet {
  return {
    shareFile: async (uri, type) => {
      const href = URL.createObjectURL(new Blob([fileSystem.readBytes(uri).slice()], { type }));
      const download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
      Object.assign(document.createElement('a'), { href, download }).click();
    },
  };
}
