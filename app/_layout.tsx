export { CrashScreen as ErrorBoundary } from '@/shell/CrashScreen';
export { RootLayout as default } from '@/shell/RootLayout';

// A screen that is opened by a deep link gets the tabs beneath it, so that Back works.
export const unstable_settings = { anchor: '(tabs)' };
