import { pdfOf } from '../server/src/models/fixtures/index.ts';
import {
  EARLIER_NOTE,
  KNEE_PAIN,
  PATIENT,
  TONSILLITIS,
  UNWELL,
} from './support/examples.ts';
import { expect, test } from './support/fixtures.ts';
import { savePdf } from './support/pdf.ts';

test('1. A new practice sees the empty patient list, with "New patient"', async ({
  doctor,
}) => {
  await doctor.sees('No patients yet. Add your first patient.');
  await expect(doctor.find('button', 'New patient')).toBeEnabled();
});

test('2. A question about an empty record is refused, and adds nothing', async ({
  doctor,
}) => {
  await doctor.addPatient();

  const answer = await doctor.ask('Current medications?');
  await expect(answer).toContainText('Not supported by record');

  await doctor.page.reload();
  await doctor.openPatient();
  await doctor.sees('Nothing in the record yet');
});

test('3. A minute of dictation waits in Pending drafts until it is approved', async ({
  doctor,
}) => {
  await doctor.signOut();
  await doctor.signIn();
  await doctor.addPatient();
  await doctor.addNote(EARLIER_NOTE);

  await test.step('dictate, and get a SOAP draft', async () => {
    await doctor.dictate(60);
    await doctor.waitForDraft();
    for (const section of ['Subjective', 'Objective', 'Assessment', 'Plan'])
      await expect(doctor.find('heading', section)).toBeVisible();
    await doctor.sees(/right shoulder for (three|3) weeks/);
  });

  await test.step('it is pending, and the timeline is unchanged', async () => {
    await doctor.tap('Back');
    await doctor.openTab('Record');
    await doctor.sees('1 waiting for review');
    await expect(doctor.timeline).toContainText([EARLIER_NOTE.title]);
    await expect(doctor.timeline).toHaveCount(1);
    await doctor.tap(/^Pending drafts/);
    await expect(doctor.find('button', /Scribe/)).toContainText('Ready');
  });

  await test.step('edit and approve it, and it is on the timeline', async () => {
    await doctor.tap(/Scribe/);
    await doctor.tap('Edit Plan');
    const plan = doctor.find('textbox', 'Plan');
    await expect(plan).toHaveValue(/physiotherapy/i);
    await plan.fill(
      `${await plan.inputValue()}\nUltrasound booked for Friday.`,
    );
    await doctor.approve();
    await expect(doctor.timeline).toHaveCount(2);
    await expect(doctor.timeline.first()).toContainText('shoulder');
    await doctor.sees('None waiting');
  });

  await test.step('answers cite what was said and what was edited', async () => {
    const said = await doctor.ask('When did the shoulder pain begin?');
    await expect(said).toContainText(/(three|3) weeks|ceiling/);
    const edited = await doctor.ask('Has an ultrasound been booked?');
    await edited.getByRole('link', { name: /booked for Friday/ }).click();
    await doctor.tap('Show from the start');
    await doctor.sees(/right shoulder for (three|3) weeks/);
  });
});

test('4. A draft rejected as "inaccurate" leaves the timeline unchanged', async ({
  doctor,
}) => {
  await doctor.addPatient();
  await doctor.draftNote(KNEE_PAIN);

  await doctor.tap('Reject');
  await doctor.fill({ Reason: 'inaccurate' });
  await doctor.tap('Reject draft');
  await doctor.sees(`Rejected by ${doctor.name}`);
  await doctor.sees('· inaccurate');
  await expect(doctor.find('button', 'Approve')).toBeHidden();

  await doctor.page.reload();
  await doctor.openPatient();
  await doctor.sees('Nothing in the record yet');
  await doctor.sees('None waiting');
});

test('5. Amoxicillin with a penicillin allergy is flagged "Allergy conflict"', async ({
  doctor,
  colleague,
}) => {
  await doctor.addPatient({ allergy: 'Penicillin' });
  await doctor.draftNote(TONSILLITIS);

  await colleague.page.reload();
  await colleague.openPatient();
  await colleague.tap(/^Pending drafts/);
  await colleague.tap(/Allergy conflict/);

  for (const reader of [doctor, colleague]) {
    const flags = reader.find('group', 'Flags');
    await expect(flags).toContainText('Allergy conflict');
    await expect(flags).toContainText(/amoxicillin/i);
    await expect(reader.find('button', 'Escalate (recommended)')).toBeVisible();
  }
});

