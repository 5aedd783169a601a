import { strFromU8, strToU8 } from 'fflate';

import { writeTemporaryFile } from '../../dev/fakes/createMemoryFileSystem';

// In tests an image file is JSON that states its upright size; anything else cannot be decoded.

export function encodeImage({ width = 4032, height = 3024, content = '' } = {}) {
  return strToU8(JSON.stringify({ width, height, content }));
}

export function decodeImage(bytes) {
  return JSON.parse(strFromU8(bytes));
}

export function createFakeImageResizer(fileSystem) {
  return {
    resizeImage: jest.fn(async (sourceUri, { maxLongEdge }) => {
      const image = decodeImage(fileSystem.readBytes(sourceUri));
      const scale = Math.min(1, maxLongEdge / Math.max(image.width, image.height));
      const size = {
        width: Math.round(image.width * scale),
        height: Math.round(image.height * scale),
      };
      return {
        ...size,
        uri: writeTemporaryFile(fileSystem, encodeImage({ ...image, ...size }), 'resized.jpg'),
      };
    }),
  };
}

export function createFakeImagePicker(fileSystem) {
  let nextResult = { status: 'cancelled' };
  return {
    pickFromLibrary: jest.fn(async (maxCount) => ({
      ...nextResult,
      images: nextResult.images?.slice(0, maxCount),
    })),
    captureWithCamera: jest.fn(async () => nextResult),
    deleteTemporaryFiles: async (images) =>
      images.forEach(({ uri }) => fileSystem.files.delete(uri)),
    setNextStatus(status) {
      nextResult = { status };
    },
    setNextImages(imageFiles, takenAt = null) {
      const images = imageFiles.map((bytes) => ({
        uri: writeTemporaryFile(fileSystem, bytes, 'picked.jpg'),
        takenAt,
      }));
      nextResult = { status: 'picked', images };
    },
  };
}
