import { screen } from '@testing-library/react-native';

import { createId } from '@/lib/createId';

import { buildEntry } from '../../dev/fakes/journal/buildEntry';
import { pressButton, renderApp } from '../support/renderApp';

const kosugiyu = {
  facilityId: createId(),
  name: '小杉湯',
  prefectureCode: 13,
  priceYen: 550,
  notes: 'private',
  lat: 35.7078,
  lng: 139.6477,
};
const entries = [
  buildEntry({ ...kosugiyu, visitedAt: '2024-12-31', rating: 3 }),
  buildEntry({ ...kosugiyu, visitedAt: '2025-01-20', rating: 4 }),
  buildEntry({ ...kosugiyu, visitedAt: '2025-01-01' }),
  buildEntry({ name: '大湯', visitedAt: '2025-12-31', prefectureCode: 20, priceYen: 0, rating: 5 }),
  buildEntry({ name: '大湯', visitedAt: '2025-06-01' }),
  buildEntry({ name: '野湯', visitedAt: '2023-06-01' }),
];

function openStatistics() {
  return renderApp({ entries, url: '/statistics' });
}

function listTotals() {
  return screen.getAllByTestId('statistics-total').map((total) =>
    total
      .findAllByType('Text')
      .map((text) => text.props.children)
      .join(' '),
  );
}

test.each([
  ['the totals on Records', '/', '6 visits · 2 prefectures'],
  ['More', '/more', 'Statistics'],
])('opens from %s', async (_origin, url, buttonName) => {
  await renderApp({ entries, url });
  await pressButton(buttonName);

  expect(screen).toHavePathname('/statistics');
});

test('totals all time, counting two facilities of one name separately', async () => {
  await openStatistics();

  expect(listTotals()).toEqual([
    'Visits 6',
    'Facilities 4',
    'Prefectures 2 / 47',
    'Spending 1,650 yen',
  ]);
});

test('totals a year from 1 January to 31 December', async () => {
  await openStatistics();
  await pressButton('2025', 'radio');

  expect(listTotals()).toEqual([
    'Visits 4',
    'Facilities 3',
    'Prefectures 2 / 47',
    'Spending 1,100 yen',
  ]);
});

test('does not show unknown spending as 0', async () => {
  await openStatistics();
  await pressButton('2023', 'radio');

  expect(listTotals()).toContain('Spending – yen');
});

test('counts visits by month', async () => {
  await openStatistics();
  await pressButton('2025', 'radio');

  const labels = screen
    .getAllByLabelText(/^\w{3}: [^0]/)
    .map((column) => column.props['aria-label']);
  expect(labels).toEqual(['Jan: 2 visits', 'Jun: 1 visit', 'Dec: 1 visit']);
});

test('links the most visited facility to its latest visit', async () => {
  await openStatistics();
  await pressButton('3 visits');

  expect(screen).toHavePathname(`/records/${entries[1].record.id}`);
});

test('ranks facilities by the average of their rated visits', async () => {
  await openStatistics();

  expect(screen.getByRole('button', { name: '5 of 5' })).toHaveTextContent(/^1大湯Nagano/);
  expect(screen.getByRole('button', { name: '3.5 of 5' })).toHaveTextContent(/^2小杉湯Tokyo/);
});

test('invites a first visit when the journal is empty', async () => {
  await renderApp({ url: '/statistics' });

  expect(screen.getByRole('button', { name: 'Add first visit' })).toBeOnTheScreen();
});

describe('the shared image', () => {
  test('is a 1080×1920 PNG', async () => {
    const { captureView, shareSheet } = await openStatistics();
    await pressButton('Share as image');

    expect(captureView.mock.calls[0][1]).toEqual({ width: 1080, height: 1920 });
    expect(shareSheet.shareFile).toHaveBeenCalledWith(
      await captureView.mock.results[0].value,
      'image/png',
    );
  });

  test('has no text but the period, the totals and the wordmark', async () => {
    await openStatistics();
    await pressButton('2025', 'radio');

    expect(screen.getByTestId('share-image', { includeHiddenElements: true })).toHaveTextContent(
      ['2025', 'My baths in Japan', '4Visits', '3Facilities', '2Prefectures', 'Yuato'].join(''),
    );
  });

  test('reports a failed capture', async () => {
    const { captureView } = await openStatistics();
    captureView.mockRejectedValue(new Error('Failed to capture view snapshot'));
    await pressButton('Share as image');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be shared/);
  });
});
