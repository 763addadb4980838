import type { Finding, Urgency } from '@clinical-record/contract';
import { eq } from 'drizzle-orm';
import type { Scope } from '../platform/index.ts';
import type { Chart, ChartEntry } from '../record/chart.ts';
import { dayOf } from '../record/entries.ts';
import {
  lockActiveMembers,
  lockOpenEscalations,
  moveEscalation,
  raiseEscalation,
} from './escalations.ts';
import { ranked } from './findings.ts';
import { isOvertaken } from './overtaken.ts';
import { daysBetween } from './safety-context.ts';
import { escalations, type EscalationRow } from './tables.ts';

/** Text older than this at filing is history being entered, and no news. */
const NEWS_DAYS = 30;

export const isHistory = (date: string | undefined, today: string) =>
  !date || daysBetween(date, today) > NEWS_DAYS;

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

/** The old entry that raised it. An upload that has since been dated as recent is none. */
function historyBehind(row: EscalationRow, { entryById }: Chart) {
  const source = row.fromHistory && entryById.get(row.entryId!);
  const raisedOn = dayOf(row.createdAt.toISOString());
  return source && isHistory(source.date, raisedOn) ? source : undefined;
}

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
    const source = historyBehind(row, chart);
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
