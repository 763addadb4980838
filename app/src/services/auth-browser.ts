import { openAuthSessionAsync } from 'expo-web-browser';

export type Attempt = { state: string; codeVerifier: string };

export type AuthBrowser = {
  redirectUri: string;
  /** The query that the page sent back, or nothing if it was closed. */
  open(url: string, attempt: Attempt): Promise<URLSearchParams | undefined>;
  /** What the app was launched with. Only a web page restarts in mid sign-in. */
  arrival(): { query: URLSearchParams; attempt?: Attempt };
};

const redirectUri = 'clinicalrecord://auth';

export const authBrowser: AuthBrowser = {
  redirectUri,
  async open(url) {
    const result = await openAuthSessionAsync(url, redirectUri, {
      preferEphemeralSession: true,
    });
    return result.type === 'success'
      ? new URL(result.url).searchParams
      : undefined;
  },
  arrival: () => ({ query: new URLSearchParams() }),
};
