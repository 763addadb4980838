import { overlaps } from '@clinical-record/clinical/text';
import type { Finding } from '@clinical-record/contract';
import type { Chart, ChartEntry } from '../record/chart.ts';
import { bearsOnCurrentMedicine } from './medicine-concerns.ts';
import { daysBetween } from './safety-context.ts';

/** Once the record has run on this long past a result, it is history. */
const RESULT_SETTLES_DAYS = 90;

export const concernsMedicine = ({ flag }: Finding) =>
  flag.startsWith('Allergy') || flag === 'Dangerous combination';

function wasRepeated(finding: Finding, entry: ChartEntry, later: ChartEntry[]) {
  const testsIn = (facts: ChartEntry['facts']) =>
    facts.flatMap((fact) =>
      fact.kind === 'result' && !fact.earlier ? fact.id : [],
    );
  const critical = testsIn(
    entry.facts.filter((fact) => finding.spans.some((s) => overlaps(s, fact))),
  );
  const repeated = new Set(later.flatMap(({ facts }) => testsIn(facts)));
  return critical.length > 0 && critical.every((id) => repeated.has(id));
}

/** Whether entries of later days have already dealt with what an entry raised. */
export function isOvertaken(chart: Chart, entry: ChartEntry, finding: Finding) {
  const { date } = entry;
  const later = chart.entries.filter((e) => date && e.date && e.date > date);
  if (!date || later.length === 0) return false;
  if (concernsMedicine(finding)) return !bearsOnCurrentMedicine(chart, finding);
  if (daysBetween(date, later.at(-1)!.date!) > RESULT_SETTLES_DAYS) return true;
  return finding.flag === 'Critical result'
    ? wasRepeated(finding, entry, later)
    : later.some(({ kind }) => kind === 'note' || kind === 'document');
}
