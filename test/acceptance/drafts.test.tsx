import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../dev/fakes/journal/buildEntry';
import { enterChartValue, openEditor, saveAndReadEntry } from '../support/editorActions';
import { emitEvent, enterText, goBack, pressButton, restartApp } from '../support/renderApp';

async function startDraft() {
  const dependencies = await openEditor();
  await enterText('Facility name', '竹瓦温泉');
  return dependencies;
}

function queryDraftOffer() {
  return screen.queryByRole('button', { name: 'Continue' });
}

describe('after the process ends', () => {
  test('the draft is offered with its name, notes and pH', async () => {
    const dependencies = await startDraft();
    await enterText('Notes', 'Very hot');
    await enterChartValue('pH', '8.5');

    const restartedDependencies = await restartApp(dependencies);
    await pressButton('Continue');

    expect(await saveAndReadEntry(restartedDependencies)).toMatchObject({
      record: { name: '竹瓦温泉', notes: 'Very hot' },
      springChart: { ph: 8.5 },
    });
  });

  test('an added bath is in the draft', async () => {
    const dependencies = await openEditor(buildEntry({ kind: 'sento' }));
    await pressButton('Jet');

    const restartedDependencies = await restartApp(dependencies);
    await pressButton('Continue');

    expect((await saveAndReadEntry(restartedDependencies)).baths).toMatchObject([
      { kindLabel: 'jet' },
    ]);
  });

  test("Edit resumes a stored record's draft", async () => {
    const entry = buildEntry();
    const dependencies = await openEditor(entry);
    await enterText('Price', 'about 300');

    await restartApp(dependencies, `/records/${entry.record.id}`);
    await pressButton('Edit');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('about 300');
  });

  test('the offer can be discarded', async () => {
    await restartApp(await startDraft());
    await pressButton('Discard');

    expect(queryDraftOffer()).toBeNull();
  });

  test.each([
    ['saved', () => pressButton('Save')],
    ['discarded', goBack],
    ['typed and erased', () => enterText('Facility name', '')],
  ])('a visit that was %s leaves no draft', async (_outcome, finishEditing) => {
    const dependencies = await startDraft();
    await finishEditing();

    await restartApp(dependencies);

    expect(queryDraftOffer()).toBeNull();
  });
});

describe('leaving the editor', () => {
  test.each([
    ['a new record', undefined],
    ['a hot spring', buildEntry({ springChart: { ph: 7 }, photos: [{}] })],
    ['a bathhouse', buildEntry({ kind: 'sento', baths: { jet: 1, 黒湯: 2 } })],
  ])('asks nothing when %s is unchanged', async (_name, entry) => {
    const { dialogService } = await openEditor(entry);
    await emitEvent(screen.getByLabelText('Notes'), 'blur');
    await goBack();

    expect(dialogService.requestConfirmation).not.toHaveBeenCalled();
  });

  test('keeps the changes when the discard is declined', async () => {
    const { dialogService } = await startDraft();
    dialogService.requestConfirmation.mockResolvedValue(false);
    await goBack();

    expect(screen.getByLabelText('Facility name')).toHaveDisplayValue('竹瓦温泉');
  });

  test('returns to Records when the discard is confirmed', async () => {
    await startDraft();
    await goBack();

    expect(screen).toHavePathname('/');
  });
});
