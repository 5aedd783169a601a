export { ErrorScreen as ErrorBoundary } from '@/features/shell/screens/ErrorScreen';
export { RootLayout as default } from '@/features/shell/screens/RootLayout';

// Puts the tabs beneath a screen that a link opens, so that it has somewhere to go back to.
export const unstable_settings = { anchor: '(tabs)' };
