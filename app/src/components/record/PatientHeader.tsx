import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatientId } from '@/navigation/routes';
import { usePatient } from '@/services/patients';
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

  return (
    <Header
      overline={title}
      title={patient.fullName}
      subtitle={describePatient(patient)}
      actions={actions}
    >
      <AllergyStrip patient={patient} />
    </Header>
  );
}
