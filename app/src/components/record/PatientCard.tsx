import type { Patient } from '@clinical-record/contract';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { space } from '@/constants/theme';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { ListCard } from '../Card';
import { Row } from '../Stack';
import { describePatient } from './describe-patient';

export function PatientCard({
  patient,
  onPress,
}: {
  patient: Patient;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { fullName, allergies, pendingDrafts, openEscalations } = patient;
  return (
    <ListCard
      title={fullName}
      detail={describePatient(patient)}
      leading={<Avatar name={fullName} />}
      trailing={false}
      onPress={onPress}
    >
      {allergies.length + pendingDrafts + openEscalations > 0 && (
        <Row wrap gap="xs" style={{ marginTop: space.xs }}>
          {openEscalations > 0 && (
            <Badge
              tone="warning"
              icon={Siren}
              label={t('patients.escalationCount', { count: openEscalations })}
            />
          )}
          {allergies.length > 0 && (
            <Badge
              tone="danger"
              icon={TriangleAlert}
              label={t('patients.allergyCount', { count: allergies.length })}
            />
          )}
          {pendingDrafts > 0 && (
            <Badge
              tone="accent"
              label={t('patients.draftCount', { count: pendingDrafts })}
            />
          )}
        </Row>
      )}
    </ListCard>
  );
}
