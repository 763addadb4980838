import { readStorage } from './support/browser-storage.ts';
import { EARLIER_NOTE, PATIENT } from './support/examples.ts';
import { expect, test } from './support/fixtures.ts';

/** Of the patient, their note and a question, and the header of any WebM recording. */
const READABLE =
  /Winifred|Placeholder|TEST-4471|1958-01-01|penicillin|ramipril|hypertension|A_OPUS/i;
const PREFERENCES = ['activity', 'preferences'];

test('the device keeps nothing readable, and sign-out in one tab wipes it for all', async ({
  doctor,
  page,
  context,
}) => {
  await doctor.addPatient({ allergy: 'Penicillin' });
  await doctor.addNote(EARLIER_NOTE);
  await doctor.ask('Why was ramipril started?');
  const otherTab = doctor.at(await context.newPage());
  await otherTab.page.goto(page.url());
  await otherTab.openPatient();
  await context.setOffline(true);
  for (const tab of [doctor, otherTab]) await tab.dictate(2);
  await expect(doctor.text('Queued')).toHaveCount(2);

  const kept = await readStorage(page);
  expect(Object.keys(kept)).toEqual(
    expect.arrayContaining([
      expect.stringContaining('/records/'),
      expect.stringContaining('/dictations/'),
    ]),
  );
  expect(Object.entries(kept).join()).not.toMatch(READABLE);

  await doctor.tap('Back');
  await doctor.tap('Settings');
  await doctor.tap('Sign out');
  await doctor.sees('2 dictations have not been sent.');
  await doctor.tap('Erase and sign out');
  for (const tab of [doctor, otherTab])
    await expect(tab.find('button', 'Sign in')).toBeVisible();
  await expect
    .poll(async () =>
      Object.keys(await readStorage(page)).filter(
        (name) => !PREFERENCES.includes(name),
      ),
    )
    .toEqual([]);
});

test('dictation made offline uploads once, on reconnecting', async ({
  doctor,
  page,
  context,
}) => {
  let uploads = 0;
  page.on('request', (request) => {
    if (new URL(request.url()).pathname === '/recordings') uploads++;
  });
  await doctor.addPatient();
  await context.setOffline(true);
  await doctor.dictate(6);
  await doctor.sees('Queued');

  await context.setOffline(false);
  await doctor.sees('Dictation sent');
  await page.reload();
  await doctor.openPatient();
  await doctor.sees('1 waiting for review');
  await doctor.tap(/^Pending drafts/);
  await doctor.tap(/Scribe/);
  await doctor.waitForDraft();
  await doctor.sees(/shoulder/);
  expect(uploads).toBe(1);
});

// In these names the sign is reversed: Etc/GMT+12 is UTC-12.
test.describe('at UTC-12', () => {
  test.use({ timezoneId: 'Etc/GMT+12' });

  test('a date of birth is the same as at UTC+14', async ({
    doctor,
    browser,
  }) => {
    await doctor.addPatient();
    await doctor.sees('1 Jan 1958');

    const abroad = await browser.newContext({ timezoneId: 'Etc/GMT-14' });
    const there = doctor.at(await abroad.newPage());
    await there.page.goto(doctor.page.url());
    await there.signIn();
    await there.openPatient();
    await there.sees('1 Jan 1958');

    await there.tap('Edit patient');
    await there.fill({ Identifier: 'EDITED-1' });
    await there.tap('Save patient');
    await there.sees('Patient saved');
    await abroad.close();

    await doctor.page.reload();
    await expect(doctor.find('button', new RegExp(PATIENT.name))).toContainText(
      /1 Jan 1958.*EDITED-1/,
    );
  });
});
