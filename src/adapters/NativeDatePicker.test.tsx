import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { NativeDatePicker } from './NativeDatePicker';
import { setTimeZone } from '../../test/support/setTimeZone';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onSelect = jest.fn();
const onDismiss = jest.fn();

function buildPicker(props = {}) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <NativeDatePicker
        value="2026-01-15"
        maximumDate="2026-06-20"
        language="ja"
        confirmLabel="完了"
        cancelLabel="キャンセル"
        onSelect={onSelect}
        onDismiss={onDismiss}
        {...props}
      />
    </SafeAreaInsetsContext>
  );
}

function getNativeOptions() {
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
}

/** Without `changedDate`, Android's dialog returns its initial value and iOS emits no event. */
function confirmDate(changedDate) {
  const { value, onValueChange } = getNativeOptions();
  if (Platform.OS === 'android') {
    onValueChange({}, changedDate ?? value);
  } else {
    if (changedDate) act(() => onValueChange({}, changedDate));
    fireEvent.press(screen.getByText('完了'));
  }
}

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['Asia/Tokyo', '2026-01-15T03:00:00Z'],
  ['America/New_York', '2026-01-15T17:00:00Z'],
  ['Pacific/Kiritimati', '2026-01-14T22:00:00Z'],
])('in %s', (timeZone, expectedInstant) => {
  beforeEach(() => {
    setTimeZone(timeZone);
    render(buildPicker());
  });

  test('opens on local noon of value', () => {
    expect(getNativeOptions().value).toEqual(new Date(expectedInstant));
  });

  test('confirms the unchanged date', () => {
    confirmDate();

    expect(onSelect.mock.calls).toEqual([['2026-01-15']]);
  });

  test.each([0, 23])('returns the local Gregorian date of an instant at %i:30', (hour) => {
    confirmDate(new Date(2026, 5, 15, hour, 30));

    expect(onSelect.mock.calls).toEqual([['2026-06-15']]);
  });
});

test('limits the selection to maximumDate', () => {
  render(buildPicker());

  expect(getNativeOptions().maximumDate).toEqual(new Date(2026, 5, 20, 12));
});

test('keeps a value after maximumDate selectable', () => {
  render(buildPicker({ maximumDate: '2026-01-14' }));

  expect(getNativeOptions().maximumDate).toEqual(new Date(2026, 0, 15, 12));
});

if (Platform.OS === 'ios') {
  test("shows an inline calendar in the app's language", () => {
    render(buildPicker());

    expect(getNativeOptions()).toMatchObject({ mode: 'date', display: 'inline', locale: 'ja' });
    expect(screen.getByRole('heading')).toHaveTextContent('2026年1月15日(木)');
  });

  test('discards a changed date on cancel', () => {
    render(buildPicker());
    act(() => getNativeOptions().onValueChange({}, new Date(2026, 5, 15, 12)));

    fireEvent.press(screen.getByText('キャンセル'));

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onSelect).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  test('labels the dialog buttons', () => {
    render(buildPicker());

    expect(getNativeOptions()).toMatchObject({
      positiveButton: { label: '完了' },
      negativeButton: { label: 'キャンセル' },
    });
  });

  test.each(['onDismiss', 'onError'])('maps %s to onDismiss', (callbackName) => {
    render(buildPicker());

    getNativeOptions()[callbackName]();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('uses a new onSelect without reopening the dialog', () => {
    render(buildPicker({ onSelect: jest.fn() }));
    screen.rerender(buildPicker());

    confirmDate();

    expect(onSelect).toHaveBeenCalledTimes(1);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(buildPicker());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
