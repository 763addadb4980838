import { withoutText } from './without-text';

// Crashlytics has no web SDK, so errors stay in the browser's console.
export const reportError = (error: unknown) =>
  window.reportError(withoutText(error));

export const identifyForCrashReports = async () => {};
