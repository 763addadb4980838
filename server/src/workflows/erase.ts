import { limits } from '@clinical-record/contract';
import { and, eq, lt, notExists, notInArray } from 'drizzle-orm';
import { audit } from '../accounts/index.ts';
import { chatMessages, drafts } from '../drafting/tables.ts';
import { DECIDED } from '../drafting/drafts.ts';
import { escalations } from '../escalation/tables.ts';
import { after, DAY, type Schedule, type Scope } from '../platform/index.ts';
import type { RecordServices } from '../record/services.ts';
import { patients } from '../record/tables.ts';
import { erasePatientDocuments } from '../record/documents/index.ts';
import {
  erasePatientRecordings,
  eraseRecordingsOf,
} from '../record/recordings/index.ts';

/** What they approved stays in the record, and a draft that a colleague is deciding stays with them. */
export async function erasePerson(scope: Scope, userId: string) {
  const { tx } = scope;
  const withColleague = tx
    .select({ id: escalations.id })
    .from(escalations)
    .where(
      and(eq(escalations.draftId, drafts.id), eq(escalations.state, 'open')),
    );
  await tx.delete(chatMessages).where(eq(chatMessages.userId, userId));
  await tx
    .delete(drafts)
    .where(
      and(
        eq(drafts.createdBy, userId),
        notInArray(drafts.state, DECIDED),
        notExists(withColleague),
      ),
    );
  await eraseRecordingsOf(scope, userId);
}

export const purgePatients: Schedule<RecordServices> = {
  name: 'purge-patients',
  cron: '17 * * * *',
  async run({ db, clock, inPractice }) {
    const before = after(clock.now(), -limits.purgeDays * DAY);
    const due = await db
      .select({ id: patients.id, practiceId: patients.practiceId })
      .from(patients)
      .where(lt(patients.deletedAt, before));
    for (const { id, practiceId } of due)
      await inPractice(practiceId, async (scope) => {
        await erasePatientDocuments(scope, id);
        await erasePatientRecordings(scope, id);
        await scope.tx.delete(patients).where(eq(patients.id, id));
        await audit(scope, 'patient.purged', { patientId: id });
      });
  },
};
