import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test as base } from '@playwright/test';
import { clientFor } from '../../server/src/testing/client.ts';
import { speak } from '../../tools/speak.ts';
import { Clinician } from './clinician.ts';
import { DICTATION } from './examples.ts';

export { expect };

export const sandboxLink = () => process.env.SANDBOX_LINK!;
const serverUrl = () => new URL(sandboxLink()).origin;
const operator = () => clientFor(serverUrl(), process.env.OPERATOR_TOKEN);

const ADMIN = 'Dr Imogen Vale';
const COLLEAGUE = 'Dr Tomas Reyes';
const newEmail = () => `${randomUUID()}@example.org`;

interface Fixtures {
  practice: {
    adminEmail: string;
    inviteUrl: string;
    setSubscription(active: boolean): Promise<unknown>;
  };
  /** The admin of a new, empty practice, signed in at the patient list. */
  doctor: Clinician;
  /** Someone whom the doctor invited, signed in on a device of their own. */
  colleague: Clinician;
}

export const test = base.extend<Fixtures>({
  // Every recording hears DICTATION from its start.
  launchOptions: [
    async ({ launchOptions }, use, { project, workerIndex }) => {
      const speech = join(project.outputDir, `dictation-${workerIndex}.wav`);
      await mkdir(project.outputDir, { recursive: true });
      await writeFile(speech, speak(DICTATION));
      await use({
        ...launchOptions,
        args: [
          '--use-fake-ui-for-media-stream',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-audio-capture=${speech}%noloop`,
        ],
      });
    },
    { scope: 'worker' },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
  async practice({}, use) {
    const adminEmail = newEmail();
    const { practiceId, inviteUrl } = await operator().call('createPractice', {
      body: { name: 'Fernbank Surgery', adminName: ADMIN, adminEmail },
    });
    await use({
      adminEmail,
      inviteUrl,
      setSubscription: (active) =>
        operator().call('setSubscription', {
          params: { id: practiceId },
          body: { active },
        }),
    });
  },

  async doctor({ page, practice }, use) {
    const doctor = new Clinician(page, ADMIN);
    await doctor.join(practice.inviteUrl, practice.adminEmail);
    await use(doctor);
    expect(await page.pageErrors(), 'uncaught errors').toEqual([]);
  },

  async colleague({ browser, doctor }, use) {
    const device = await browser.newContext();
    const colleague = new Clinician(await device.newPage(), COLLEAGUE);
    const email = newEmail();
    await colleague.join(await doctor.invite(COLLEAGUE, email), email);
    await use(colleague);
    await device.close();
  },
});
