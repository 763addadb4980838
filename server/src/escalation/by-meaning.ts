import {
  checkText,
  currentPassages,
  redFlagLike,
  type SafetyContext,
  type SafetyFinding,
} from '@clinical-record/clinical/safety';
import { overlaps } from '@clinical-record/clinical/text';
import { LONG_TEXT } from '../indexing/long-text.ts';
import type { Models } from '../models/index.ts';
import { EMERGENCIES } from './data/emergencies.ts';
import { ORDINARY_VISITS } from './data/ordinary-visits.ts';

type Embedder = Pick<Models, 'embedPassages'>;

/** How like an emergency a passage must be, and by how much more than like any ordinary visit. */
const LEAST_LIKENESS = 0.38;
const LEAST_LEAD = 0.15;
/** Bounds the wait on a long document. The rules read all of it. */
const MOST_PASSAGES = 24;

export const DESCRIBED = EMERGENCIES.trim()
  .split('\n')
  .map((row) => row.split(' | '))
  .flatMap(([rule, ...texts]) => texts.map((text) => ({ rule: rule!, text })));

const ORDINARY = ORDINARY_VISITS.trim().split(/\n| \| /);

const dot = (a: Float32Array, b: Float32Array) =>
  a.reduce((sum, value, i) => sum + value * b[i]!, 0);

/** All clinical text lies close together; measured from its centre, the differences stand out. */
function centreOn(vectors: Float32Array[]) {
  const centre = vectors[0]!.map(
    (_, i) =>
      vectors.reduce((sum, vector) => sum + vector[i]!, 0) / vectors.length,
  );
  return (vector: Float32Array) => {
    const offset = vector.map((value, i) => value - centre[i]!);
    const length = Math.sqrt(dot(offset, offset));
    return offset.map((value) => value / length);
  };
}

async function learn(models: Embedder) {
  const vectors = await models.embedPassages([
    ...DESCRIBED.map(({ text }) => text),
    ...ORDINARY,
  ]);
  const centred = centreOn(vectors);
  const examples = vectors.map(centred);
  return (vector: Float32Array): string | undefined => {
    const passage = centred(vector);
    const likeness = examples.map((example) => dot(example, passage));
    const emergency = Math.max(...likeness.slice(0, DESCRIBED.length));
    const ordinary = Math.max(...likeness.slice(DESCRIBED.length));
    return emergency >= LEAST_LIKENESS && emergency - ordinary >= LEAST_LEAD
      ? DESCRIBED[likeness.indexOf(emergency)]!.rule
      : undefined;
  };
}

const learnt = new WeakMap<Embedder, ReturnType<typeof learn>>();

/** The descriptions are embedded once. Call this at start-up to spare the first check the wait. */
export function prepareMeanings(models: Embedder) {
  if (!learnt.has(models)) {
    const learning = learn(models);
    learnt.set(models, learning);
    learning.catch(() => learnt.delete(models));
  }
  return learnt.get(models)!;
}

/** Red flags in words that no rule foresaw. It only ever adds to what the rules find. */
export async function findByMeaning(
  whole: string,
  context: SafetyContext,
  models: Embedder,
): Promise<SafetyFinding[]> {
  const text = whole.slice(0, LONG_TEXT);
  const flagged = checkText(text, context)
    .filter(({ flag }) => flag === 'Red flag')
    .flatMap(({ spans }) => spans);
  const passages = currentPassages(text, context)
    .filter(
      ({ spans }) =>
        !spans.some((span) => flagged.some((other) => overlaps(span, other))),
    )
    .slice(0, MOST_PASSAGES);
  if (passages.length === 0) return [];
  const [emergencyIn, vectors] = await Promise.all([
    prepareMeanings(models),
    models.embedPassages(passages.map((passage) => passage.text)),
  ]);
  return passages.flatMap(({ spans }, i) => {
    const rule = emergencyIn(vectors[i]!);
    return rule ? redFlagLike(rule, spans) : [];
  });
}
