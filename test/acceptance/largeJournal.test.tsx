import { screen } from '@testing-library/react-native';

import { writeTemporaryFile } from '../../dev/fakes/createMemoryFileSystem';
import { seedJournal } from '../../dev/fakes/journal/seedJournal';
import { createTestDependencies } from '../support/createTestDependencies';
import { encodeImage } from '../support/fakeImages';
import { emitEvent, pressButton, renderApp } from '../support/renderApp';

const mockLoadAsset = jest.fn(() => ({}));
jest.mock('@/features/prefectures/assets/boundaries.json', () => mockLoadAsset());
jest.mock('@/features/prefectures/assets/outlines.json', () => mockLoadAsset());

let dependencies;

beforeAll(async () => {
  dependencies = await createTestDependencies();
  await seedJournal(dependencies, 10_000, async (name) =>
    writeTemporaryFile(dependencies.fileSystem, encodeImage(), name),
  );
}, 180_000);

test('start-up loads no boundaries', async () => {
  await renderApp({ dependencies });

  expect(screen.getByText(/^10,000 visits/)).toBeOnTheScreen();
  expect(mockLoadAsset).not.toHaveBeenCalled();
});

test.each([
  ['/', 'record-card', 20],
  ['/album/facility', 'thumbnail', 48],
])('%s mounts only the items near the viewport', async (url, testId, maxCount) => {
  await renderApp({ dependencies, url });

  expect(screen.getAllByTestId(testId).length).toBeLessThan(maxCount);
});

test('at most 200 markers are mounted over the densest area', async () => {
  await renderApp({ dependencies, url: '/map' });
  await pressButton('Pins', 'tab');
  await emitEvent(screen.getByTestId('base-map'), 'visibleBoundsChange', {
    west: 139.65,
    east: 139.85,
    south: 35.5,
    north: 35.85,
  });

  expect(screen.getAllByTestId('map-marker').length).toBeLessThanOrEqual(200);
});
