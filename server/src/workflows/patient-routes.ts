import { sameName } from '@clinical-record/contract';
import { inArray } from 'drizzle-orm';
import { audit } from '../accounts/index.ts';
import { followUp } from '../escalation/follow-up.ts';
import { newMedicineConcerns } from '../escalation/medicine-concerns.ts';
import { AppError, type Routes } from '../platform/index.ts';
import { inOrderOf, pageOfIds } from '../platform/paging.ts';
import { setAllergies } from '../record/allergies.ts';
import {
  findPatient,
  insertPatient,
  sealDetails,
  updatePatient,
} from '../record/patients.ts';
import type { RecordServices } from '../record/services.ts';
import { patients } from '../record/tables.ts';
import { viewPatient, viewPatients } from './patient-views.ts';

export const patientRoutes: Routes<RecordServices> = {
  listPatients: ({ query, inPractice }, { directory }) =>
    inPractice(async (scope) => {
      const matching = await directory.search(scope, query.q);
      const { ids, nextCursor } = pageOfIds(matching, query);
      const rows = await scope.tx
        .select()
        .from(patients)
        .where(inArray(patients.id, ids));
      await audit(scope, 'patients.listed');
      const items = await viewPatients(scope, inOrderOf(ids, rows));
      return { items, nextCursor };
    }),

  createPatient: ({ body, caller, inPractice }) =>
    inPractice(async (scope) => {
      const row = await insertPatient(scope, body, caller.userId);
      await audit(scope, 'patient.created', { patientId: row.id });
      return viewPatient(scope, row);
    }),

  getPatient: ({ params, inPractice }) =>
    inPractice(async (scope) => {
      const row = await findPatient(scope, params.id);
      await audit(scope, 'patient.read', { patientId: row.id });
      return viewPatient(scope, row);
    }),

  editPatient: ({ params, body, caller, inPractice }, { charts }) =>
    inPractice(async (scope) => {
      const { id, updatedAt } = await findPatient(scope, params.id, 'lock');
      if (updatedAt.getTime() !== Date.parse(body.updatedAt))
        throw new AppError(
          'conflict',
          "A colleague has changed this patient's details. Open them again, then make your change.",
        );
      const before = await charts.load(scope, id);
      await setAllergies(scope, id, body.allergies);
      const details = sealDetails(scope, id, body);
      const row = await updatePatient(scope, id, { details });
      await audit(scope, 'patient.edited', { patientId: id });

      const chart = await charts.load(scope, id);
      const findings = newMedicineConcerns(before, chart);
      await followUp(scope, { chart, byId: caller.userId, findings });
      return viewPatient(scope, row);
    }),

  deletePatient: ({ params, body, inPractice }, { charts }) =>
    inPractice(async (scope) => {
      const { id, details } = await findPatient(scope, params.id, 'lock');
      if (!sameName(body.confirmName, scope.open(id, details).fullName)) {
        const message = "Type the patient's full name to confirm.";
        throw new AppError('invalid', message, { confirmName: message });
      }
      await updatePatient(scope, id, { deletedAt: scope.now });
      await audit(scope, 'patient.deleted', { patientId: id });
      scope.afterCommit(() => charts.forgetPatient(id));
      return {};
    }),
};
