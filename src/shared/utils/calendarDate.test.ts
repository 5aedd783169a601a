import { assert, date, property } from 'fast-check';

import { toCalendarDate, toLocalNoon } from './calendarDate';
import { setTimeZone } from '../../../test/support/setTimeZone';

test('00:30 in Tokyo has the local date, not the UTC date', () => {
  setTimeZone('Asia/Tokyo');

  expect(toCalendarDate(new Date('2026-01-14T15:30:00Z'))).toBe('2026-01-15');
});

test.each(['th-TH-u-ca-buddhist', 'ja-JP-u-ca-japanese'])(
  'is Gregorian when the device locale is %s',
  (locale) => {
    const deviceFormat = new Intl.DateTimeFormat(locale);
    const spies = [
      jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue(deviceFormat),
      jest.spyOn(Date.prototype, 'toLocaleDateString').mockReturnValue(deviceFormat.format()),
    ];

    expect(toCalendarDate(new Date(2026, 5, 15))).toBe('2026-06-15');
    spies.forEach((spy) => spy.mockRestore());
  },
);

test.each(['America/New_York', 'America/Santiago', 'Pacific/Kiritimati'])(
  'a date survives a round trip in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    assert(
      property(
        date({ min: new Date('1996-01-01'), max: new Date('2099-01-01'), noInvalidDate: true }),
        (instant) => {
          const calendarDate = instant.toISOString().slice(0, 10);
          expect(toCalendarDate(toLocalNoon(calendarDate))).toBe(calendarDate);
        },
      ),
    );
  },
);