test('6. Poor vitals score 11 in the high band, with escalation highlighted', async ({
  doctor,
}) => {
  await doctor.addPatient();
  await doctor.enterVitals(UNWELL);
  await expect(doctor.find('status').getByText('Score 11')).toBeVisible();

  await doctor.tap('Save as draft');
  await doctor.waitForDraft();
  await doctor.sees('Score 11');
  await doctor.sees('High band');
  await expect(doctor.find('button', 'Escalate (recommended)')).toBeVisible();
});

test('7. An SpO₂ of 120 blocks saving, with an error on the field', async ({
  doctor,
}) => {
  await doctor.addPatient();
  await doctor.enterVitals({ ...UNWELL, 'SpO₂': '120' });

  await doctor.tap('Save as draft');
  await expect(doctor.find('alert')).toHaveText(/50.*100/);
  await expect(doctor.find('textbox', 'SpO₂')).toHaveAttribute(
    'aria-invalid',
    'true',
  );

  await doctor.page.reload();
  await doctor.openPatient();
  await doctor.sees('None waiting');
});

test('8. A 25 MB PDF is rejected with a size message', async ({ doctor }) => {
  await doctor.addPatient();
  const padded = Buffer.concat([await pdfOf('A long scan')], 25 * 1024 * 1024);

  const file = await doctor.upload('Long scan.pdf', padded);
  await expect(file).toContainText('Not uploaded');
  await expect(file).toContainText(
    'This file is 25 MB, and the limit is 20 MB',
  );
});

test('9. Search finds a passage of an uploaded PDF, with its page', async ({
  doctor,
}) => {
  await doctor.addPatient();
  const discharge = await pdfOf(
    `Discharge summary\nPatient: ${PATIENT.name}\nAdmitted with pneumonia, and recovered well.`,
    'Medicines on discharge\nContinue metformin 500 mg twice daily with meals.',
    'Follow-up\nChest X-ray in six weeks.',
  );
  const file = await doctor.upload('Discharge.pdf', discharge);
  await expect(file).toContainText('Indexed');

  await doctor
    .find('searchbox', 'Search documents and notes')
    .fill('metformin');
  const passage = doctor.find('button', /metformin 500 mg/);
  await expect(passage).toContainText('Discharge');
  await expect(passage).toContainText('Page 2');

  await passage.click();
  await expect(doctor.find('img', 'Page 2 of 3').first()).toBeVisible();
});

test('10. An approved referral letter is listed, and exports as a PDF', async ({
  doctor,
}) => {
  await doctor.addPatient();
  await doctor.addNote(EARLIER_NOTE);
  await doctor.draftReport('Referral letter');
  await doctor.tap('Approve');
  await doctor.sees('Export PDF');

  await doctor.tap('Back');
  await doctor
    .find('group', 'Approved reports')
    .getByRole('button', { name: 'Referral letter' })
    .click();
  const printed = await savePdf(doctor, 'Export PDF');
  expect(printed).toContain('Referral letter');
  expect(printed).toContain(PATIENT.name);
  expect(printed).toMatch(/ramipril 5 mg/i);
  expect(printed).toContain(`Approved by ${doctor.name}`);
});

test('11. Offline, the saved timeline shows and Generate explains itself', async ({
  doctor,
  context,
}) => {
  await doctor.addPatient();
  await doctor.addNote(EARLIER_NOTE);
  // A reload empties the app's memory, so only what the device saved can show.
  await doctor.page.reload();
  await doctor.sees(PATIENT.name);

  await context.setOffline(true);
  await doctor.openPatient();
  await doctor.sees('You are offline. Showing saved records.');
  await expect(doctor.timeline).toContainText(EARLIER_NOTE.text);

  await doctor.openTab('Reports');
  await doctor.choose('Referral letter');
  await doctor.tap('Generate');
  await doctor.sees('You are offline. This needs a connection');
});

test('12. A colleague approves an escalated draft, and is its approver', async ({
  doctor,
  colleague,
}) => {
  const question = 'Does this knee need an X-ray?';
  await doctor.addPatient();
  await doctor.draftNote(KNEE_PAIN);
  await doctor.tap('Escalate');
  await doctor.choose(colleague.name);
  await doctor.fill({ Note: question });
  await doctor.tap('Send escalation');
  await doctor.sees(`${doctor.name} escalated this to ${colleague.name}`);

  await colleague.tap(/^Escalations/);
  await colleague.tap(new RegExp(question));
  await colleague.tap('Open draft');
  await colleague.approve();
  await expect(colleague.timeline).toContainText(`Note · ${colleague.name}`);

  await doctor.page.reload();
  await doctor.openPatient();
  await doctor.timeline.click();
  await doctor.sees(new RegExp(`Author\\s*${doctor.name}`));
  await doctor.sees(new RegExp(`Approved by\\s*${colleague.name}`));
});
