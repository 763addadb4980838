import { withInitials } from '@clinical-record/clinical/safety';
import type { Finding } from '@clinical-record/contract';
import { concernsMedicine } from '../../escalation/overtaken.ts';
import type { Chart } from '../../record/chart.ts';
import { citeFinding } from '../../record/cite.ts';
import { allergyLines } from '../answer/allergy-lines.ts';
import { medicineLines } from '../answer/medicine-lines.ts';
import { framing } from '../answer/quote-lines.ts';
import type { Line } from '../written.ts';

const LIMITS =
  'These checks cover recorded allergies, medicines, conditions and results, not the dose or the indication. The decision is yours.';

/** Answers a proposal from the safety checks, with their sources. */
export function verdictOn(
  proposed: string[],
  findings: Finding[],
  chart: Chart,
): Line[] {
  const names = proposed.map((name) => withInitials(name)).join(' and ');
  const concerns = findings.filter(concernsMedicine).map((finding) => ({
    text: `- ${finding.reason}`,
    sources: [citeFinding(finding), ...finding.citations],
  }));
  if (concerns.length > 0)
    return [framing(`Take care with ${names}:`), ...concerns, framing(LIMITS)];
  const medicines = medicineLines(chart);
  return [
    framing(`The safety checks found nothing against ${names}. ${LIMITS}`),
    framing('Allergies:'),
    ...allergyLines(chart),
    framing(medicines.length > 0 ? 'Medicines:' : 'No medicines are recorded.'),
    ...medicines,
  ];
}
