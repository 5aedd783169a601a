import { screen, within } from '@testing-library/react-native';

import { buildEntry } from '../../dev/fakes/journal/buildEntry';
import { addPhotos, openDetail } from '../support/editorActions';
import { encodeImage } from '../support/fakeImages';
import {
  emitEvent,
  emitLayout,
  enterText,
  goBack,
  openTab,
  pressButton,
  renderApp,
} from '../support/renderApp';

function listImagePaths(container, testId) {
  return within(container)
    .queryAllByTestId(testId)
    .map((image) => image.props.source[0].uri.replace(/.*documents\//, ''));
}

describe('check 8: of three photos, one is a favourite with the food theme', () => {
  beforeEach(async () => {
    const dependencies = await renderApp({
      entries: [buildEntry({ name: '不老泉', photos: [{ theme: 'scenery' }] })],
    });
    await pressButton('Add visit');
    await enterText('Facility name', '竹瓦温泉');
    await addPhotos(dependencies, [encodeImage(), encodeImage(), encodeImage()]);
    await pressButton('Photo 2 of 3');
    await pressButton('Bath food', 'radio');
    await pressButton('Favourite', 'checkbox');
    await pressButton('Done');
    await pressButton('Save');
    await goBack();
    await openTab('albums');
  });

  test.each(['Bath food', 'Favourites'])(
    'it is in %s, and Go to record opens its Detail',
    async (albumName) => {
      await pressButton(albumName);
      await pressButton(/^竹瓦温泉, /);
      await pressButton('Go to record');

      expect(screen.getByRole('heading', { name: '竹瓦温泉' })).toBeOnTheScreen();
    },
  );
});

describe('an album', () => {
  const entries = [
    buildEntry({ name: 'older', visitedAt: '2025-01-01', photos: [{ fileName: 'c.jpg' }] }),
    buildEntry({
      name: 'newer',
      visitedAt: '2025-02-01',
      photos: [{ fileName: 'a.jpg' }, { fileName: 'b.jpg' }],
    }),
  ];

  test("shows thumbnails, newest visit first and in each visit's order", async () => {
    await renderApp({ entries, url: '/album/facility' });

    expect(listImagePaths(screen.getByTestId('album-grid'), 'thumbnail')).toEqual([
      'thumbnails/a.jpg',
      'thumbnails/b.jpg',
      'thumbnails/c.jpg',
    ]);
  });

  test('opens the viewer on the pressed photo and mounts only its neighbour', async () => {
    await renderApp({ entries, url: '/album/facility' });
    await pressButton(/^older, /);
    await emitLayout('photo-pager');

    expect(listImagePaths(screen.getByTestId('photo-pager'), 'full-photo')).toEqual([
      'journal/photos/b.jpg',
      'journal/photos/c.jpg',
    ]);
  });

  test('leads to the record of the photo that the viewer has moved to', async () => {
    await renderApp({ entries, url: '/album/facility' });
    await pressButton(/^older, /);
    await pressButton('Previous photo');
    await pressButton('Go to record');

    expect(screen).toHavePathname(`/records/${entries[1].record.id}`);
  });

  test('keeps the viewer on its photo when a newer one is added', async () => {
    const dependencies = await renderApp({ entries, url: '/album/facility' });
    await pressButton(/^older, /);
    await pressButton('Go to record');
    await pressButton('Visit again');
    await addPhotos(dependencies, [encodeImage()]);
    await pressButton('Save');
    await goBack();

    expect(screen.getByText('Wed, January 1, 2025')).toBeOnTheScreen();
  });

  test('loads the next page at its end', async () => {
    await renderApp({
      entries: Array.from({ length: 3 }, () => buildEntry({ photos: Array(20).fill({}) })),
      url: '/album/facility',
    });
    await emitEvent(screen.getByTestId('album-grid'), 'endReached');

    expect(screen.UNSAFE_getAllByProps({ testID: 'album-grid' })[0].props.data).toHaveLength(60);
  });

  test('says how to fill it when it is empty', async () => {
    await renderApp({ entries, url: '/album/favourites' });

    expect(screen.getByText(/mark it as a favourite/)).toBeOnTheScreen();
  });
});

test("the viewer that Detail's strip opens returns to that Detail", async () => {
  const entry = buildEntry({ photos: [{}, {}] });
  await openDetail(entry);
  await pressButton('Photo 2 of 2');
  await pressButton('Go to record');

  expect(screen).toHavePathname(`/records/${entry.record.id}`);
});
