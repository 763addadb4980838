import type { Amendment } from '@clinical-record/contract';
import { readPeople } from '../accounts/index.ts';
import { whatWasKept } from '../drafting/kept.ts';
import { vitalsIn } from '../drafting/vitals-in.ts';
import { followUp, isHistory } from '../escalation/follow-up.ts';
import { newMedicineConcerns } from '../escalation/medicine-concerns.ts';
import type { Routes, Scope } from '../platform/index.ts';
import { findDocument, updateDocument } from '../record/documents/index.ts';
import {
  assertCurrent,
  dayOf,
  findEntry,
  withdrawEntry,
} from '../record/entries.ts';
import { viewEntry, viewEntryDetail } from '../record/entry-views.ts';
import type { RecordServices } from '../record/services.ts';
import { fileEntry, type Filing } from './file-entry.ts';

/** What the old entry only restated stays restated, with its sources. */
async function amendmentOf(
  scope: Scope,
  id: string,
  { title, body, occurredAt }: Amendment,
): Promise<Omit<Filing, 'approvedBy'>> {
  const amends = await findEntry(scope, id);
  assertCurrent(amends);
  const old = scope.open(amends.id, amends.text);
  const origin = scope.open(amends.id, amends.origin);
  const { statements, citations, restatements } = whatWasKept(origin, {
    sections: [{ heading: '', text: body }],
  });
  const sameText = body === old.body.trim();
  const date = occurredAt ? dayOf(occurredAt) : old.date;
  const today = dayOf(scope.now.toISOString());
  const provesRecent = isHistory(old.date, today) && !isHistory(date, today);
  return {
    amends,
    patientId: amends.patientId,
    kind: amends.kind,
    documentId: amends.documentId ?? undefined,
    known: provesRecent ? [] : origin.findings,
    origin: { statements, citations },
    text: {
      title: title ?? old.title,
      body,
      occurredAt: occurredAt ?? old.occurredAt,
      date,
      reportFormat: old.reportFormat,
      restated: restatements,
      pages: sameText ? old.pages : undefined,
      vitals: old.vitals && vitalsIn(body, old.vitals),
    },
  };
}

export const entryRoutes: Routes<RecordServices> = {
  addEntry({ params, body: { kind, ...typed }, caller, inPractice }, services) {
    const filing = {
      patientId: params.id,
      kind,
      text: { ...typed, date: dayOf(typed.occurredAt) },
      approvedBy: caller.userId,
    };
    return fileEntry(filing, inPractice, services, async (scope, entry) => ({
      ...viewEntry(scope, entry, await readPeople(scope, [entry.approvedBy])),
      findings: scope.open(entry.id, entry.origin).findings,
    }));
  },

  async amendEntry({ params: { id }, body, caller, inPractice }, services) {
    const byId = caller.userId;
    const amendment = await inPractice((scope) => amendmentOf(scope, id, body));
    const filing = { ...amendment, approvedBy: byId };
    return fileEntry(filing, inPractice, services, async (scope, entry) => {
      const { reason } = body;
      await withdrawEntry(scope, id, { reason, byId, amendedBy: entry.id });
      if (entry.documentId) {
        const document = await findDocument(scope, entry.documentId);
        const { date } = filing.text;
        await updateDocument(scope, document, document.state, { date });
      }
      return viewEntryDetail(scope, entry);
    });
  },

  retractEntry: ({ params: { id }, body, caller, inPractice }, { charts }) =>
    inPractice(async (scope) => {
      const byId = caller.userId;
      const { patientId } = await findEntry(scope, id);
      const before = await charts.load(scope, patientId, 'lock');
      const entry = await withdrawEntry(scope, id, { ...body, byId });
      // Withdrawing a stop makes a medicine current again.
      const chart = await charts.load(scope, patientId);
      const findings = newMedicineConcerns(before, chart);
      await followUp(scope, { chart, byId, findings });
      return viewEntryDetail(scope, entry);
    }),
};
