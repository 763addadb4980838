import { readContext } from '@clinical-record/clinical/context';
import { extractFacts } from '@clinical-record/clinical/facts';
import { conceptOf, isA } from '@clinical-record/clinical/vocabulary';
import type { Chart } from '../../record/chart.ts';
import { latestResultLines } from '../answer/result-lines.ts';
import type { Line } from '../written.ts';
import {
  excerptOfFact,
  isPassingSign,
  monthsBack,
  recentResults,
} from './excerpts/lists.ts';
import { chronology, latestMentions } from './excerpts/quotes.ts';
import { namesMedicine, subjectOf } from './excerpts/subject.ts';

const MOST_EACH = 2;
const COMPLAINT_MONTHS = 12;

const isJoint = (id: string) => isA(id, 'joint');

/** The last word on the conditions, medicines and measurements that a note speaks of. */
export function earlierEntries(note: string, chart: Chart): Line[] {
  const assertionOf = readContext(note);
  const subject = subjectOf(note, (mention) => {
    const { negated, hypothetical, otherPerson } = assertionOf(mention);
    return !negated && !hypothetical && !otherPerson;
  });
  const ofKind = (kind: string) =>
    subject.concepts.filter((id) => conceptOf(id)!.kind === kind);
  // A cough of five years ago says nothing of today's.
  const from = monthsBack(chart, COMPLAINT_MONTHS);
  const mentions = [
    ...ofKind('condition'),
    ...ofKind('symptom'),
    ...ofKind('anatomy').filter(isJoint),
  ]
    .flatMap((id) => {
      const { course = 'self-limiting' } = conceptOf(id)!;
      return latestMentions(chart, [id], {
        from: course === 'self-limiting' ? from : '',
        affirmed: true,
      });
    })
    .slice(0, MOST_EACH);
  const medicines = chart.medicines
    .filter((medicine) => namesMedicine(subject, medicine))
    .filter(
      ({ status, lastSeen }) => status !== 'completed' || lastSeen >= from,
    )
    .slice(0, MOST_EACH)
    .map(({ history, sources }) =>
      excerptOfFact(chart, history.at(-1) ?? sources[0]!),
    );
  const measured = extractFacts(note, {}).flatMap((fact) =>
    fact.kind === 'result' ? fact.id : [],
  );
  const readings = recentResults(chart)
    .filter(({ id }) => measured.includes(id) && !isPassingSign(id))
    .slice(0, MOST_EACH);
  return [
    ...chronology([...mentions, ...medicines]),
    ...latestResultLines(chart, readings),
  ];
}
