import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { withoutText } from './without-text';

type Firebase = typeof import('@react-native-firebase/crashlytics');

// Loading the module throws in a build without Firebase's files.
const firebase: Firebase | undefined = Constants.expoConfig?.extra?.crashReports
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('@react-native-firebase/crashlytics')
  : undefined;
const crashlytics = firebase?.getCrashlytics();

if (crashlytics) {
  // Crashlytics has just put in its own handler, which would send the message.
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) =>
    report(withoutText(error), fatal),
  );
}

export function reportError(error: unknown) {
  if (crashlytics) firebase?.recordError(crashlytics, withoutText(error));
}

export async function identifyForCrashReports(userId: string) {
  if (!crashlytics) return;
  const hash = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    `crash-reports:${userId}`,
  );
  await firebase?.setUserId(crashlytics, hash);
}
