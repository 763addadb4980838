import { drugIdsOf, findDrugs } from '@clinical-record/clinical/drugs';
import { checkMedicines } from '@clinical-record/clinical/safety';
import type { Finding } from '@clinical-record/contract';
import type { Chart } from '../record/chart.ts';
import { oncePer } from '@clinical-record/clinical/text';
import { toFinding } from './findings.ts';
import { safetyContext } from './safety-context.ts';

/** What the record alone shows to be unsafe about the current medicines. */
const standingConcerns = oncePer((chart: Chart) =>
  checkMedicines(safetyContext(chart)).map((found) =>
    toFinding(chart, '', found),
  ),
);

/** What a change to the record has made unsafe about the current medicines, beyond what was `shown`. */
export function newMedicineConcerns(
  before: Chart,
  after: Chart,
  shown: Finding[] = [],
) {
  const now = standingConcerns(after).filter(({ escalate }) => escalate);
  if (now.length === 0) return now;
  const known = new Set(
    [...standingConcerns(before), ...shown].map(({ key }) => key),
  );
  return now.filter(({ key }) => !known.has(key));
}

function namesCurrentMedicine(chart: Chart, { spans }: Finding) {
  const named = spans.flatMap(({ text }) => findDrugs(text).flatMap(drugIdsOf));
  return chart.medicines.some(
    ({ status, ingredients, name }) =>
      status === 'current' &&
      [name, ...ingredients].some((id) => named.includes(id)),
  );
}

/** Old words still matter if they name a medicine that is taken, or what makes one unsafe. */
export const bearsOnCurrentMedicine = (chart: Chart, finding: Finding) =>
  namesCurrentMedicine(chart, finding) ||
  standingConcerns(chart).some(({ key }) => key === finding.key);
