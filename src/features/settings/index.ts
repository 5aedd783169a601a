export { useSettings } from './hooks/useSettings';
export { type Settings, settingsSchema } from './schema';
export { applyLanguage, readSettings, updateSettings } from './services/settingsStore';
