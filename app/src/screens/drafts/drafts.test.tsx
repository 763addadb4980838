import { screen } from '@testing-library/react-native';
import {
  doesNotSee,
  fill,
  launch,
  openPatient,
  sees,
  setAirplaneMode,
  tap,
  wait,
} from '../../../test/app';
import {
  addDraft,
  addEntry,
  addPatient,
  allergyConflict,
  cite,
} from '../../../test/fake-api/samples';
import { callsTo, colleague, server } from '../../../test/fake-api/server';

async function openPendingDraft() {
  await tap(/Pending drafts/);
  await tap(/Consultation note/);
}

async function review(state, changes = {}, patient = addPatient()) {
  const draft = addDraft(patient.id, state, changes);
  await openPatient(patient);
  await openPendingDraft();
  return draft;
}

async function editPlan(text) {
  await tap('Edit Plan');
  await fill('Plan', text);
}

function colleagueRewrites(draft, index, text) {
  const sections = draft.content.sections.map((section, at) =>
    at === index ? { ...section, text } : section,
  );
  Object.assign(draft, {
    content: { sections },
    version: draft.version + 1,
    editedBy: colleague,
  });
}

const hasButton = (name) => screen.queryByRole('button', { name }) !== null;

test('approving files exactly the edited text, even before the autosave', async () => {
  await review('ready');
  await editPlan('Review in two days.');
  await tap('Approve');
  await sees(/Review in two days/);
  await sees('Timeline');
  expect(server.entries).toMatchObject([
    { body: expect.stringContaining('Plan\nReview in two days.') },
  ]);
});

test('rejecting needs a reason and leaves the record alone', async () => {
  const draft = await review('ready');
  await tap('Reject');
  await tap('Reject draft');
  await sees('Give a reason.');
  await fill('Reason', 'inaccurate');
  await tap('Reject draft');
  await sees('Rejected by Dr Imogen Vale');
  expect(draft).toMatchObject({
    state: 'rejected',
    rejectReason: 'inaccurate',
  });
  expect(server.entries).toEqual([]);
  expect(hasButton('Approve')).toBe(false);
});

test('a flag raised by the last edit is shown before approval goes through', async () => {
  await review('ready');
  await editPlan('Start amoxicillin.');
  await tap('Approve');
  await sees('Allergy conflict');
  await sees(/Something new matters/);
  expect(hasButton('Escalate (recommended)')).toBe(true);
  expect(server.entries).toEqual([]);

  await tap('Approve');
  await sees('Timeline');
  expect(server.entries).toHaveLength(1);
});

test('escalating sends the colleague, urgency and note, after saving edits', async () => {
  const draft = await review('ready', { findings: [allergyConflict] });
  await editPlan('Amoxicillin or not?');
  await tap(/^Escalate/);
  await sees(/If it cannot wait, phone them/);
  await fill('Note', 'Is this safe?');
  await tap('Send escalation');
  await sees('Choose who should decide.');

  await tap(/Dr Tomas Reyes/, 'radio');
  await tap('Send escalation');
  await sees('Dr Imogen Vale escalated this to Dr Tomas Reyes');
  expect(server.escalations).toMatchObject([
    { urgency: 'now', note: 'Is this safe?' },
  ]);
  expect(draft.content.sections[3].text).toBe('Amoxicillin or not?');
});

test('an urgent flag can be escalated without typing', async () => {
  await review('ready', { findings: [allergyConflict] });
  await tap(/^Escalate/);
  await tap(/Dr Tomas Reyes/, 'radio');
  await tap('Send escalation');
  await sees('Please review: Allergy conflict.');
  expect(server.escalations).toHaveLength(1);
});

test('an empty escalation names all that it lacks', async () => {
  await review('ready');
  await tap('Escalate');
  await tap('Send escalation');
  await sees('Choose who should decide.');
  await sees('Say what you need from them.');
});

test('edits made offline survive a closed app, and are saved later', async () => {
  const draft = await review('ready');
  await sees('Fluids and rest.');
  await setAirplaneMode(true);
  await editPlan('Throat swab.');
  await tap('Approve');
  await sees(/This needs a connection/);

  await launch();
  await tap(/Edits to 1 draft are not sent/);
  await sees('Throat swab.');
  await setAirplaneMode(false);
  await wait(2_000);
  expect(draft.content.sections[3].text).toBe('Throat swab.');
});

test("a colleague's change is shown before approval", async () => {
  const draft = await review('ready');
  await sees('Fluids and rest.');
  colleagueRewrites(draft, 3, 'Refer to ENT.');
  await tap('Approve');
  await sees('Dr Tomas Reyes changed this draft');
  await tap('Approve');
  expect(server.entries).toEqual([]);

  await tap('I have read it');
  await tap('Approve');
  await sees('Timeline');
  expect(server.entries[0].body).toContain('Refer to ENT.');
});

test('when both edited, keeping mine keeps their other sections', async () => {
  const draft = await review('ready');
  await sees('Fluids and rest.');
  colleagueRewrites(draft, 2, 'Tonsillitis.');
  await editPlan('Throat swab.');
  await tap('Keep mine');
  await wait(2_000);
  expect(draft.content.sections.slice(2).map(({ text }) => text)).toEqual([
    'Tonsillitis.',
    'Throat swab.',
  ]);
});

