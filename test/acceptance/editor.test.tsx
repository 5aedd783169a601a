import { fireEvent, screen } from '@testing-library/react-native';

import { listJournalEntries } from '@/features/records';

import { buildEntry } from '../../dev/fakes/journal/buildEntry';
import {
  enterChartValue,
  openEditor,
  saveAndReadEntry,
  selectKind,
  setPin,
} from '../support/editorActions';
import { emitEvent, enterText, flushUpdates, pressButton } from '../support/renderApp';

test('stores every field of a hot spring', async () => {
  const dependencies = await openEditor();
  await enterText('Facility name', ' 鶴の湯 ');
  await pressButton('Overall rating: 5 of 5', 'radio');
  await enterText('Address', '秋田県仙北市');
  await enterText('Trip memories', '\u3000雪見風呂');
  await enterText('Inn name', '本陣');
  await enterText('Inn memories', '山の芋鍋');
  await pressButton('Tattoos: Not allowed', 'radio');
  await enterText('Price', '１，２００円');
  await enterText('Notes', 'Milky');

  expect((await saveAndReadEntry(dependencies)).record).toMatchObject({
    kind: 'onsen',
    name: '鶴の湯',
    rating: 5,
    address: '秋田県仙北市',
    tripMemo: '\u3000雪見風呂',
    innName: '本陣',
    innMemo: '山の芋鍋',
    tattoo: 'not_allowed',
    priceYen: 1200,
    notes: 'Milky',
  });
});

test('stores every field of a bathhouse', async () => {
  const dependencies = await openEditor(buildEntry({ kind: 'sento' }));
  await enterText('Sauna temperature', '96');
  await enterText('Cold bath temperature', '0');
  await pressButton('Outdoor cooling: No', 'radio');
  await pressButton('Cleanliness: 4 of 5', 'radio');

  expect((await saveAndReadEntry(dependencies)).record).toMatchObject({
    saunaTempC: 96,
    coldBathTempC: 0,
    outdoorCooling: false,
    cleanliness: 4,
  });
});

test('clears optional values', async () => {
  const dependencies = await openEditor(buildEntry({ rating: 3, priceYen: 0 }));
  await pressButton('Clear Overall rating');
  await enterText('Price', '');

  expect((await saveAndReadEntry(dependencies)).record).toMatchObject({
    rating: null,
    priceYen: null,
  });
});

