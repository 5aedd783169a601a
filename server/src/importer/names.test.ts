import fc from 'fast-check';

import { readNames } from './names';

it.each([
  [{ name: '青葉温泉;月見の湯' }, '青葉温泉 月見の湯'],
  [{ name: '青葉温泉；；月見の湯' }, '青葉温泉 月見の湯'],
  [{ name: '月見の湯; 月見の湯' }, '月見の湯'],
  [{ name: 'ＳＰＡ\u3000ﾂｷﾐ' }, 'SPA ツキミ'],
  [{ name: 'ゆ～つきみ' }, 'ゆ〜つきみ'],
  [{ name: '月見の湯（座標誤差あり）' }, '月見の湯'],
  [{ name: '月見の湯 (女湯)' }, '月見の湯'],
  [{ name: '月見の湯（下り）' }, '月見の湯(下り)'],
  [{ name: '月見湯 (Tsukimi-yu)' }, '月見湯'],
  [{ name: 'Tsukimi-yu', 'name:ja': '月見湯' }, '月見湯'],
  [{ name: '月見湯', 'name:ja': 'つきみゆ' }, '月見湯'],
  [{ 'name:en': 'Tsukimi-yu' }, 'Tsukimi-yu'],
  [{ name: ' ; ' }, ''],
])('reads the name of %j as "%s"', (tags, expectedName) => {
  expect(readNames(tags).name).toBe(expectedName);
});

it.each([
  [{ name: '月見湯', 'name:en': 'Tsukimi-yu' }, 'Tsukimi-yu'],
  [{ name: '月見湯 Tsukimi-yu' }, 'Tsukimi-yu'],
  [{ name: 'Tsukimi-yu', 'name:ja': '月見湯' }, 'Tsukimi-yu'],
  [{ name: '月見湯', 'name:en': 'Public Bath' }, undefined],
  [{ name: '月見湯', 'name:en': '月見湯' }, undefined],
])('reads the englishName of %j as %s', (tags, expectedName) => {
  expect(readNames(tags).englishName).toBe(expectedName);
});

it('keeps readings and translations as alternateNames', () => {
  const names = readNames({ name: '月見湯', 'name:ja-Hira': 'つきみゆ', 'name:ko': '츠키미유' });

  expect(names.alternateNames).toEqual(expect.arrayContaining(['つきみゆ', '츠키미유']));
});

it('leaves no semicolon or redundant space in any name', () => {
  const unit = fc.constantFrom(';', '；', ' ', '\u3000', '\n', '湯', 'yu', '(', ')', '(男湯)');

  fc.assert(
    fc.property(fc.string({ unit }), (name) => {
      expect(readNames({ name }).name).not.toMatch(/[;；]|^\s|\s$|\s\s/);
    }),
    { seed: 1010 },
  );
});