test('the second of two people deciding is told who was first', async () => {
  const draft = await review('ready');
  await sees('Fluids and rest.');
  Object.assign(draft, {
    state: 'approved',
    decidedBy: colleague,
    entryId: addEntry(draft.patientId).id,
  });
  await tap('Approve');
  await sees('Approved by Dr Tomas Reyes');
});

test('edits that came after a colleague’s decision are shown, not dropped', async () => {
  const draft = await review('ready');
  await sees('Fluids and rest.');
  await setAirplaneMode(true);
  await editPlan('Throat swab.');
  Object.assign(draft, { state: 'rejected', decidedBy: colleague });
  await setAirplaneMode(false);
  await sees('Your edits were not included');
  await sees('Throat swab.');
  await tap('Discard');
  doesNotSee('Throat swab.');
});

test('a slow approval does not pull its patient over the next screen', async () => {
  await review('ready');
  await sees('Fluids and rest.');
  server.delayMs = 5_000;
  await tap('Approve');
  for (let steps = 0; steps < 3; steps++) await tap('Back');
  await wait(6_000);
  await sees('Approved and added to the record');
  doesNotSee('Timeline');
});

test('closing a sheet asks before its text is lost', async () => {
  await review('ready');
  await tap('Reject');
  await fill('Reason', 'Wrong side');
  await tap('Close');
  await tap('Keep editing');
  await tap('Reject draft');
  await sees(/Wrong side/);
});

test('a refused draft offers only Escalate and Dismiss', async () => {
  await review('refused');
  await sees('Not supported by record');
  expect(['Approve', 'Reject', 'Escalate'].map(hasButton)).toEqual([
    false,
    false,
    true,
  ]);
  await tap('Dismiss');
  await sees(/No drafts are waiting/);
});

test('a failed draft can be retried, and is polled until it is ready', async () => {
  await review('failed');
  await sees('Drafting took longer than 60 seconds.');
  await tap('Retry');
  await sees('Drafting…');
  await wait(4_000);
  await sees('Viral pharyngitis.');
});

test('a doubted statement says why, and a source opens at its words', async () => {
  const patient = addPatient();
  const citation = cite(
    addEntry(patient.id),
    'Started metformin 500 mg twice daily.',
  );
  const text = 'Takes metformin 1 g.';
  await review(
    'ready',
    {
      content: { sections: [{ heading: 'History', text }] },
      citations: [citation],
      statements: [
        {
          text,
          section: 0,
          citations: [0],
          doubts: ['The source gives another dose.'],
        },
      ],
    },
    patient,
  );
  await sees(/The source gives another dose/);
  await tap(/What was read/);
  await sees(/from 2 Jun 2019 to 1 May 2026/);
  await tap('Close');

  await tap('Source 1', 'link');
  await sees('Provenance');
  expect(screen.getByText(citation.excerpt)).toHaveStyle({
    textDecorationLine: 'underline',
  });
});

test('words that may be misheard are marked in the note until they are corrected', async () => {
  await review('ready', {
    transcript: {
      text: 'Fluids and rest. Tons',
      doubtful: [
        { start: 11, end: 15, reason: 'Heard faintly.' },
        { start: 17, end: 21 },
      ],
    },
  });
  await sees('1 highlighted passage may have been misheard');
  expect(screen.getByText('rest')).toHaveStyle({
    textDecorationLine: 'underline',
  });
  await editPlan('Fluids.');
  await wait(2_000);
  await sees('Not in the record until approved');
  await tap(/Transcript/);
  await sees('“rest”: Heard faintly.');
});

test('tapping a blank opens it selected, so that typing replaces it', async () => {
  const text = 'Off until [to complete: date].';
  await review('ready', {
    content: { sections: [{ heading: 'Period', text }] },
  });
  await tap('[to complete: date]', 'link');
  expect(screen.getByLabelText('Period').props.selection).toEqual({
    start: 10,
    end: 29,
  });
});

test('Next blank steps through the blanks, and comes back to one that was skipped', async () => {
  await review('ready', {
    content: {
      sections: [
        { heading: 'Period', text: '[to complete: from] [to complete: to]' },
        { heading: 'Signed', text: '[to complete: name]' },
      ],
    },
  });
  const selected = (heading) => {
    const { value, selection } = screen.getByLabelText(heading).props;
    return value.slice(selection.start, selection.end);
  };
  await sees('3 blanks are left to complete');
  await tap('Next blank');
  expect(selected('Period')).toBe('[to complete: from]');
  await tap('Next blank');
  expect(selected('Period')).toBe('[to complete: to]');
  await tap('Next blank');
  await fill('Signed', 'Dr Vale');
  await tap('Next blank');
  expect(selected('Period')).toBe('[to complete: from]');
  await fill('Period', '1 to 8 May');
  expect(hasButton('Next blank')).toBe(false);
});

test('checklist ticks are saved with the draft', async () => {
  await review('ready', {
    tool: 'checklist',
    content: {
      sections: [{ heading: 'Renal', text: 'Stable.', ticked: false }],
    },
  });
  await tap('Renal', 'checkbox');
  await wait(2_000);
  expect(callsTo('editDraft')).toMatchObject([
    { body: { content: { sections: [{ ticked: true }] } } },
  ]);
  doesNotSee(/Saving/);
});
