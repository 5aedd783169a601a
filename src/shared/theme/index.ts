export * from './tokens';
export { ColorSchemeOverride, createThemedStyles, useColors, useIsDark } from './useColors';
