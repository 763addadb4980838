import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '@/constants/theme';
import { usePatientId } from '@/navigation/routes';
import { usePatient } from '@/services/patients';
import { dotted } from '@/utils/text';
import { Badge } from '../Badge';
import { Header } from '../Header';
import { Sheet } from '../Sheet';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { describePatient } from './describe-patient';

const SEPARATE_PILLS = 2;
const STRIP = { paddingHorizontal: space.lg, paddingBottom: space.sm };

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
  const [open, setOpen] = useState(false);
  if (!patient) return <Header title={title ?? t('patients.patient')} />;

  const { fullName, allergies } = patient;
  const list = allergies.map(({ substance }) => substance).join(', ');
  const pills =
    allergies.length > SEPARATE_PILLS
      ? [t('patients.allergyList', { count: allergies.length, list })]
      : allergies.map(({ substance }) =>
          t('patients.allergyTo', { substance }),
        );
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
      {allergies.length === 0 ? (
        <Text variant="caption" tone="muted" style={STRIP}>
          {t('patients.noAllergies')}
        </Text>
      ) : (
        <Touchable
          aria-label={t('patients.allergiesAre', { list })}
          hitSlop={6}
          style={[STRIP, { minHeight: 32 }]}
          onPress={() => setOpen(true)}
        >
          <Row wrap gap="xs">
            {pills.map((label) => (
              <Badge
                key={label}
                tone="danger"
                icon={TriangleAlert}
                label={label}
                lines={3}
              />
            ))}
          </Row>
        </Touchable>
      )}
      {open && (
        <Sheet
          title={t('patients.form.allergies')}
          onClose={() => setOpen(false)}
        >
          {allergies.map(({ id, substance, reaction, severity }) => (
            <Text key={id}>
              <Text variant="strong">{substance}</Text>
              {`\n${dotted(t(`patients.severity.${severity}`), reaction)}`}
            </Text>
          ))}
        </Sheet>
      )}
    </Header>
  );
}
