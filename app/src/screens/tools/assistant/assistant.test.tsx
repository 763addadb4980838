import { fireEvent, screen } from '@testing-library/react-native';
import {
  doesNotSee,
  fill,
  openPatient,
  sees,
  tap,
  wait,
} from '../../../../test/app';
import { addEntry, addPatient, cite } from '../../../../test/fake-api/samples';
import { callsTo, server } from '../../../../test/fake-api/server';

async function ask(question) {
  await fill('Ask about this patient', question);
  await tap('Send');
}

function patientOnMetformin() {
  const patient = addPatient();
  const text = 'Metformin 500 mg twice daily.';
  server.nextAnswer = {
    text,
    citations: [
      cite(addEntry(patient.id), 'Started metformin 500 mg twice daily.'),
    ],
    statements: [{ text, section: 0, citations: [0], doubts: [] }],
    labels: [
      {
        setId: 'a',
        product: 'Metformin',
        route: 'Oral',
        uses: 'Type 2 diabetes.',
        summary: true,
      },
    ],
  };
  return patient;
}

test('the usual questions stay on offer once a conversation has begun', async () => {
  await openPatient(patientOnMetformin(), 'Assistant');
  await ask('Which dose?');
  await sees('Save as note');
  doesNotSee('Latest results?');
  const input = screen.getByLabelText('Ask about this patient');
  fireEvent(input, 'focus');
  await tap('Latest results?');
  expect(input).toHaveDisplayValue('Latest results?');
});

test('a refusal has its own card, cannot be saved, and can be escalated', async () => {
  server.nextDraft = { state: 'refused' };
  await openPatient(addPatient(), 'Assistant');
  await tap('Current medications?');
  await tap('Send');
  await sees('Not supported by record');
  doesNotSee('Save as note');

  await tap('Escalate');
  await tap(/Dr Tomas Reyes/, 'radio');
  await fill('Note', 'Do you know?');
  await tap('Send escalation');
  await wait(4_000);
  await sees('Escalated to Dr Tomas Reyes');
  expect(server.entries).toEqual([]);
});

test('an answer shows its sources and drug label, and saves as a draft', async () => {
  await openPatient(patientOnMetformin(), 'Assistant');
  await ask('What dose of metformin?');
  await sees('Diabetes review · 2 Jun 2019');
  await tap(/Drug label: Metformin/);
  await sees('Type 2 diabetes.');

  await tap('Save as note');
  await sees('Draft review');
  expect(callsTo('createDraft')).toMatchObject([
    { body: { input: { messageId: server.messages[0].id } } },
  ]);
});

test('a question that fails comes back to the input', async () => {
  server.failing.ask = 'timeout';
  await openPatient(patientOnMetformin(), 'Assistant');
  await ask('Latest HbA1c?');
  await sees(/took too long/);
  expect(screen.getByLabelText('Ask about this patient')).toHaveDisplayValue(
    'Latest HbA1c?',
  );
});

test("one patient's conversation never shows under another's name", async () => {
  addPatient({ fullName: 'Ada Brook' });
  await openPatient(patientOnMetformin(), 'Assistant');
  await ask('What dose of metformin?');
  await sees(/Metformin 500 mg/);
  await tap('Back');
  await tap(/Ada Brook/);
  await tap('Assistant', 'tab');
  await sees('Ask the record');
  expect(
    screen.queryAllByText(/metformin/i, { includeHiddenElements: true }),
  ).toEqual([]);
});
