export { CrashScreen as ErrorBoundary } from '../src/shell/CrashScreen';
export { RootLayout as default } from '../src/shell/RootLayout';

// A deep link opens over the tabs, so that Back leads Home.
export const unstable_settings = { anchor: '(tabs)' };
