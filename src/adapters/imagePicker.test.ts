import { Platform } from 'react-native';
import { cleanSingle, openCamera, openPicker } from 'react-native-image-crop-picker';

import { createImagePicker } from './imagePicker';

jest.mock('react-native-image-crop-picker', () => ({
  cleanSingle: jest.fn(),
  openCamera: jest.fn(),
  openPicker: jest.fn(),
}));

jest.mock('expo-file-system', () => {
  const { Directory } = jest.requireActual('expo-file-system');
  const documentUri = jest.requireActual('react-native').Platform.select({
    ios: 'file:///var/mobile/Containers/Data/Application/0A1B/Documents/',
    android: 'file:///data/user/0/app.yuato.journal/files/',
  });
  return { Paths: { document: new Directory(documentUri) } };
});

const TEMPORARY_PATH = Platform.select({
  ios: '/private/var/mobile/Containers/Data/Application/0A1B/tmp/react-native-image-crop-picker/a b.jpg',
  android: '/storage/emulated/0/Android/data/app.yuato.journal/cache/temp/a b.jpg',
});
const EXPECTED_IMAGE = { uri: `file://${TEMPORARY_PATH.replace(' ', '%20')}`, takenAt: null };

function buildNativeImage(overrides = {}) {
  const image = Platform.select({
    ios: { path: TEMPORARY_PATH, exif: null, creationDate: null },
    android: {
      path: `file://${TEMPORARY_PATH}`,
      exif: { DateTime: null, DateTimeDigitized: null },
    },
  });
  return { ...image, ...overrides };
}

function buildNativeError(code) {
  return Object.assign(new Error(code), { code });
}

const imagePicker = createImagePicker();

beforeEach(() => {
  jest.mocked(cleanSingle).mockReset().mockResolvedValue();
  jest.mocked(openCamera).mockReset().mockResolvedValue(buildNativeImage());
  jest.mocked(openPicker).mockReset().mockResolvedValue([buildNativeImage()]);
});

test('asks the library for up to maxCount unmodified photos with their EXIF', async () => {
  await imagePicker.pickFromLibrary(17);

  expect(openPicker).toHaveBeenCalledWith({
    mediaType: 'photo',
    multiple: true,
    maxFiles: 17,
    includeExif: true,
    compressImageQuality: 1,
    loadingLabelText: '',
  });
});

test('returns library images as encoded URIs', async () => {
  expect(await imagePicker.pickFromLibrary(1)).toEqual({
    status: 'picked',
    images: [EXPECTED_IMAGE],
  });
});

test('returns a camera image in an array', async () => {
  expect(await imagePicker.captureWithCamera()).toEqual({
    status: 'picked',
    images: [EXPECTED_IMAGE],
  });
});

test('truncates a selection above maxCount', async () => {
  jest.mocked(openPicker).mockResolvedValue(Array(3).fill(buildNativeImage()));

  expect((await imagePicker.pickFromLibrary(2)).images).toHaveLength(2);
});

describe('takenAt', () => {
  const exifTimestamp = '2026:01:15 07:30:05';
  const localTimestamp = new Date(2026, 0, 15, 7, 30, 5).toISOString();

  test.each([
    ['the iOS library', { creationDate: '1768429805' }, '2026-01-14T22:30:05.000Z'],
    ['the iOS camera', { exif: { '{Exif}': { DateTimeOriginal: exifTimestamp } } }, localTimestamp],
    [
      'an edited Android photo',
      { exif: { DateTimeDigitized: exifTimestamp, DateTime: '2026:03:01 09:00:00' } },
      localTimestamp,
    ],
    [
      'DateTime alone',
      { exif: { DateTimeDigitized: null, DateTime: exifTimestamp } },
      localTimestamp,
    ],
    ['an unset camera clock', { exif: { DateTime: '0000:00:00 00:00:00' } }, null],
    ['a blank timestamp', { exif: { DateTime: '    :  :     :  :  ' } }, null],
    ['unreadable EXIF', { exif: undefined }, null],
  ])('handles %s', async (_source, metadata, expectedTakenAt) => {
    jest.mocked(openPicker).mockResolvedValue([buildNativeImage(metadata)]);

    const { images } = await imagePicker.pickFromLibrary(1);

    expect(images[0].takenAt).toBe(expectedTakenAt);
  });
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'permissionDenied'],
  ['E_NO_CAMERA_PERMISSION', 'permissionDenied'],
  ['E_CAMERA_IS_NOT_AVAILABLE', 'cameraUnavailable'],
  ['E_CANNOT_LAUNCH_CAMERA', 'cameraUnavailable'],
  ['E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR', 'cameraUnavailable'],
])('maps %s to %s', async (code, status) => {
  jest.mocked(openCamera).mockRejectedValue(buildNativeError(code));

  expect(await imagePicker.captureWithCamera()).toEqual({ status });
});

test('rejects with any other native error', async () => {
  jest.mocked(openPicker).mockRejectedValue(buildNativeError('E_NO_IMAGE_DATA_FOUND'));

  await expect(imagePicker.pickFromLibrary(1)).rejects.toThrow('E_NO_IMAGE_DATA_FOUND');
});

test('cancels a call made while a picker is open', async () => {
  const results = await Promise.all([
    imagePicker.pickFromLibrary(1),
    imagePicker.captureWithCamera(),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['picked', 'cancelled']);
  expect(openCamera).not.toHaveBeenCalled();
});

describe('deleteTemporaryFiles', () => {
  test('deletes a temporary copy by its unencoded path', async () => {
    await imagePicker.deleteTemporaryFiles([EXPECTED_IMAGE]);

    expect(cleanSingle).toHaveBeenCalledWith(TEMPORARY_PATH);
  });

  test.each([
    'file:///storage/emulated/0/DCIM/Camera/IMG_1.jpg',
    'file:///storage/emulated/0/Android/data/com.example.camera/files/Pictures/IMG_1.jpg',
    'file:///var/mobile/Media/DCIM/100APPLE/IMG_1.HEIC',
  ])('keeps the original %s', async (uri) => {
    await imagePicker.deleteTemporaryFiles([{ uri, takenAt: null }]);

    expect(cleanSingle).not.toHaveBeenCalled();
  });

  test('resolves when a copy is already deleted', async () => {
    jest.mocked(cleanSingle).mockRejectedValue(buildNativeError('E_ERROR_WHILE_CLEANING_FILES'));

    await expect(imagePicker.deleteTemporaryFiles([EXPECTED_IMAGE])).resolves.toBeUndefined();
  });
});