describe('text input', () => {
  test('is never rewritten', async () => {
    await openEditor();
    await enterText('Facility name', ' ﾀｹｶﾞﾜﾗ ㅇ');

    expect(screen.getByLabelText('Facility name')).toHaveProp('value', ' ﾀｹｶﾞﾜﾗ ㅇ');
  });

  test('has no maxLength', async () => {
    await openEditor();

    const maxLengths = screen.root.findAllByType('TextInput').map((input) => input.props.maxLength);
    expect(new Set(maxLengths)).toEqual(new Set([undefined]));
  });

  test('loses its error message once corrected', async () => {
    await openEditor();
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');

    await enterText('Facility name', '湯');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the bath list', () => {
  test('stores a preset as its key and free text as typed', async () => {
    const dependencies = await openEditor(buildEntry({ kind: 'sento' }));
    await pressButton('Jet');
    await pressButton('One more: Jet');
    await pressButton('Other bath');
    await enterText('Bath name', '黒湯');

    expect((await saveAndReadEntry(dependencies)).baths).toMatchObject([
      { kindLabel: 'jet', count: 2 },
      { kindLabel: '黒湯', count: 1 },
    ]);
  });

  test('keeps the later rows when the first is removed', async () => {
    const dependencies = await openEditor(
      buildEntry({ kind: 'sento', baths: { jet: 1, 黒湯: 3 } }),
    );
    await pressButton('Remove: Jet');

    expect((await saveAndReadEntry(dependencies)).baths).toMatchObject([
      { kindLabel: '黒湯', count: 3 },
    ]);
  });
});

describe('switching kind', () => {
  const sentoEntry = buildEntry({ kind: 'sento', saunaTempC: 90, baths: { jet: 1 } });

  test('keeps the hidden fields until the save', async () => {
    const dependencies = await openEditor(sentoEntry);
    await enterText('Sauna temperature', '100');
    await pressButton('One more: Jet');
    await selectKind('Hot spring');
    expect(screen.queryByLabelText('Sauna temperature')).toBeNull();
    await selectKind('Bathhouse');

    expect(await saveAndReadEntry(dependencies)).toMatchObject({
      record: { saunaTempC: 100 },
      baths: [{ count: 2 }],
    });
  });

  test('discards the hidden fields after a confirmation', async () => {
    const dependencies = await openEditor(sentoEntry);
    await selectKind('Hot spring');

    expect(await saveAndReadEntry(dependencies)).toMatchObject({
      record: { kind: 'onsen', saunaTempC: null },
      baths: [],
    });
  });

  test('saves nothing when the confirmation is declined', async () => {
    const dependencies = await openEditor(sentoEntry);
    dependencies.dialogService.requestConfirmation.mockResolvedValue(false);
    await selectKind('Hot spring');

    expect(await saveAndReadEntry(dependencies)).toEqual(sentoEntry);
  });
});

describe('the prefecture', () => {
  const oitaEntry = buildEntry({ lat: 33.2775, lng: 131.506, prefectureCode: 44 });

  test('follows a tap on the map', async () => {
    await openEditor();
    await pressButton('Set pin on map');
    await emitEvent(screen.getByTestId('base-map'), 'pressCoordinate', { lat: 36.62, lng: 138.59 });
    await pressButton('Use this pin');

    expect(screen.getByLabelText('Prefecture: Gunma')).toBeOnTheScreen();
  });

  test('is cleared by a pin outside Japan', async () => {
    await openEditor(oitaEntry);
    await setPin('35.18, 129.075');

    expect(screen.getByLabelText('Prefecture: Not set')).toBeOnTheScreen();
  });

  test('is cleared with the pin', async () => {
    await openEditor(oitaEntry);
    await pressButton('Remove pin');

    expect(screen.getByLabelText('Prefecture: Not set')).toBeOnTheScreen();
  });

  test('stays as chosen when an unmoved pin is confirmed', async () => {
    await openEditor(buildEntry({ lat: 33.2775, lng: 131.506, prefectureCode: 43 }));
    await pressButton('Move pin');
    await pressButton('Use this pin');

    expect(screen.getByLabelText('Prefecture: Kumamoto')).toBeOnTheScreen();
  });

  test('can be chosen against the pin', async () => {
    const dependencies = await openEditor(oitaEntry);
    await pressButton('Prefecture: Oita');
    await pressButton('Kumamoto', 'radio');

    expect((await saveAndReadEntry(dependencies)).record).toMatchObject({
      prefectureCode: 43,
      lat: 33.2775,
    });
  });
});

describe('Save', () => {
  test('pressed twice stores one record', async () => {
    const { database } = await openEditor();
    await enterText('Facility name', '竹瓦温泉');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await listJournalEntries(database)).toHaveLength(1);
  });

  test('that fails shows a message and keeps the form', async () => {
    const { faults } = await openEditor();
    await enterText('Facility name', '竹瓦温泉');
    faults.injectFault('failure', 0);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(screen.getByLabelText('Facility name')).toHaveDisplayValue('竹瓦温泉');
  });

  test('succeeds after a failure', async () => {
    const dependencies = await openEditor();
    await enterText('Facility name', '竹瓦温泉');
    dependencies.faults.injectFault('failure', 0);
    await pressButton('Save');

    expect((await saveAndReadEntry(dependencies)).record.name).toBe('竹瓦温泉');
  });

  test('opens the spring chart when the error is in it', async () => {
    await openEditor(buildEntry());
    await enterChartValue('pH', '15');

    await pressButton('Save');

    expect(screen.getByHintText('Enter a number from 0 to 14.')).toHaveDisplayValue('15');
  });
});
