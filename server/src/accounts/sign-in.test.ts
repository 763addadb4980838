import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '../platform/index.ts';
import { browserFor, PASSWORD } from '../testing/browser.ts';
import { serverForTests } from '../testing/index.ts';
import { auditLog } from './tables.ts';

const server = await serverForTests();
const admin = await server.practice();
const { stranger, clock } = server;

async function invite(email = `${randomUUID()}@example.org`, by = admin) {
  const body = { displayName: 'Dr Nia <b>Okoro</b>', email };
  const { member, inviteUrl } = await by.call('inviteMember', { body });
  return { ...member, inviteUrl };
}

async function enrolled() {
  const member = await invite();
  const account = await browserFor(server).acceptInvite(member.inviteUrl);
  const browser = browserFor(server);
  const form = (change = {}) => ({
    email: member.email,
    password: PASSWORD,
    code: browser.nextCode(account.secret),
    ...change,
  });
  const succeeds = async (typed) =>
    (await browser.authorize(typed)).status === 303;
  return { ...member, ...account, browser, form, succeeds };
}

describe('an invitation', () => {
  test('signs its reader in once, with ten recovery codes', async () => {
    const { id, inviteUrl } = await invite();
    const browser = browserFor(server);
    const { recoveryCodes } = await browser.acceptInvite(inviteUrl);
    expect(new Set(recoveryCodes).size).toBe(10);
    expect(await (await browser.signIn()).call('getProfile')).toMatchObject({
      id,
    });
    expect((await browser.authorize()).page).toContain('Password');
    expect((await browser.visit(inviteUrl)).page).toContain(
      'already been used',
    );
  });

  test('shows names as text, and a new secret to each visitor', async () => {
    const { inviteUrl } = await invite();
    const { visit } = browserFor(server);
    const [first, second] = [await visit(inviteUrl), await visit(inviteUrl)];
    expect(first.page).toContain('&lt;b&gt;Okoro');
    expect(first.page).not.toBe(second.page);
  });

  test('survives a short password or a wrong code, keeping the scanned secret', async () => {
    const { inviteUrl } = await invite();
    const browser = browserFor(server);
    const secret = 'A'.repeat(32);
    const post = (form) => browser.visit(inviteUrl, { secret, ...form });
    const short = await post({
      password: 'short',
      code: browser.nextCode(secret),
    });
    expect(short.page).toContain('Use at least 12 characters');
    const wrong = await post({ password: PASSWORD, code: '12' });
    expect(wrong).toMatchObject({
      status: 400,
      page: expect.stringContaining(secret),
    });
    expect(wrong.page).not.toContain(PASSWORD);
    expect((await browser.acceptInvite(inviteUrl)).status).toBe(200);
  });

  test('expires after a week', async () => {
    const { inviteUrl } = await invite();
    clock.advance(7 * DAY);
    expect((await browserFor(server).visit(inviteUrl)).status).toBe(404);
  });

  test('cannot take over an address that signs in elsewhere', async () => {
    const { email } = await enrolled();
    const { inviteUrl } = await invite(email, await server.practice());
    expect((await browserFor(server).acceptInvite(inviteUrl)).status).toBe(409);
  });
});

