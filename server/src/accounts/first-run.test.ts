import { expect, test } from 'vitest';
import { DAY } from '../platform/index.ts';
import { browserFor } from '../testing/browser.ts';
import { serverForTests } from '../testing/index.ts';
import { isSetUp, sandboxLink, setupLink } from './first-run.ts';
import { issueToken } from './tokens.ts';

const server = await serverForTests();
const seeded = [];
const services = {
  ...server.services,
  hooks: { seedSandbox: async (practiceId) => seeded.push(practiceId) },
};

test('a sandbox link signs in once, and later links lead to the same sandbox', async () => {
  for (let start = 0; start < 2; start++) {
    const browser = browserFor(server);
    const link = await sandboxLink(services);
    expect((await browser.visit(link)).location).toBe('/?signin=1');
    const profile = await (await browser.signIn()).call('getProfile');
    expect(profile.sandbox).toBe(true);
    expect(seeded).toEqual([profile.practiceId]);
    expect((await browser.visit(link)).status).toBe(404);
  }
});

test('a setup link cannot be altered, and lasts a day', async () => {
  const { visit } = browserFor(server);
  const link = setupLink(services);
  expect((await visit(link.replace('token=', 'token=9'))).status).toBe(404);
  expect((await visit(link)).status).toBe(200);
  server.clock.advance(DAY);
  expect((await visit(link)).status).toBe(404);
});

test('the setup link makes the first practice and its admin, then stops working', async () => {
  const browser = browserFor(server);
  const link = setupLink(services);
  const form = { name: 'Elm Surgery', adminName: 'Dr Elm', adminEmail: 'elm' };
  const mistyped = await browser.visit(link, form);
  expect(mistyped.page).toContain('Enter an email address');
  expect(mistyped.page).toContain('value="Elm Surgery"');

  const { location } = await browser.visit(link, {
    ...form,
    adminEmail: 'elm@example.org',
  });
  expect(await isSetUp(services)).toBe(false);
  await browser.acceptInvite(location);
  const profile = await (await browser.signIn()).call('getProfile');
  expect(profile).toMatchObject({
    practiceName: 'Elm Surgery',
    role: 'admin',
    sandbox: false,
  });
  expect((await browser.visit(link)).status).toBe(404);

  const pass = await services.inPractice(profile.practiceId, (scope) =>
    issueToken(scope, profile.id, 'pass'),
  );
  expect(
    (await browser.visit(`/auth/sandbox?token=${pass.token}`)).status,
  ).toBe(404);
});
