export * from './tokens';
export { ColorSchemeOverride, createThemedStyles, useColors } from './useColors';
