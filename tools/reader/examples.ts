import type { Models } from '../../server/src/models/index.ts';
import { buildChart } from '../../server/src/record/build-chart.ts';
import type { Chart } from '../../server/src/record/chart.ts';
import type { Inquiry } from '../../server/src/retrieval/evidence.ts';
import { gather } from '../../server/src/retrieval/gather.ts';
import type { SearchModels } from '../../server/src/retrieval/rank-sentences.ts';
import { featuresOf } from '../../server/src/retrieval/reader/index.ts';
import type { RecordSentence } from '../../server/src/retrieval/sentences.ts';
import { entryOf } from '../../server/src/testing/chart.ts';
import type { Chart as LabelledChart, Question } from '../eval/data.ts';
import { holdsQuote, mentions } from '../eval/matching.ts';
import type { Example } from './fit.ts';

const SHORTEST_PART_OF_A_QUOTE = 15;
const DISTRACTORS = 2;
const LONG_RECORD = 20;
const ASKED_OF_SHORT_RECORD = 4;

/** It is a quote that the label gives, or a part of one, or it gives the answer in the same passage. */
const meets = (
  { text, passage }: RecordSentence,
  quotes: Question['evidence'][number],
  answers: string[],
) =>
  quotes.some(
    ({ entry, quote }) =>
      entry === passage.entry.id &&
      (holdsQuote(text, quote) ||
        (text.length >= SHORTEST_PART_OF_A_QUOTE && holdsQuote(quote, text)) ||
        (holdsQuote(passage.text, quote) &&
          answers.some((answer) => mentions(text, answer)))),
  );

function labelled(
  chart: Chart,
  { evidence, mustSay }: Question,
  inquiries: Inquiry[],
) {
  return inquiries.flatMap((inquiry, clause): Example[] => {
    // With as many needs as clauses, they are taken to come in the same order.
    const ofClause = <T>(groups: T[][]) =>
      groups.length === inquiries.length ? groups[clause]! : groups.flat();
    const sentences = featuresOf(chart, inquiry);
    const isEvidence = sentences.map((_, at) =>
      meets(inquiry.hits[at]!.sentence, ofClause(evidence), ofClause(mustSay)),
    );
    const isFair = evidence.length === 0 || isEvidence.includes(true);
    if (!isFair || !sentences[0]) return [];
    const rows = sentences.map(
      (each) => new Float32Array(Object.values(each).map(Number)),
    );
    return [{ features: Object.keys(sentences[0]), rows, isEvidence }];
  });
}

/** Only the entries that hold the evidence, and the few that look most like it. */
function shortened(chart: Chart, { evidence }: Question, [first]: Inquiry[]) {
  const kept = [
    ...evidence.map(([quote]) => quote!.entry),
    ...first!.hits
      .slice(0, DISTRACTORS)
      .map(({ sentence }) => sentence.passage.entry.id),
  ];
  const entries = chart.entries.filter(({ id }) => kept.includes(id));
  return buildChart({ ...chart, entries });
}

async function inMemory(
  { patient, entries }: LabelledChart,
  models: Pick<Models, 'embedPassages'>,
) {
  const indexed = entries
    .toSorted((a, b) => a.occurredAt.localeCompare(b.occurredAt))
    .map(({ key, occurredAt, ...text }) =>
      entryOf({ ...text, id: key, date: occurredAt }, models),
    );
  return buildChart({
    patient: { ...patient, id: patient.fullName },
    version: 1,
    today: '2027-01-01',
    allergies: [],
    entries: await Promise.all(indexed),
  });
}

/** What a chart's questions teach. Every record starts short, so some are asked of a short one too. */
export async function examplesFrom(
  data: LabelledChart,
  models: SearchModels & Pick<Models, 'embedPassages'>,
) {
  const whole = await inMemory(data, models);
  const examples = data.questions.map(async (asked, at) => {
    const ask = async (chart: Chart) =>
      (await gather(chart, { topics: [asked.question] }, models)).inquiries;
    const inquiries = await ask(whole);
    const ofWhole = labelled(whole, asked, inquiries);
    if (whole.entries.length < LONG_RECORD || at % ASKED_OF_SHORT_RECORD > 0)
      return ofWhole;
    const short = shortened(whole, asked, inquiries);
    return [...ofWhole, ...labelled(short, asked, await ask(short))];
  });
  return (await Promise.all(examples)).flat();
}
