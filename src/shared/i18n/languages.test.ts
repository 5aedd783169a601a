import { resolveLanguage } from './languages';

test.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-JP'], 'zh-Hant'],
  [['zh'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['es-419'], 'es'],
  [['fr', 'ko'], 'ko'],
  [['fr'], 'en'],
  [['ja-JP-u-ca-japanese'], 'ja'],
])('resolves %j to %s', (languageTags, expectedLanguage) => {
  expect(resolveLanguage(languageTags)).toBe(expectedLanguage);
});
