import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../dev/fakes/journal/buildEntry';
import { openDetail, openEditor, saveAndReadEntry } from '../support/editorActions';
import { emitEvent, enterText, pressButton } from '../support/renderApp';

async function openChart(springChart) {
  const dependencies = await openEditor(buildEntry({ springChart }));
  await pressButton(/^Spring chart:/);
  return dependencies;
}

async function saveChart(dependencies) {
  await pressButton('Done');
  return (await saveAndReadEntry(dependencies)).springChart;
}

test('stores scores, a preset type, analysis values and treatments', async () => {
  const dependencies = await openChart();
  await emitEvent(screen.getByLabelText('Silkiness'), 'valueChange', 4);
  await pressButton('Sulfur', 'checkbox');
  await enterText('Source temperature', '58,5');
  await enterText('Flow', '1,730');
  await pressButton('Heated: Yes', 'radio');

  expect(await saveChart(dependencies)).toMatchObject({
    silkiness: 4,
    smell: null,
    springType: 'sulfur',
    sourceTempC: 58.5,
    flowLpm: 1730,
    heated: 'yes',
    disinfected: 'unknown',
  });
});

test('a touch on an unset slider stores 0', async () => {
  const dependencies = await openChart();
  await emitEvent(screen.getByLabelText('Smell'), 'slidingComplete', 0);

  expect((await saveChart(dependencies)).smell).toBe(0);
});

test('stores a spring type as free text', async () => {
  const dependencies = await openChart();
  await pressButton('Other', 'checkbox');
  await enterText('Spring type name', 'ナトリウム－塩化物泉');

  expect((await saveChart(dependencies)).springType).toBe('ナトリウム－塩化物泉');
});

test('stores no chart once its last value is cleared', async () => {
  const dependencies = await openChart({ smell: 0 });
  await pressButton('Clear Smell');

  expect(await saveChart(dependencies)).toBeNull();
});

test('draws a vertex for a score of 0 and none for an unset axis', async () => {
  await openDetail(buildEntry({ springChart: { smell: 0, colour: 3 } }));

  expect(screen.getAllByTestId('radar-vertex')).toHaveLength(2);
});

test.each([
  ['pH', '８．５', 'Alkaline'],
  ['Source temperature', '42', 'High-temperature'],
])('explains %s %s as %s while typing', async (label, text, expectedClass) => {
  await openChart();
  await enterText(label, text);

  expect(screen.getByText(expectedClass)).toBeOnTheScreen();
});

test('says free-flowing in the editor only once the fourth treatment is no', async () => {
  await openChart({ waterAdded: 'no', heated: 'no', recirculated: 'no' });
  expect(screen.queryByText('Free-flowing, untreated')).toBeNull();

  await pressButton('Disinfected: No', 'radio');

  expect(screen.getByText('Free-flowing, untreated')).toBeOnTheScreen();
});

test.each([
  [{ ph: 6.6 }, 'Neutral'],
  [{ sourceTempC: 18.3 }, 'Cold spring'],
  [{ springType: 'sulfur' }, /^Smells of boiled eggs/],
  [
    { waterAdded: 'no', heated: 'no', recirculated: 'no', disinfected: 'no' },
    'Free-flowing, untreated',
  ],
])('Detail explains %j as %s', async (springChart, expectedText) => {
  await openDetail(buildEntry({ springChart }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
