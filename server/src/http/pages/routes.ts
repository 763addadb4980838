import { Email, endpoints, errorStatus } from '@clinical-record/contract';
import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import { newAuthenticatorSecret } from '../../accounts/authenticator.ts';
import { MAX_FAILURES } from '../../accounts/credentials.ts';
import { checkSandboxPass, checkSetupToken } from '../../accounts/first-run.ts';
import { acceptInvite, readLink, resetPassword } from '../../accounts/links.ts';
import { createPractice } from '../../accounts/practices.ts';
import {
  redirectUris,
  signIn,
  signInWithPass,
} from '../../accounts/sign-in.ts';
import { AppError, type Platform } from '../../platform/index.ts';
import { explain } from '../errors.ts';
import { formPage, sendPage } from './form-page.ts';
import {
  ENTER_APP,
  invitePage,
  MIN_PASSWORD,
  problemPage,
  recoveryPage,
  resetPage,
  setupPage,
  signInPage,
} from './views.ts';

const PASS_COOKIE = 'pass';
const SEE_OTHER = 303;

const Password = z.string().max(200, 'Use at most 200 characters.');
const Code = z.string().max(100);
const NewPassword = z.object({
  password: Password.min(
    MIN_PASSWORD,
    `Use at least ${MIN_PASSWORD} characters.`,
  ),
  code: Code,
});
const Secret = z.string().regex(/^[A-Z2-7]{32}$/);
const LinkQuery = z.object({ token: z.string().catch('') });

function signInRoutes(app: FastifyInstance, platform: Platform) {
  const Query = z.object({
    redirect_uri: z.enum(redirectUris(platform.settings)),
    code_challenge: z.base64url().length(43),
    code_challenge_method: z.literal('S256').optional(),
    state: z.string().max(500).default(''),
  });

  function readAuthorization(query: unknown) {
    const { data } = Query.safeParse(query);
    if (!data)
      throw new AppError(
        'invalid',
        'This sign-in request is incomplete, or did not come from the app. Start again from the app.',
      );
    const {
      redirect_uri: redirectUri,
      code_challenge: challenge,
      state,
    } = data;
    const returnWith = (code: string) =>
      `${redirectUri}?${new URLSearchParams({ code, state })}`;
    return { redirectUri, challenge, returnWith };
  }

  formPage(app, '/authorize', {
    open: async ({ query }) => readAuthorization(query),
    async skip(authorization, reply) {
      const pass = reply.request.cookies[PASS_COOKIE];
      if (!pass) return;
      reply.clearCookie(PASS_COOKIE);
      const code = await signInWithPass(platform, pass, authorization);
      return code && authorization.returnWith(code);
    },
    view: (_, attempt) => signInPage(attempt),
    form: z.object({ email: Email, password: Password, code: Code }),
    async submit(authorization, form, reply) {
      const code = await signIn(platform, form, authorization);
      if (code)
        return reply.redirect(authorization.returnWith(code), SEE_OTHER);
      throw new AppError(
        'invalid',
        `The email, password or code is not right. Each code works once. After ${MAX_FAILURES} failed attempts, an account is locked for a while.`,
      );
    },
  });
}

const enterWith = (pass: string, reply: FastifyReply) =>
  reply.setCookie(PASS_COOKIE, pass).redirect(ENTER_APP, SEE_OTHER);

function linkRoutes(app: FastifyInstance, platform: Platform) {
  const openLink =
    (purpose: 'invite' | 'reset') =>
    async ({ query }: { query: unknown }) => {
      const { token } = LinkQuery.parse(query);
      return { token, ...(await readLink(platform, token, purpose)) };
    };

  formPage(app, '/invite', {
    open: openLink('invite'),
    // New on each visit, so that whoever made the link cannot learn the secret.
    view: (link, attempt) =>
      invitePage(
        link,
        Secret.catch(newAuthenticatorSecret).parse(attempt.typed?.secret),
        attempt,
      ),
    form: NewPassword.extend({ secret: Secret }),
    async submit({ token }, form, reply) {
      const { pass, recoveryCodes } = await acceptInvite(platform, token, form);
      reply.setCookie(PASS_COOKIE, pass);
      return sendPage(reply, recoveryPage(recoveryCodes));
    },
  });

  formPage(app, '/reset', {
    open: openLink('reset'),
    view: (link, attempt) => resetPage(link, attempt),
    form: NewPassword,
    submit: async ({ token }, form, reply) =>
      enterWith(await resetPassword(platform, token, form), reply),
  });

  formPage(app, '/setup', {
    open: ({ query }) =>
      checkSetupToken(platform, LinkQuery.parse(query).token),
    view: (_, attempt) => setupPage(attempt),
    form: endpoints.createPractice.body.omit({ sandbox: true }),
    async submit(_, form, reply) {
      const made = await createPractice(platform, { ...form, sandbox: false });
      const { pathname, search } = new URL(made.inviteUrl);
      return reply.redirect(pathname + search, SEE_OTHER);
    },
  });

  app.get('/sandbox', async (request, reply) => {
    const { token } = LinkQuery.parse(request.query);
    await checkSandboxPass(platform, token);
    return enterWith(token, reply);
  });
}

/** The pages that the system browser shows: signing in, and where links lead. */
export const hostedPages =
  (platform: Platform) => async (app: FastifyInstance) => {
    const { publicUrl, signInsPerMinute } = platform.settings;
    await app.register(formBody, { bodyLimit: 16 * 1024 });
    await app.register(cookie, {
      parseOptions: {
        path: app.prefix,
        httpOnly: true,
        sameSite: 'lax',
        secure: publicUrl.startsWith('https:'),
      },
    });
    app.addHook('onRequest', app.rateLimit({ max: signInsPerMinute }));
    app.addHook('onRoute', (route) => {
      route.schema = { hide: true };
    });
    app.setErrorHandler<FastifyError>((error, request, reply) => {
      const { code, message } = explain(error, request);
      return sendPage(reply.status(errorStatus[code]), problemPage(message));
    });
    signInRoutes(app, platform);
    linkRoutes(app, platform);
  };
