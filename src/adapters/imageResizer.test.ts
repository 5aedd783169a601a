import { ImageManipulator } from 'expo-image-manipulator';

import { imageResizer } from './imageResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OUTPUT_URI = 'file:///cache/ImageManipulator/output.jpg';

/** Like the native context, applies the orientation on load and resizes to any given edge. */
function mockSourceImage({ width, height, orientation = 1 }) {
  let size = orientation >= 5 ? { width: height, height: width } : { width, height };
  const retainedObjects = new Set();
  const saveFile = jest.fn(async () => ({ uri: OUTPUT_URI, ...size, base64: null }));

  function retainObject(members) {
    const object = { ...members, release: () => retainedObjects.delete(object) };
    retainedObjects.add(object);
    return object;
  }

  const context = retainObject({
    renderAsync: jest.fn(async () => retainObject({ ...size, saveAsync: saveFile })),
    resize(edges) {
      const aspectRatio = size.width / size.height;
      size = {
        width: edges.width ?? Math.trunc(edges.height * aspectRatio),
        height: edges.height ?? Math.trunc(edges.width / aspectRatio),
      };
    },
  });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, retainedObjects, saveFile };
}

function resizeImage() {
  return imageResizer.resizeImage('file:///source.jpg', { maxLongEdge: 2048, quality: 0.8 });
}

test.each([
  [{ width: 4032, height: 3024 }, 2048, 1536],
  [{ width: 4032, height: 3024, orientation: 6 }, 1536, 2048],
  [{ width: 3000, height: 3000 }, 2048, 2048],
  [{ width: 800, height: 600 }, 800, 600],
])('turns %j into %i × %i', async (source, width, height) => {
  mockSourceImage(source);

  expect(await resizeImage()).toEqual({ uri: OUTPUT_URI, width, height });
});

test('re-encodes an image that needs no resizing, which removes its EXIF', async () => {
  const { saveFile } = mockSourceImage({ width: 800, height: 600 });

  await resizeImage();

  expect(saveFile).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

describe('releases every native object', () => {
  test('after saving', async () => {
    const { retainedObjects } = mockSourceImage({ width: 4032, height: 3024 });

    await resizeImage();

    expect(retainedObjects.size).toBe(0);
  });

  test('when decoding fails', async () => {
    const { context, retainedObjects } = mockSourceImage({ width: 4032, height: 3024 });
    context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

    await expect(resizeImage()).rejects.toThrow('Loading bitmap failed');

    expect(retainedObjects.size).toBe(0);
  });

  test('when saving fails', async () => {
    const { saveFile, retainedObjects } = mockSourceImage({ width: 4032, height: 3024 });
    saveFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(resizeImage()).rejects.toThrow('ENOSPC');

    expect(retainedObjects.size).toBe(0);
  });
});
