import {
  doesNotSee,
  fill,
  launchSignedIn,
  openPatient,
  sees,
  tap,
  wait,
} from '../../../test/app';
import { addEscalation } from '../../../test/fake-api/escalations';
import {
  addDraft,
  addEntry,
  addPatient,
  allergyConflict,
  cite,
} from '../../../test/fake-api/samples';
import { colleague, me } from '../../../test/fake-api/server';

async function openInbox() {
  await launchSignedIn();
  await tap(/^Escalations/);
}

async function openOne(changes) {
  const escalation = addEscalation(addPatient(), changes);
  await openInbox();
  await tap(/Please check/);
  return escalation;
}

test('the inbox keeps mine apart from those I raised, and shows what is overdue and seen', async () => {
  const patient = addPatient();
  addEscalation(patient, { urgency: 'now', overdue: true });
  addEscalation(patient, {
    note: 'Second opinion?',
    raisedBy: me,
    assignedTo: colleague,
  });
  await openInbox();
  await sees('Overdue');
  await sees('Not seen');
  doesNotSee('Second opinion?');

  await tap(/Please check/);
  await tap('Back');
  await sees('Seen');
  await tap('Raised by me', 'radio');
  await sees('Second opinion?');
  doesNotSee('Overdue');
});

test('a new escalation arrives while the inbox is open', async () => {
  await openInbox();
  await sees(/Nothing is waiting for you/);
  addEscalation(addPatient());
  await wait(15_000);
  await sees('Please check the antibiotic.');
});

test("a patient's view holds everyone's escalations about them, and no other patient's", async () => {
  const patient = addPatient();
  addEscalation(patient, { assignedTo: colleague });
  addEscalation(addPatient({ fullName: 'Ada Brook' }), { note: 'About Ada.' });
  await openPatient(patient);
  await tap(/^Escalations/);
  await sees('Please check the antibiotic.');
  doesNotSee('About Ada.');
});

test('the assignee sees the finding and its source, and approves the draft', async () => {
  const patient = addPatient();
  const source = cite(
    addEntry(patient.id, { body: 'Rash after penicillin.' }),
    'Rash after penicillin',
  );
  const draft = addDraft(patient.id, 'escalated', { createdBy: colleague });
  draft.escalationId = addEscalation(patient, {
    draftId: draft.id,
    findings: [{ ...allergyConflict, citations: [source] }],
  }).id;
  await openInbox();
  await tap(/Please check/);
  await sees(allergyConflict.reason);
  await sees('Rash after penicillin');
  await tap('Open draft');
  await tap('Approve');
  await sees('Timeline');
  expect(draft).toMatchObject({ state: 'approved', decidedBy: me });
});

test('reassigning needs a colleague, and goes into the history', async () => {
  const escalation = await openOne();
  await tap('Reassign');
  await tap('Reassign escalation');
  await sees('Choose who should decide.');
  await tap(colleague.displayName, 'radio');
  await tap('Reassign escalation');
  await sees('Dr Imogen Vale passed it to Dr Tomas Reyes');
  expect(escalation.assignedTo.id).toBe(colleague.id);
});

test('resolving needs a comment, and moves it to the resolved list', async () => {
  await openOne();
  await tap('Resolve');
  await tap('Resolve escalation');
  await sees('Say what was decided.');
  await fill('Comment', 'Changed to doxycycline.');
  await tap('Resolve escalation');
  await sees('Dr Imogen Vale resolved it');
  await tap('Back');
  await sees(/Nothing is waiting for you/);
  await tap('Resolved', 'radio');
  await sees('Changed to doxycycline.');
});

test('whoever resolves second is told who was first', async () => {
  const escalation = await openOne();
  await tap('Resolve');
  await fill('Comment', 'Done.');
  escalation.state = 'resolved';
  await tap('Resolve escalation');
  await sees('Dr Tomas Reyes has already resolved this escalation.');
});
