export { formatDate, formatNumber, formatTimestampDate } from './formatters';
export { i18n, useLanguage } from './i18n';
export { type Language, languageSchema, NATIVE_LANGUAGE_NAMES, resolveLanguage } from './languages';
