import type { AuthBrowser } from './auth-browser';

const ATTEMPT = 'sign-in-attempt';

export const authBrowser: AuthBrowser = {
  redirectUri: `${location.origin}/`,
  async open(url, attempt) {
    sessionStorage.setItem(ATTEMPT, JSON.stringify(attempt));
    location.assign(url);
    return undefined;
  },
  arrival() {
    const query = new URLSearchParams(location.search);
    const saved = sessionStorage.getItem(ATTEMPT);
    sessionStorage.removeItem(ATTEMPT);
    history.replaceState(null, '', '/');
    return { query, attempt: saved ? JSON.parse(saved) : undefined };
  },
};
