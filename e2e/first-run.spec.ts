import { Clinician } from './support/clinician.ts';
import { expect, sandboxLink, test } from './support/fixtures.ts';

test('the sandbox link of a first run leads to a cited answer', async ({
  page,
}) => {
  const newcomer = new Clinician(page, 'Dr Sample');
  await page.goto(sandboxLink());
  await newcomer.sees('Sandbox. Do not enter real patients.');
  await newcomer.openPatient('Margaret Sample');

  const answer = await newcomer.ask('Why was ramipril stopped?');
  await expect(answer).toContainText('cough');
  await answer.getByRole('link', { name: /Stop ramipril/ }).click();
  await expect(newcomer.find('heading', 'Blood pressure review')).toBeVisible();
});
