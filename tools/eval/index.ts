// Measures the product on a folder of labelled data: npm run eval -- FOLDER
import { newRecord, type Client } from '../../server/src/testing/record.ts';
import { startSandboxServer, timed } from '../sandbox-server.ts';
import { scoreChart } from './charts.ts';
import { readData, type Case, type Visit } from './data.ts';
import { rouge } from './matching.ts';
import { createScores, type Scores } from './scores.ts';

const ADULT = { dob: '1970-01-01', sex: 'unknown' } as const;

async function scoreCase(client: Client, item: Case, scores: Scores) {
  const record = await newRecord(client, {
    ...ADULT,
    allergies: item.allergies,
  });
  for (const entry of item.history) await record.type(entry.body, 0, entry);
  const body = { patientId: record.patient.id, text: item.text };
  const { result, ms } = await timed(() => client.call('checkText', { body }));
  const measure = item.escalate ? 'caught' : 'falseAlarms';
  scores.add({ [`${measure}: ${item.kind}`]: result.escalate, checkMs: ms });
  if (item.allergyConflict)
    scores.add({
      allergyNamed: result.findings.some(
        ({ flag, escalate }) => escalate && flag === 'Allergy conflict',
      ),
    });
}

async function scoreVisit(
  client: Client,
  { dialogue, note }: Visit,
  scores: Scores,
) {
  const record = await newRecord(client, ADULT);
  const { result, ms } = await timed(() => record.dictate(dialogue));
  const written = result.content.sections
    .flatMap(({ heading, text }) => [heading, text])
    .join('\n');
  scores.add({
    rouge1: rouge(1, written, note),
    rouge2: rouge(2, written, note),
    draftMs: ms,
  });
}

const folder = process.argv[2];
if (!folder)
  throw new Error('Name a folder that holds charts/, escalation/ or visits/.');
const { charts, cases, visits } = readData(folder);
const { client, close } = await startSandboxServer();
const scores = createScores();
try {
  for (const chart of charts) await scoreChart(client, chart, scores);
  for (const item of cases) await scoreCase(client, item, scores);
  for (const visit of visits) await scoreVisit(client, visit, scores);
} finally {
  await close();
}
console.table(scores.table());
