export * from './tokens';
export { createThemedStyles, useColors } from './useColors';
