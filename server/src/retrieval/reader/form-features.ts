import { overlaps } from '@clinical-record/clinical/text';
import { conceptOf } from '@clinical-record/clinical/vocabulary';
import {
  conceptIdOf,
  dateIn,
  drugIdOf,
  isWordKey,
} from '../../indexing/terms.ts';
import type { Chart } from '../../record/chart.ts';
import { actionAt } from '../answer-kind.ts';
import { isCorrection } from '../corrections.ts';
import { CUES } from '../cues.ts';
import { isLetter, type RecordSentence } from '../sentences.ts';
import { timesHeld } from '../term-index.ts';
import { eachOf, roughly, type Features } from './features.ts';

const FORMS = ['heading', 'item', 'row'] as const;
const SIGNS = [
  'dose',
  'number',
  'measure',
  'duration',
  'verdict',
  'arranged',
  'reason',
  'cause',
  'conclusion',
  'denial',
  'outcome',
] as const;
const CONCEPT_KINDS = [
  'condition',
  'symptom',
  'procedure',
  'test',
  'anatomy',
  'organism',
] as const;
const FACT_KINDS = ['problem', 'result', 'allergy'] as const;
const ACTIONS = ['started', 'stopped', 'taking', 'changed', 'given'] as const;

/** What kind of thing the sentence says, whatever is asked. */
export function formFeatures(chart: Chart, sentence: RecordSentence): Features {
  const { text, terms, passage } = sentence;
  const { entry } = passage;
  const keys = terms.map(({ key }) => key);
  const kinds = keys.map((key) => conceptOf(conceptIdOf(key) ?? '')?.kind);
  const facts = entry.facts.filter((fact) => overlaps(fact, sentence));
  const actions = actionAt(sentence, sentence);
  const times = keys.filter(isWordKey).map((key) => timesHeld(chart, key));
  return {
    length: Math.log1p(text.length),
    leadsIn: sentence.leadsIn,
    opensPassage: sentence.start === passage.start,
    ...eachOf('is', FORMS, (form) => sentence.kind === form),
    ...eachOf('cue of', SIGNS, (sign) => CUES[sign].test(text)),
    isBackground: CUES.background.test(sentence.heading ?? ''),
    ...eachOf('has', CONCEPT_KINDS, (kind) => kinds.includes(kind)),
    ...eachOf('states', FACT_KINDS, (kind) =>
      facts.some((fact) => fact.kind === kind),
    ),
    ...eachOf('medicine', ACTIONS, (action) => actions.includes(action)),
    givesReason: facts.some((fact) => fact.kind === 'medicine' && fact.reason),
    drugs: roughly(keys.filter(drugIdOf).length),
    hasDate: keys.some(dateIn),
    repeats: roughly(Math.min(...times)),
    rareWords: roughly(times.filter((count) => count <= 1).length),
    inLetter: isLetter(entry),
    opensLetter: isLetter(entry) && passage === entry.passages[0],
    entryLength: roughly(entry.passages.length),
    inResult: entry.kind === 'result',
    isCorrection: isCorrection(passage),
  };
}
