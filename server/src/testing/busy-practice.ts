import type { TestServer } from './test-server.ts';
import { until } from './until.ts';

/** Words that occur nowhere but in this practice's data. */
export const PRIVATE_WORDS = [
  'Quillfeather',
  'beekeeping',
  'hedgehog',
  'Wrenfield',
  'lighthouse',
];

const letter = Buffer.from(`%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R
  /Resources <</Font <</F <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>>>>>>> endobj
4 0 obj <<>> stream
BT /F 11 Tf 40 800 Td (Seen in clinic after a fall on the lighthouse stairs. Continue metformin 500 mg twice daily.) Tj ET
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`);

/** The header of a one-second WAV file at 16 kHz, then its silent samples. */
const silence = Buffer.concat([
  Buffer.from(
    'UklGRiR9AABXQVZFZm10IBAAAAABAAEAgD4AAAB9AAACABAAZGF0YQB9AAA=',
    'base64',
  ),
  Buffer.alloc(32_000),
]);

export const sampleFiles = {
  uploadDocument: { name: 'Quillfeather.pdf', bytes: letter },
  uploadRecording: { name: 'visit.wav', bytes: silence },
};

/** A practice with one of everything, all made through the API. */
export async function busyPractice(server: TestServer) {
  const admin = await server.practice();
  const colleague = await admin.colleague('Dr Wrenfield');
  const { id: patientId } = await admin.call('createPatient', {
    body: {
      fullName: 'Odile Quillfeather',
      dob: '1961-03-09',
      sex: 'female',
      allergies: [{ substance: 'Penicillin', severity: 'severe' }],
    },
  });
  const entry = await colleague.call('addEntry', {
    params: { id: patientId },
    body: {
      kind: 'note',
      title: 'Review',
      body: 'Has taken up beekeeping. Started ramipril 5 mg daily for hypertension.',
      occurredAt: '2024-05-01',
    },
  });
  const answer = await colleague.call('ask', {
    body: { patientId, text: 'Current medications?' },
  });
  const form = { patientId };
  const document = await admin.call('uploadDocument', {
    form,
    file: sampleFiles.uploadDocument,
  });
  const recording = await colleague.call('uploadRecording', {
    form,
    file: sampleFiles.uploadRecording,
  });
  const draft = await colleague.call('createDraft', {
    body: {
      tool: 'scribe',
      patientId,
      input: {
        text: 'Bitten on the thumb by a hedgehog. Plan: review in a week.',
      },
    },
  });
  const states = async () => [
    (await admin.call('getDraft', { params: draft })).state,
    (await admin.call('getDocument', { params: document })).state,
    (await colleague.call('getRecording', { params: recording })).state,
  ];
  await until(states, (all) => all.join() === 'ready,indexed,done');
  const { escalationId } = await admin.call('escalateDraft', {
    params: draft,
    body: { assignedTo: colleague.userId, note: 'Is a hedgehog bite a risk?' },
  });

  return {
    admin,
    colleague,
    /** By the first part of the paths that take them. */
    ids: {
      patients: patientId,
      entries: entry.id,
      chat: answer.id,
      documents: document.id,
      recordings: recording.id,
      drafts: draft.id,
      escalations: escalationId!,
      team: colleague.userId,
      operator: admin.practiceId,
    },
  };
}
