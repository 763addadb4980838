import Constants from 'expo-constants';
import { Platform } from 'react-native';

const configured: string | undefined = Constants.expoConfig?.extra?.apiUrl;

/** The web app is served by the API itself; a phone build names it in API_URL. */
export const serverUrl = (
  configured ?? (Platform.OS === 'web' ? window.location.origin : '')
).replace(/\/$/, '');

const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export const isSafeServer = (url: string, development = __DEV__) =>
  url.startsWith('https://') ||
  LOOPBACK.test(url) ||
  (development && url !== '');
