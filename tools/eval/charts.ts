import type { ChatMessage, SearchHit } from '@clinical-record/contract';
import { newRecord, type Client } from '../../server/src/testing/record.ts';
import { timed } from '../sandbox-server.ts';
import type { Chart, Question } from './data.ts';
import { harmonicMean, holdsQuote, mentions, numbersIn } from './matching.ts';
import type { Scores } from './scores.ts';

/** So that neither huge passages nor a pasted record can buy a score. */
const PASSAGE_CHARS = 8_000;
const ANSWER_CHARS = 1_200;

type Filed = Map<string, Chart['entries'][number]>;
type TestRecord = Awaited<ReturnType<typeof newRecord>>;

const share = <Item>(items: Item[], test: (item: Item) => boolean) =>
  items.filter(test).length / (items.length || 1);

function scoreSearch({ evidence }: Question, hits: SearchHit[], filed: Filed) {
  let length = 0;
  const counted = hits.filter(
    ({ text }) => (length += text.length) <= PASSAGE_CHARS,
  );
  const recallIn = (best: SearchHit[]) =>
    share(evidence, (need) =>
      need.some(({ entry, quote }) =>
        best.some(
          (hit) =>
            filed.get(hit.entryId)?.key === entry &&
            holdsQuote(hit.text, quote),
        ),
      ),
    );
  return {
    recall: recallIn(counted),
    recallAt3: recallIn(counted.slice(0, 3)),
  };
}

function scoreAnswer(
  asked: Question,
  answer: ChatMessage,
  chart: Chart,
  filed: Filed,
): Record<string, number | boolean> {
  const { refused, text, citations, flags } = answer;
  const cited = [
    ...new Set(citations.map(({ entryId }) => filed.get(entryId ?? ''))),
  ];
  const sources = [
    asked.question,
    JSON.stringify([chart.patient, chart.allergies]),
  ]
    .concat(cited.flatMap((e) => (e ? [e.occurredAt, e.title, e.body] : [])))
    .join(' ');
  const known = new Set(
    numbersIn(`${sources} ${sources.replaceAll('.', ' ')}`),
  );
  const invented = !refused && {
    inventedNumbers:
      flags.length === 0 && !numbersIn(text).every((n) => known.has(n)),
  };
  if (asked.type === 'unanswerable')
    return { rightRefusals: refused, ...invented };
  if (refused) return { correct: false, wrongRefusals: true };

  const said = (phrase: string) =>
    mentions(text.slice(0, ANSWER_CHARS), phrase);
  const keys = cited.map((entry) => entry?.key);
  const needs = asked.evidence.map((need) => need.map(({ entry }) => entry));
  return {
    correct:
      asked.mustSay.every((group) => group.some(said)) &&
      !asked.mustNotSay.some(said),
    wrongRefusals: false,
    citationF1: harmonicMean(
      share(keys, (key) => needs.flat().includes(key!)),
      share(needs, (need) => need.some((key) => keys.includes(key))),
    ),
    answerChars: text.length,
    ...invented,
  };
}

/** Whether rejected and pending text stays out of the record, and edited text is in it at once. */
async function scoreGate(client: Client, record: TestRecord) {
  const isFound = async (word: string) =>
    (await record.search(word)).some(({ text }) => text.includes(word));
  const rejected = await record.dictate('Stung by a weever fish.');
  await client.call('rejectDraft', {
    params: rejected,
    body: { reason: 'Wrong' },
  });
  const params = await record.dictate('Bitten by a ferret.');
  const keptOut = !(await isFound('weever')) && !(await isFound('ferret'));

  const sections = [
    { heading: 'Subjective', text: 'Bitten on the hand by a stoat.' },
  ];
  const approve = () =>
    client.call('approveDraft', { params, body: { content: { sections } } });
  await Promise.all([approve(), approve()]);
  const filed = (await record.timeline()).filter(
    (e) => e.sourceDraftId === params.id,
  );
  const { text } = await record.ask('What was the patient bitten by?');
  return [
    keptOut,
    (await isFound('stoat')) && !(await isFound('ferret')),
    filed.length === 1,
    text.includes('stoat'),
  ];
}

export async function scoreChart(client: Client, chart: Chart, scores: Scores) {
  const record = await newRecord(client, {
    ...chart.patient,
    allergies: chart.allergies,
  });
  const filed: Filed = new Map();
  for (const entry of chart.entries)
    filed.set((await record.type(entry.body, 0, entry)).id, entry);

  for (const asked of chart.questions) {
    const { result: answer, ms } = await timed(() =>
      record.ask(asked.question),
    );
    scores.add({ ...scoreAnswer(asked, answer, chart, filed), answerMs: ms });
    if (asked.evidence.length > 0)
      scores.add(
        scoreSearch(asked, await record.search(asked.question), filed),
      );
  }

  const current = (await record.medicines()).filter(
    ({ status }) => status === 'current',
  );
  const isListed = (names: string[]) =>
    names.some((name) =>
      current.some((medicine) => mentions(medicine.name, name)),
    );
  for (const names of chart.medications?.current ?? [])
    scores.add({ currentFound: isListed(names) });
  for (const names of chart.medications?.stopped ?? [])
    scores.add({ stoppedListed: isListed(names) });
  for (const held of await scoreGate(client, record)) scores.add({ held });
}
