import { i18n } from './i18n';
import { languageSchema } from './languages';

function listStrings(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listStrings(value, `${prefix}${key}.`),
  );
}

function listLocaleStrings(language) {
  return listStrings(i18n.getResourceBundle(language, 'translation'));
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listLocaleStrings(language).map(([key, text]) => {
      const placeholders = text.match(/{{.*?}}/g) ?? [];
      // A singular form may leave its count unsaid.
      return [
        key,
        placeholders.filter((name) => !(key.endsWith('_one') && name.startsWith('{{count'))).sort(),
      ];
    }),
  );
}

describe.each(languageSchema.options)('%s', (language) => {
  test('has the keys and placeholders of English', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  test('has no empty string', () => {
    expect(listLocaleStrings(language).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test.each([
  ['ja', '1回'],
  ['zh-Hant', '1次'],
  ['en', '1 visit'],
])('a count of 1 stays in %s without Intl.PluralRules', (lng, expectedText) => {
  expect(i18n.t('common.visitCount', { count: 1, lng })).toBe(expectedText);
});

test("interpolates a user's text literally", () => {
  const name = '<b>$t(common.all) {{name}} $& 湯';

  expect(i18n.t('records.draft.named', { name })).toBe(`You have unsaved changes to “${name}”.`);
});
