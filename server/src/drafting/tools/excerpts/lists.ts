import {
  reconcileProblems,
  type Dated,
  type MedicineFact,
  type ProblemStatus,
} from '@clinical-record/clinical/facts';
import { oncePer } from '@clinical-record/clinical/text';
import { conceptOf, isA } from '@clinical-record/clinical/vocabulary';
import dayjs from 'dayjs';
import type { Chart } from '../../../record/chart.ts';
import { latestResults } from '../../../retrieval/fact-answer.ts';
import { dateOfReading } from '../../../retrieval/readings.ts';
import {
  chronology,
  encountersIn,
  excerptOf,
  ownSentences,
  repeats,
  type Excerpt,
} from './quotes.ts';
import {
  bearsOn,
  names,
  namesMedicine,
  treats,
  type Subject,
} from './subject.ts';

const RECENT_MONTHS = 12;
const MOST_RECENT_CHANGES = 10;
const MOST_RELEVANT_CHANGES = 8;
const EPISODE_MONTHS = 3;
const MOST_ENCOUNTERS = 3;
const MOST_TASKS = 8;

/** These tell of their own day, and soon go stale. */
const PASSING_SIGNS = [
  'temperature',
  'heart rate',
  'respiratory rate',
  'oxygen saturation',
];
const SIGN_MONTHS = 1;
const CHANGES = ['started', 'changed', 'held', 'restarted', 'stopped'];
const TASK =
  /\b(?:re-?check|repeat (?!prescription|med)|refer\b|referred|referral (?:sent|made|to)|book(?:ed)?\b|arrange|request(?:ed)?\b|await|pending|chase|outstanding|to be (?:done|arranged|booked)|due (?:in|on|next|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\b(?! \d{4})|(?:review|follow[- ]?up|f\/u|r\/v|rv|bloods|recall|see|rtc|return)\b[^.;]{0,30}\b(?:in|after|within|next|\d+\/(?:7|52|12)|\d+ ?(?:days?|w(?:ee)?ks?|mo(?:nth)?s?))\b)/i;
const ALREADY_DONE =
  /\b(?:was|were|showed|shows|attend(?:s|ed)|declined?|came back|here for|seen for)\b/i;

/** Counted back from the newest entry, so that a quiet record still has a recent past. */
export const monthsBack = ({ entries, today }: Chart, months: number) =>
  dayjs(entries.findLast(({ date }) => date)?.date ?? today)
    .subtract(months, 'month')
    .format('YYYY-MM-DD');

/** What the record dwells on comes first. */
const allProblems = oncePer(({ facts, today }: Chart) => {
  const mentions = new Map<string, number>();
  for (const fact of facts)
    if (fact.kind === 'problem')
      mentions.set(fact.id, (mentions.get(fact.id) ?? 0) + 1);
  return reconcileProblems(facts, today).sort(
    (a, b) => mentions.get(b.id)! - mentions.get(a.id)!,
  );
});

export const problemsThatAre = (chart: Chart, ...statuses: ProblemStatus[]) =>
  allProblems(chart).filter(({ status }) => statuses.includes(status));

/** The patient's problems that a subject names, or names the test or organ of. */
export const problemsBehind = (chart: Chart, subject: Subject) =>
  problemsThatAre(chart, 'active', 'suspected', 'past', 'resolved').filter(
    ({ id, status }) =>
      names(subject, id) || (status === 'active' && bearsOn(subject, id)),
  );

export function medicinesBehind(chart: Chart, subject: Subject) {
  const problems = problemsBehind(chart, subject).map(({ id }) => id);
  return chart.medicines.filter(
    (medicine) =>
      namesMedicine(subject, medicine) || treats(medicine, problems),
  );
}

/** Newest first. */
export const pastProblems = (chart: Chart) =>
  problemsThatAre(chart, 'past', 'resolved').sort((a, b) =>
    b.since.localeCompare(a.since),
  );

/** Without the colds and sprains. */
export const significantPast = (chart: Chart) =>
  pastProblems(chart).filter(({ id }) => {
    const { kind, course } = conceptOf(id)!;
    return (
      kind !== 'condition' || course === 'major-event' || course === 'long-term'
    );
  });

export const isPassingSign = (id: string) =>
  PASSING_SIGNS.some((sign) => isA(id, sign));

export function recentResults(chart: Chart) {
  const signsFrom = monthsBack(chart, SIGN_MONTHS);
  const from = monthsBack(chart, RECENT_MONTHS);
  return latestResults(chart).filter(
    (reading) =>
      dateOfReading(reading) >= (isPassingSign(reading.id) ? signsFrom : from),
  );
}

export const excerptOfFact = (
  { entryById }: Chart,
  { entryId, sentence }: Pick<Dated<MedicineFact>, 'entryId' | 'sentence'>,
): Excerpt => ({ entry: entryById.get(entryId)!, ...sentence });

/** The latest starts, changes and stops, and older ones of the medicines that bear on the subject. */
export function medicineHistory(chart: Chart, subject: Subject) {
  const changesOf = (medicines: Chart['medicines']) =>
    medicines
      .flatMap(({ history }) => history)
      .filter(({ action }) => CHANGES.includes(action))
      .sort((a, b) => a.date.localeCompare(b.date));
  const from = monthsBack(chart, RECENT_MONTHS);
  const excerptsOf = (facts: Dated<MedicineFact>[]) =>
    facts.map((fact) => excerptOfFact(chart, fact));
  const told = excerptsOf([
    ...changesOf(chart.medicines)
      .filter(({ date }) => date >= from)
      .slice(-MOST_RECENT_CHANGES),
    ...changesOf(medicinesBehind(chart, subject)).slice(-MOST_RELEVANT_CHANGES),
  ]);
  // A medicine that is named at all is followed to its last change.
  const endings = chart.medicines
    .map((medicine) => excerptsOf(changesOf([medicine])))
    .filter((changes) =>
      changes.some((change) => told.some((other) => repeats(change, other))),
    )
    .map((changes) => changes.at(-1)!);
  return chronology([...told, ...endings]);
}

/** The last encounter and any shortly before it, newest first. */
export function latestEncounters(chart: Chart) {
  const from = monthsBack(chart, EPISODE_MONTHS);
  return encountersIn(chart)
    .slice(-MOST_ENCOUNTERS)
    .reverse()
    .filter(({ date }, age) => age === 0 || date! >= from);
}

/** What the latest encounters ask to have done, newest first. The record may not say that it since was. */
export function pendingTasks(chart: Chart): Excerpt[] {
  return latestEncounters(chart)
    .flatMap(ownSentences)
    .filter(({ text }) => TASK.test(text) && !ALREADY_DONE.test(text))
    .slice(0, MOST_TASKS)
    .map(excerptOf);
}
