import {
  AllergyInput,
  Id,
  PatientInput,
  Severity,
  type Patient,
} from '@clinical-record/contract';
import { z } from 'zod';
import { t } from '@/localization';
import { formatDate } from '@/utils/dates';
import { TypedDate } from '@/utils/typed-date';

export const PatientForm = PatientInput.extend({
  dob: TypedDate,
  allergies: z.array(
    AllergyInput.extend({
      id: Id.optional(),
      // It starts unchosen, since a default would be a guess at a clinical fact.
      severity: z
        .string()
        .pipe(z.enum(Severity.options, t('patients.form.chooseSeverity'))),
    }),
  ),
});

export type TypedPatient = z.input<typeof PatientForm>;
export type CheckedPatient = z.output<typeof PatientForm>;

export const typedPatient = (patient?: Patient): TypedPatient => ({
  fullName: patient?.fullName ?? '',
  dob: patient ? formatDate(patient.dob) : '',
  sex: patient?.sex ?? 'unknown',
  identifier: patient?.identifier ?? '',
  allergies: patient?.allergies ?? [],
});
