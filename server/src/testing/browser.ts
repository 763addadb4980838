import { createHash, randomBytes } from 'node:crypto';
import { TOTP } from 'otpauth';
import { clientFor } from './client.ts';
import type { TestServer } from './test-server.ts';

export const PASSWORD = 'correct horse battery';
const CODE_STEP_MS = 30_000;

/** Does what a person and their browser do on the hosted pages. */
export function browserFor({ url, clock, stranger }: TestServer) {
  let cookie = '';

  async function visit(address: string, form?: Record<string, string>) {
    const response = await fetch(new URL(address, url), {
      method: form ? 'POST' : 'GET',
      headers: { cookie },
      body: form && new URLSearchParams(form),
      redirect: 'manual',
    });
    cookie = response.headers.get('set-cookie')?.split(';')[0] ?? cookie;
    const { status, headers } = response;
    return {
      status,
      location: headers.get('location'),
      page: await response.text(),
    };
  }

  /** Waits, on the test's clock, for the authenticator's next code. */
  function nextCode(secret: string) {
    clock.advance(CODE_STEP_MS);
    return new TOTP({ secret }).generate({ timestamp: clock.now().getTime() });
  }

  /** With no form, it relies on the pass that a link left in the cookie. */
  async function authorize(
    form?: Record<string, string>,
    redirectUri = 'clinicalrecord://auth',
  ) {
    const codeVerifier = randomBytes(32).toString('base64url');
    const query = new URLSearchParams({
      redirect_uri: redirectUri,
      code_challenge: createHash('sha256')
        .update(codeVerifier)
        .digest('base64url'),
      state: 'a b&c',
    });
    const result = await visit(`/auth/authorize?${query}`, form);
    const code =
      result.location && new URL(result.location).searchParams.get('code');
    return { ...result, body: { code: code ?? '', codeVerifier, redirectUri } };
  }

  return {
    visit,
    nextCode,
    authorize,

    async signIn(form?: Record<string, string>) {
      const { body } = await authorize(form);
      const { token } = await stranger.call('exchangeCode', { body });
      return clientFor(url, token);
    },

    async acceptInvite(inviteUrl: string) {
      const { page } = await visit(inviteUrl);
      const secret = /name="secret" value="(\w+)"/.exec(page)![1]!;
      const form = { secret, password: PASSWORD, code: nextCode(secret) };
      const result = await visit(inviteUrl, form);
      const recoveryCodes = result.page.match(/(\w{4}-){3}\w{4}/g) ?? [];
      return { ...result, secret, recoveryCodes };
    },
  };
}
