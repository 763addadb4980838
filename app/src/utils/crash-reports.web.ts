import { withoutText } from './without-text';

// Crashlytics has no web SDK, so errors stay in the browser's console.
export const reportError = (error: unknown) =>
  console.error(withoutText(error));

export const identifyForCrashReports = async () => {};
