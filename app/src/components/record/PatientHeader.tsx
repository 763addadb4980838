import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatientId } from '@/navigation/routes';
import { usePatient } from '@/services/patients';
import { dotted } from '@/utils/text';
import { Header } from '../Header';
import { AllergyStrip } from './AllergyStrip';
import { describePatient } from './describe-patient';

/** Names the patient, with their allergies. A `title` goes above the name. */
export function PatientHeader({
  title,
  actions,
}: {
  title?: string;
  actions?: ReactNode;
}) {
  const { t } = useTranslation();
  const patient = usePatient(usePatientId()).data;
  if (!patient) return <Header title={title ?? t('patients.patient')} />;
  const { fullName } = patient;

  return (
    <Header
      title={title ?? fullName}
      subtitle={
        title
          ? dotted(fullName, describePatient(patient, { brief: true }))
          : describePatient(patient)
      }
      actions={actions}
    >
      <AllergyStrip patient={patient} />
    </Header>
  );
}
