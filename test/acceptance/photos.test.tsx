import { screen } from '@testing-library/react-native';

import { getPhotoUri } from '@/features/photos';

import { buildEntry } from '../../dev/fakes/journal/buildEntry';
import {
  createTestDependencies,
  createUnopenedDependencies,
  listPhotoFiles,
} from '../support/createTestDependencies';
import { addPhotos, openEditor, saveAndReadEntry } from '../support/editorActions';
import { decodeImage, encodeImage } from '../support/fakeImages';
import { emitEvent, goBack, pressButton, renderApp, restartApp } from '../support/renderApp';

const twoPhotoEntry = buildEntry({ photos: [{ fileName: 'a.jpg' }, { fileName: 'b.jpg' }] });

describe('adding photos', () => {
  test('stores a copy with a long edge of 2048 px at quality 0.8', async () => {
    const dependencies = await openEditor(buildEntry());
    const { fileSystem, imageResizer } = dependencies;
    await addPhotos(dependencies, [encodeImage({ width: 3024, height: 4032 })]);

    const [photo] = (await saveAndReadEntry(dependencies)).photos;

    expect(
      decodeImage(fileSystem.readBytes(getPhotoUri(fileSystem, 'committed', photo.fileName))),
    ).toMatchObject({ width: 1536, height: 2048 });
    expect(imageResizer.resizeImage).toHaveBeenCalledWith(expect.any(String), {
      maxLongEdge: 2048,
      quality: 0.8,
    });
  });

  test("keeps the capture time of the camera's photo", async () => {
    const dependencies = await openEditor(buildEntry());
    dependencies.imagePicker.setNextImages([encodeImage()], '2025-05-10T08:30:00.000Z');
    await pressButton('Camera');

    expect((await saveAndReadEntry(dependencies)).photos).toMatchObject([
      { takenAt: '2025-05-10T08:30:00.000Z' },
    ]);
  });

  test('leaves no file in the cache', async () => {
    const dependencies = await openEditor();
    await addPhotos(dependencies, [encodeImage()]);

    expect(
      [...dependencies.fileSystem.files.keys()].filter((uri) => uri.includes('/cache/')),
    ).toEqual([]);
  });

  test('adds four of five when one cannot be decoded, and says so', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const dependencies = await openEditor();
    await addPhotos(dependencies, [
      encodeImage(),
      new Uint8Array(3),
      encodeImage(),
      encodeImage(),
      encodeImage(),
    ]);

    expect(screen.getByText('Photos (4/20)')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/^1 photo could not be added/);
  });

  test('stops at 20', async () => {
    const dependencies = await openEditor(buildEntry({ photos: Array(18).fill({}) }));
    await addPhotos(dependencies, Array(5).fill(encodeImage()));

    expect(screen.getByText('Photos (20/20)')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Library' })).toBeDisabled();
  });

  test('shows progress and disables Save meanwhile', async () => {
    const dependencies = await openEditor();
    dependencies.imageResizer.resizeImage.mockReturnValue(new Promise(() => {}));
    await addPhotos(dependencies, [encodeImage(), encodeImage()]);

    expect(screen.getByRole('progressbar', { name: 'Adding photo 1 of 2' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test.each([
    ['Library', /cannot open your photos/],
    ['Camera', /cannot use the camera/],
  ])(
    'explains a denied %s permission and links to the settings',
    async (source, expectedMessage) => {
      const { imagePicker, openSystemSettings } = await openEditor();
      imagePicker.setNextStatus('permissionDenied');
      await pressButton(source);
      await pressButton('Open settings');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(openSystemSettings).toHaveBeenCalled();
    },
  );

  test('reports a picker that rejects', async () => {
    const { imagePicker } = await openEditor();
    imagePicker.pickFromLibrary.mockRejectedValue(new Error('E_NO_IMAGE_DATA_FOUND'));
    await pressButton('Library');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be opened/);
  });
});

test('a recovered draft has its photo', async () => {
  const dependencies = await openEditor(buildEntry());
  await addPhotos(dependencies, [encodeImage()]);
  const restartedDependencies = await restartApp(dependencies);
  await pressButton('Continue');

  const [photo] = (await saveAndReadEntry(restartedDependencies)).photos;

  expect(listPhotoFiles(restartedDependencies, 'committed')).toEqual([photo.fileName]);
});

test('a save on a full disk keeps the photo in the form', async () => {
  const dependencies = await openEditor(buildEntry());
  await addPhotos(dependencies, [encodeImage()]);
  dependencies.fileSystem.availableBytes = 0;
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByText('Photos (1/20)')).toBeOnTheScreen();
});

test('moving a photo changes the stored order', async () => {
  const dependencies = await openEditor(twoPhotoEntry);
  await pressButton('Photo 2 of 2');
  await pressButton('Move earlier');
  await pressButton('Done');

  expect((await saveAndReadEntry(dependencies)).photos).toMatchObject([
    { fileName: 'b.jpg', order: 0 },
    { fileName: 'a.jpg', order: 1 },
  ]);
});

test.each([
  ['save', () => pressButton('Save'), ['b.jpg']],
  ['cancel', goBack, ['a.jpg', 'b.jpg']],
])(
  'after removing a photo, a %s leaves only the files that the record needs',
  async (_name, leaveEditor, expectedFiles) => {
    const dependencies = await openEditor(twoPhotoEntry);
    await pressButton('Photo 1 of 2');
    await pressButton('Remove photo');
    await leaveEditor();

    expect(listPhotoFiles(dependencies, 'committed')).toEqual(expectedFiles);
    expect(listPhotoFiles(dependencies, 'thumbnail')).toEqual(expectedFiles);
  },
);

test("photos load after the document directory's path changes", async () => {
  const { fileSystem, driver } = await createTestDependencies([twoPhotoEntry]);
  const files = new Map(
    [...fileSystem.files].map(([uri, bytes]) => [uri.replace('/app/', '/moved/'), bytes]),
  );
  const dependencies = await createUnopenedDependencies({
    rootUri: 'file:///moved',
    files,
    databaseBytes: driver.exportBytes(),
  });

  await renderApp({ dependencies, url: `/records/${twoPhotoEntry.record.id}` });

  expect([...files.keys()]).toContain(screen.getAllByTestId('full-photo')[0].props.source[0].uri);
});

test('a missing thumbnail is created again at 384 px', async () => {
  const { fileSystem } = await renderApp({ entries: [twoPhotoEntry] });
  const thumbnailUri = getPhotoUri(fileSystem, 'thumbnail', 'a.jpg');
  fileSystem.files.delete(thumbnailUri);

  await emitEvent(screen.getByTestId('thumbnail'), 'error', { nativeEvent: {} });

  expect(decodeImage(fileSystem.readBytes(thumbnailUri)).width).toBe(384);
  expect(screen.getByTestId('thumbnail')).toHaveProp('source', [{ uri: thumbnailUri }]);
});
