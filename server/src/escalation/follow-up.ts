import { checkMedicines } from '@clinical-record/clinical/safety';
import type { Finding, Urgency } from '@clinical-record/contract';
import { eq } from 'drizzle-orm';
import type { Scope } from '../platform/index.ts';
import type { Chart, ChartEntry } from '../record/chart.ts';
import {
  lockActiveMembers,
  lockOpenEscalations,
  moveEscalation,
  raiseEscalation,
} from './escalations.ts';
import { ranked, toFinding } from './findings.ts';
import { isOvertaken } from './overtaken.ts';
import { daysBetween, safetyContext } from './safety-context.ts';
import { escalations } from './tables.ts';

/** Text older than this at filing is history being entered, and no news. */
const NEWS_DAYS = 30;

export const isHistory = (date: string | undefined, today: string) =>
  !date || daysBetween(date, today) > NEWS_DAYS;

const concernsAbout = (chart: Chart) =>
  checkMedicines(safetyContext(chart)).map((found) =>
    toFinding(chart, '', found),
  );

/** What a change to the record has made unsafe about the current medicines, beyond what was `shown`. */
export function newMedicineConcerns(
  before: Chart,
  after: Chart,
  shown: Finding[] = [],
) {
  const now = concernsAbout(after).filter(({ escalate }) => escalate);
  if (now.length === 0) return now;
  const known = new Set(
    [...concernsAbout(before), ...shown].map(({ key }) => key),
  );
  return now.filter(({ key }) => !known.has(key));
}

function urgencyOf(findings: Finding[], fromHistory: boolean): Urgency {
  if (fromHistory) return 'routine';
  return findings.some(({ level }) => level === 'urgent') ? 'now' : 'today';
}

interface Change {
  /** The record with the change in it. */
  chart: Chart;
  byId: string;
  entry?: ChartEntry;
  findings: Finding[];
}

const concern = ({ key, reason }: Finding) => `${key} ${reason}`;

/**
 * Findings with no draft behind them go to whoever added the text, once.
 * Escalations from history that the record has now overtaken are closed, so the
 * order in which history is entered does not matter.
 */
export async function followUp(scope: Scope, change: Change) {
  const { chart, byId, entry } = change;
  const patientId = chart.patient.id;
  const fromHistory = entry !== undefined && isHistory(entry.date, chart.today);
  const raised = new Set<string>();
  // Members before escalations, as when a member is removed.
  const active = await lockActiveMembers(scope);

  const ofPatient = eq(escalations.patientId, patientId);
  for (const row of await lockOpenEscalations(scope, ofPatient)) {
    const { findings } = scope.open(row.id, row.details);
    const source = row.fromHistory && chart.entryById.get(row.entryId!);
    if (source && findings.every((each) => isOvertaken(chart, source, each)))
      await moveEscalation(scope, row, {
        action: 'resolved',
        byId,
        comment: 'Closed automatically: later entries have overtaken it.',
      });
    // One from history is in no hurry and may close by itself, so it cannot speak for news.
    else if (!row.draftId && (fromHistory || !row.fromHistory))
      for (const finding of findings) raised.add(concern(finding));
  }

  const findings = ranked(change.findings).filter(
    (finding) => finding.escalate && !raised.has(concern(finding)),
  );
  if (findings.length === 0) return;

  const assignee =
    active.find(({ id }) => id === byId) ??
    active.find(({ role }) => role === 'admin');
  await raiseEscalation(scope, {
    patientId,
    entryId: entry?.id,
    fromHistory,
    raisedBy: byId,
    assignedTo: assignee?.id ?? byId,
    // An undated letter may be today's, so it does not wait three days.
    urgency: entry && !entry.date ? 'today' : urgencyOf(findings, fromHistory),
    note: findings[0]!.reason,
    findings,
  });
}
