import { findDrugs } from '@clinical-record/clinical/drugs';
import { splitSentences } from '@clinical-record/clinical/text';
import type { Finding } from '@clinical-record/contract';
import { concernsMedicine } from '../../escalation/overtaken.ts';
import type { Chart } from '../../record/chart.ts';
import { citeFinding } from '../../record/cite.ts';
import { allergyLines } from '../answer/allergy-lines.ts';
import { medicineLines } from '../answer/medicine-lines.ts';
import { framing } from '../answer/quote-lines.ts';
import type { Line } from '../written.ts';

const GIVE =
  '(?:(?:re)?start|give|prescribe|use|add|try|take|have|put|switch|increase|continue|offer)';
const ASKS_TO_GIVE = new RegExp(
  [
    `^\\W*(?:can|could|may|should|shall) (?:\\w+ ){1,3}${GIVE}\\b`,
    `\\b(?:can|could|may|should|shall) (?:i|we) (?:\\w+ )?${GIVE}\\b`,
    `\\b(?:safe|ok|okay|fine|alright|reason not|want|plan|planning|like) to ${GIVE}\\b`,
    `\\b(?:is|are|would)\\b.{1,60}\\b(?:safe|ok|okay|suitable|contraindicated)\\b`,
    '\\b(?:any|a) (?:contraindications?|interactions?|problems?|issues?) (?:to|with) (?:starting|giving|prescribing|adding)\\b',
    '\\bany (?:contraindications?|interactions?)\\b',
    '\\bthinking (?:of|about) (?:starting|giving|prescribing|adding)\\b',
  ].join('|'),
  'i',
);
const OPENS_QUESTION =
  /^\W*(?:wh(?:at|en|ere|y|o|ich)|how|is|are|was|were|has|have|had|do|does|did|can|could|should|any|list|show|summari[sz]e|tell)\b/i;
const BEFORE_QUESTION =
  /\s*(?:[,;:]|\s[-–—])\s+(?=(?:wh(?:at|en|ere|y|ich)|how|is|has|does|did|can|should|any)\b)/i;

/** The medicines that a question such as "Can I start naproxen?" proposes. */
export const proposedIn = (question: string) =>
  ASKS_TO_GIVE.test(question)
    ? findDrugs(question, { fuzzy: true }).map(({ name }) => name)
    : [];

/** What a message states or proposes. Asking whether there was ever chest pain reports none. */
export function toCheckIn(question: string, proposed: string[]) {
  const clauses = splitSentences(question).flatMap(({ start, end }) =>
    question.slice(start, end).split(BEFORE_QUESTION),
  );
  const isSearchPhrase =
    clauses.length === 1 && question.split(/\s+/).length < 6;
  const stated = clauses.filter(
    (clause) =>
      !isSearchPhrase && !clause.endsWith('?') && !OPENS_QUESTION.test(clause),
  );
  return [...stated, ...proposed.map((name) => `Start ${name}.`)].join('\n');
}

const LIMITS =
  'These checks cover recorded allergies, medicines, conditions and results, not the dose or the indication. The decision is yours.';

/** Answers a proposal from the safety checks, with their sources. */
export function verdictOn(
  proposed: string[],
  findings: Finding[],
  chart: Chart,
): Line[] {
  const names = proposed.join(' or ');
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
