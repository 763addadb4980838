import {
  checkText,
  type SafetyFinding,
} from '@clinical-record/clinical/safety';
import type { Finding, Flag } from '@clinical-record/contract';
import { LONG_TEXT, readAside } from '../indexing/long-text.ts';
import type { Chart } from '../record/chart.ts';
import { citeAllergy, citeFact, distinctCitations } from '../record/cite.ts';
import type { RecordServices } from '../record/services.ts';
import { findByMeaning } from './by-meaning.ts';
import { safetyContext } from './safety-context.ts';

const LEVELS: Finding['level'][] = ['urgent', 'caution', 'info'];

/** The gravest first, and each concern once. */
export function ranked(findings: Finding[]) {
  const sorted = findings.toSorted(
    (a, b) =>
      Number(b.escalate) - Number(a.escalate) ||
      LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level),
  );
  const merged = new Map<string, Finding>();
  for (const finding of sorted) {
    const first = merged.get(finding.key);
    const spans = [...(first?.spans ?? []), ...finding.spans];
    merged.set(finding.key, { ...(first ?? finding), spans });
  }
  return [...merged.values()];
}

/** A finding that no words of the text caused. */
export const notice = (
  flag: Flag,
  level: Finding['level'],
  reason: string,
  more: Partial<Finding> = {},
): Finding => ({
  key: flag,
  flag,
  level,
  escalate: level === 'urgent',
  reason,
  spans: [],
  citations: [],
  ...more,
});

export const toFinding = (
  chart: Chart,
  text: string,
  { rule, spans, allergyIds, facts, ...verdict }: SafetyFinding,
): Finding => ({
  ...verdict,
  key: `${rule}:${verdict.level}`,
  spans: spans.map(({ start, end }) => ({
    start,
    end,
    text: text.slice(start, end),
  })),
  citations: distinctCitations([
    ...chart.allergies
      .filter(({ id }) => allergyIds.includes(id))
      .map(citeAllergy),
    ...facts
      .filter(({ entryId }) => chart.entryById.has(entryId))
      .map((fact) => citeFact(chart, fact)),
  ]),
});

/** The rules need no model, so they can run inside the transaction that files a text. */
export const checkByRules = (chart: Chart, text: string) =>
  checkText(text, safetyContext(chart)).map((found) =>
    toFinding(chart, text, found),
  );

/** The same outside a transaction, where a long text need not hold up other requests. */
export async function checkByRulesAside(chart: Chart, text: string) {
  if (text.length <= LONG_TEXT) return checkByRules(chart, text);
  // Passages and vectors are not worth copying to another process.
  const entries = chart.entries.map(({ id, body, date }) => ({
    id,
    body,
    date,
  }));
  const context = { ...safetyContext(chart), entries };
  const found = await readAside(text, 'checkText', text, context);
  return found.map((each) => toFinding(chart, text, each));
}

export async function checkByMeaning(
  chart: Chart,
  text: string,
  { models, log }: Pick<RecordServices, 'models' | 'log'>,
) {
  try {
    const found = await findByMeaning(text, safetyContext(chart), models);
    return found.map((each) => toFinding(chart, text, each));
  } catch (err) {
    log.error({ err }, 'the check by meaning failed');
    return [
      notice(
        'Check incomplete',
        'caution',
        'The rules were applied, but the search for red flags by meaning could not run.',
      ),
    ];
  }
}

export async function checkFully(
  chart: Chart,
  text: string,
  services: RecordServices,
) {
  const [byMeaning, byRules] = await Promise.all([
    checkByMeaning(chart, text, services),
    checkByRulesAside(chart, text),
  ]);
  return ranked([...byRules, ...byMeaning]);
}