describe('signing in', () => {
  test('takes an email and a code as people type them, and is audited', async () => {
    const { id, email, browser, form } = await enrolled();
    const typed = form({ email: ` ${email.toUpperCase()} ` });
    typed.code = typed.code.replace(/^.../, '$& ');
    const client = await browser.signIn(typed);
    expect(await client.call('getProfile')).toMatchObject({ id, email });
    const trail = await admin.inPractice(({ tx }) =>
      tx.select().from(auditLog),
    );
    expect(trail).toContainEqual(
      expect.objectContaining({ action: 'sign_in.completed', actorId: id }),
    );
  });

  test('says the same for a wrong email, password or code', async () => {
    const { browser, form } = await enrolled();
    for (const wrong of [
      { email: 'no@example.org' },
      { password: 'x' },
      { code: '1' },
    ])
      expect(await browser.authorize(form(wrong))).toMatchObject({
        status: 400,
        page: expect.stringContaining('email, password or code is not right'),
      });
  });

  test('accepts a code once, also when it is sent twice at once', async () => {
    const { form, succeeds } = await enrolled();
    const typed = form();
    const results = await Promise.all([succeeds(typed), succeeds(typed)]);
    expect(results.sort()).toEqual([false, true]);
  });

  test('accepts each recovery code once', async () => {
    const { form, succeeds, recoveryCodes } = await enrolled();
    const code = recoveryCodes[0].toLowerCase();
    expect(await succeeds(form({ code }))).toBe(true);
    expect(await succeeds(form({ code }))).toBe(false);
    expect(await succeeds(form({ code: recoveryCodes[1] }))).toBe(true);
  });

  test('locks after five failures, for longer each time', async () => {
    const { form, succeeds } = await enrolled();
    const fail = () => succeeds(form({ password: 'wrong' }));
    await Promise.all(Array.from({ length: 5 }, fail));
    expect(await succeeds(form())).toBe(false);
    clock.advance(15 * MINUTE);
    await fail();
    clock.advance(15 * MINUTE);
    expect(await succeeds(form())).toBe(false);
    clock.advance(15 * MINUTE);
    expect(await succeeds(form())).toBe(true);
  });

  test('returns only to the app, with its state', async () => {
    const { browser, form } = await enrolled();
    const { location } = await browser.authorize(form(), `${server.url}/`);
    expect(location.startsWith(`${server.url}/?code=`)).toBe(true);
    expect(new URL(location).searchParams.get('state')).toBe('a b&c');
    for (const uri of [`${server.url}/elsewhere`, 'clinicalrecord://other'])
      expect(await browser.authorize(form(), uri)).toMatchObject({
        status: 400,
        location: null,
      });
  });

  test('refuses a form posted by another site', async () => {
    const response = await fetch(`${server.url}/auth/authorize`, {
      method: 'POST',
      headers: { 'sec-fetch-site': 'cross-site' },
    });
    expect(response.status).toBe(403);
  });
});

describe('the one-time code', () => {
  const refused = (body) =>
    expect(stranger.call('exchangeCode', { body })).rejects.toMatchObject({
      code: 'invalid',
    });

  test('needs its own verifier and address, and works once', async () => {
    const { browser, form } = await enrolled();
    const { body } = await browser.authorize(form());
    await refused({ ...body, codeVerifier: 'x'.repeat(43) });
    await refused({ ...body, redirectUri: `${server.url}/` });
    await stranger.call('exchangeCode', { body });
    await refused(body);
  });

  test('expires after two minutes', async () => {
    const { browser, form } = await enrolled();
    const { body } = await browser.authorize(form());
    clock.advance(2 * MINUTE);
    await refused(body);
  });
});

test('a session ends at sign-out, or after 30 days', async () => {
  const { browser, form } = await enrolled();
  const [phone, desk] = [
    await browser.signIn(form()),
    await browser.signIn(form()),
  ];
  await phone.call('signOut');
  expect((await phone.send('getProfile')).status).toBe(401);
  clock.advance(29 * DAY);
  expect((await desk.send('getProfile')).status).toBe(200);
  clock.advance(DAY);
  expect((await desk.send('getProfile')).status).toBe(401);
});

describe('a password reset', () => {
  const password = 'a brand new passphrase';

  test('needs the second factor, ends every session and works once', async () => {
    const { id, browser, form, succeeds } = await enrolled();
    const session = await browser.signIn(form());
    const { resetUrl } = await admin.call('resetPassword', { params: { id } });
    expect(
      (await browser.visit(resetUrl, { password, code: '1' })).status,
    ).toBe(400);
    expect((await session.send('getProfile')).status).toBe(200);

    const done = await browser.visit(resetUrl, form({ password }));
    expect(done.location).toBe('/?signin=1');
    expect((await session.send('getProfile')).status).toBe(401);
    expect((await browser.visit(resetUrl)).status).toBe(404);
    expect(await succeeds(form())).toBe(false);
    expect(await succeeds(form({ password }))).toBe(true);
  });

  test('gives no extra guesses at the code', async () => {
    const { id, browser, form } = await enrolled();
    const link = async () =>
      (await admin.call('resetPassword', { params: { id } })).resetUrl;
    for (let guess = 0; guess < 5; guess++)
      await browser.visit(await link(), { password, code: '1' });
    const { page } = await browser.visit(await link(), form({ password }));
    expect(page).toContain('Too many failed attempts');
  });

  test('by the operator is never a way into a practice', async () => {
    const reset = ({ email }) =>
      server.operator.call('issueResetLink', {
        params: { id: admin.practiceId },
        body: { email },
      });
    expect((await reset(await enrolled())).resetUrl).toContain('/auth/reset');
    await expect(reset(await invite())).rejects.toMatchObject({ status: 403 });
  });
});
