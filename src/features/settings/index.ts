export { useApplyStoredLanguage, useSettings } from './hooks/useSettings';
export { settingsSchema } from './schema';
export { applyLanguage } from './services/language';
export { readSettings, updateSettings } from './services/settingsStore';
