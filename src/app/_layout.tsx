export { AppStack as default } from '@/setup/AppStack';
export { CrashScreen as ErrorBoundary } from '@/setup/CrashScreen';

// Puts the tabs under any screen opened by a link, so that Back always leads somewhere.
export const unstable_settings = { anchor: '(tabs)' };
