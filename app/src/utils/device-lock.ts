import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

export const deviceLock = {
  idleMinutes: 5,
  isSet: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  unlock: async (promptMessage: string) =>
    (await authenticateAsync({ promptMessage })).success,
  hideFromAppSwitcher: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(1)
      : preventScreenCaptureAsync(),
};
