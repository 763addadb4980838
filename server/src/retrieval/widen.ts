import {
  conceptOf,
  descendantsOf,
  isA,
  isOrdinaryWord,
} from '@clinical-record/clinical/vocabulary';
import {
  conceptIdOf,
  conceptKey,
  drugIdOf,
  treatsKey,
} from '../indexing/terms.ts';
import type { Chart } from '../record/chart.ts';
import type { Inquiry } from './evidence.ts';
import { nearestClassKeys, treatableAs } from './question/need-keys.ts';
import { isKind, SAME_STEM, SYNONYM, type Need } from './question/need.ts';
import type { Query } from './question/parse-question.ts';
import { anyOf } from './question/wording.ts';
import { spellOut } from './spell-out.ts';
import { holdsTerm, isRare, termsHeld } from './term-index.ts';

const PREVENTION = anyOf('prevent\\w* | prophyla\\w+ | protect\\w* | cover');
const MAY_BE_GIVEN = anyOf(
  "^(?:can|could|should|may) | safe(?:ly)? to | ok(?:ay)? (?:to|for) | avoid | contraindicated | candidate for | why\\b.*(?: no| not|n't)",
);
const EPISODIC = ['condition', 'procedure', 'anatomy', 'device', 'organism'];
const SHORTEST_CLIPPING = 4;

const admit = ({ keys }: Need, key: string, strength: number) =>
  keys.set(key, Math.max(strength, keys.get(key) ?? 0));

/**
 * Asked what is given for a condition, a drug for it is as good as its name. Most drugs have several uses, so the
 * record must name the condition somewhere, unless the drug is meant to prevent it.
 */
function admitTreatments(chart: Chart, { answerKind, subject, text }: Query) {
  if (!subject || (answerKind !== 'medicine' && answerKind !== 'treatment'))
    return;
  const conditions = [
    subject,
    ...subject.pieces.filter((piece) => isKind(piece, 'condition', 'organism')),
  ]
    .flatMap(({ concepts }) => concepts)
    .flatMap(treatableAs);
  if (
    PREVENTION.test(text) ||
    conditions.some((id) => holdsTerm(chart, conceptKey(id)))
  )
    for (const id of conditions) subject.keys.set(treatsKey(id), SYNONYM);
}

/** Doctors clip a long name, as in "clinda" or "calpro". It stands for the one that this record has. */
function admitClippedNames(chart: Chart, { needs }: Query) {
  for (const need of needs) {
    const clipped = need.label.toLowerCase();
    if (
      need.role !== 'word' ||
      clipped.length < SHORTEST_CLIPPING ||
      isOrdinaryWord(clipped)
    )
      continue;
    for (const key of termsHeld(chart))
      if ((drugIdOf(key) ?? key).startsWith(clipped))
        need.keys.set(key, SYNONYM);
  }
}

/** "Can he have ibuprofen?" is answered by "no more NSAIDs". */
function admitClasses({ text, needs }: Query) {
  if (!MAY_BE_GIVEN.test(text)) return;
  for (const { drugs, keys } of needs)
    for (const key of drugs.flatMap(nearestClassKeys)) keys.set(key, SYNONYM);
}

/** Once a record has named a biopsy of the liver and no other, its "biopsy" is that one. */
function admitParents(chart: Chart, { needs }: Query) {
  const isHeld = (id: string) => holdsTerm(chart, conceptKey(id));
  for (const need of needs.filter((each) => !isKind(each, 'anatomy', 'topic')))
    for (const id of need.concepts.filter(isHeld))
      for (const parent of conceptOf(id)!.parents)
        if (
          [...descendantsOf(parent)].every(
            (kind) => isA(kind, id) || isA(id, kind) || !isHeld(kind),
          )
        )
          admit(need, conceptKey(parent), SAME_STEM);
}

function keysOfAnswer(
  chart: Chart,
  { query, keySentences: [sentence] }: Inquiry,
) {
  if (!sentence) return [];
  const keys = sentence.terms.map(({ key }) => key);
  if (query.answerKind !== 'treatment' && query.answerKind !== 'medicine')
    return keys.filter(
      (key) =>
        isRare(chart, key) &&
        (drugIdOf(key) ||
          EPISODIC.includes(conceptOf(conceptIdOf(key) ?? '')?.kind ?? '')),
    );
  const drugs = keys.filter(drugIdOf);
  return drugs.length > 0
    ? drugs
    : sentence.passage.terms.filter(drugIdOf).slice(0, 1);
}

/** In "What was she given, and why was it stopped?", "it" is the first answer and not the first subject. */
export function admitAnswer(chart: Chart, query: Query, before: Inquiry) {
  const referent = query.background.find(
    ({ label }) => label === before.query.subject?.label,
  );
  for (const key of keysOfAnswer(chart, before))
    if (referent && !query.needs.some(({ keys }) => keys.has(key)))
      admit(referent, key, SYNONYM);
}

/** Adds the ways of naming a need that hold only for this question, or only in this record. */
export function widenNeeds(chart: Chart, query: Query) {
  admitTreatments(chart, query);
  admitClippedNames(chart, query);
  admitClasses(query);
  for (const need of query.needs) spellOut(chart, need);
  admitParents(chart, query);
}
