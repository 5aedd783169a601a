import { fireEvent, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { listJournalEntries } from '@/features/records';
import { lightColors } from '@/shared/theme';

import { buildEntry } from '../../dev/fakes/journal/buildEntry';
import { enterChartValue, selectKind, setPin } from '../support/editorActions';
import {
  emitEvent,
  emitLayout,
  enterText,
  goBack,
  openTab,
  pressButton,
  renderApp,
} from '../support/renderApp';

async function saveOitaRecord() {
  await renderApp();
  await pressButton('Add first visit');
  await enterText('Facility name', '竹瓦温泉');
  await setPin('33.2775, 131.5060');
  await enterChartValue('pH', '8.5');
  await pressButton('Save');
}

function listCardNames() {
  return screen
    .queryAllByTestId('record-card')
    .map((card) => card.findAllByType('Text')[0].props.children);
}

test('check 1: a fresh install shows the empty state', async () => {
  await renderApp();

  expect(screen.getByText('No visits yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add first visit' })).toBeOnTheScreen();
});

describe('check 2: a hot spring with a pin in Oita and pH 8.5', () => {
  test('shows the radar chart and the pH on Detail', async () => {
    await saveOitaRecord();

    expect(screen.getByRole('heading', { name: '竹瓦温泉' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Spring chart: Silkiness/ })).toBeOnTheScreen();
    expect(screen.getByText('8.5')).toBeOnTheScreen();
  });

  test('colours Oita in the light tier', async () => {
    await saveOitaRecord();
    await goBack();
    await openTab('map');
    await emitLayout('map-frame');

    const [oita] = screen.getAllByTestId('prefecture-44', { includeHiddenElements: true });
    expect(oita.props.fill.payload).toBe(processColor(lightColors.visitTier1));
  });

  test('appears in the list after going back', async () => {
    await saveOitaRecord();
    await goBack();

    expect(listCardNames()).toEqual(['竹瓦温泉']);
  });
});

test('check 3: a sauna of 150 °C blocks the save with a range message', async () => {
  const { database } = await renderApp({ url: '/records/new' });
  await selectKind('Bathhouse');
  await enterText('Facility name', '梅の湯');
  await enterText('Sauna temperature', '150');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 40 to 130.');
  expect(screen.getByHintText('Enter a number from 40 to 130.')).toHaveAccessibleName(
    'Sauna temperature',
  );
  expect(await listJournalEntries(database)).toEqual([]);
});

describe('the list', () => {
  const entries = [
    buildEntry({ name: 'ひょうたん温泉', visitedAt: '2025-03-02' }),
    buildEntry({
      name: '小杉湯',
      kind: 'sento',
      visitedAt: '2025-04-20',
      prefectureCode: 13,
      rating: 4,
    }),
  ];

  test('shows the newest visit first, under month headings', async () => {
    await renderApp({ entries });

    expect(screen.getByTestId('record-list')).toHaveTextContent(
      /April 2025.*小杉湯.*March 2025.*ひょうたん温泉/,
    );
  });

  test('shows the date, prefecture, kind and rating on a card', async () => {
    await renderApp({ entries });

    expect(screen.getAllByTestId('record-card')[0]).toHaveTextContent(
      /Apr 20, 2025 · Tokyo.*Bathhouse/,
    );
    expect(screen.getByLabelText('4 of 5')).toBeOnTheScreen();
  });

  test('filters by kind', async () => {
    await renderApp({ entries });
    await pressButton('Bathhouse', 'radio');

    expect(listCardNames()).toEqual(['小杉湯']);
  });

  test('filters by name', async () => {
    await renderApp({ entries });
    await enterText('Filter by name', 'ヒョウタン');

    expect(listCardNames()).toEqual(['ひょうたん温泉']);
  });

  test('clears filters that match nothing', async () => {
    await renderApp({ entries });
    await enterText('Filter by name', '草津');
    await pressButton('Clear filters');

    expect(listCardNames()).toHaveLength(2);
  });

  test('opens one Detail screen on a double tap', async () => {
    await renderApp({ entries });
    const card = screen.getByText('小杉湯');
    fireEvent.press(card);
    await emitEvent(card, 'press');
    await goBack();

    expect(screen).toHavePathname('/');
  });

  test('opens the record of a pressed card', async () => {
    await renderApp({ entries });
    await emitEvent(screen.getByText('小杉湯'), 'press');

    expect(screen).toHavePathname(`/records/${entries[1].record.id}`);
  });
});
