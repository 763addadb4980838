import { EARLIER_NOTE } from './support/examples.ts';
import { expect, test } from './support/fixtures.ts';

const READ_ONLY = 'records are read-only and the AI tools are off';

test('an inactive subscription blocks, then allows only reading until it is renewed', async ({
  doctor,
  practice,
}) => {
  await doctor.addPatient();
  await doctor.addNote(EARLIER_NOTE);
  await doctor.tap('Back');
  await doctor.signOut();
  await practice.setSubscription(false);

  await doctor.signIn();
  await doctor.sees('Subscription inactive');
  await expect(doctor.find('link', 'Manage account')).toBeVisible();
  await expect(doctor.find('button', 'New patient')).toBeHidden();

  await doctor.tap('View records');
  await doctor.sees(/^Read-only until/);
  await doctor.tap('New patient');
  await doctor.sees(READ_ONLY);
  await doctor.openPatient();
  await expect(doctor.timeline).toContainText(EARLIER_NOTE.text);
  await doctor.openTab('Assistant');
  await expect(doctor.text(READ_ONLY)).toBeHidden();
  await doctor.fill({ 'Ask about this patient': 'Current medications?' });
  await doctor.tap('Send');
  await doctor.sees(READ_ONLY);
  await expect(doctor.find('article', 'Answer')).toBeHidden();

  await practice.setSubscription(true);
  await doctor.page.reload();
  await doctor.openPatient();
  await expect(await doctor.ask('Current medications?')).toContainText(
    'Ramipril 5 mg',
  );
});
