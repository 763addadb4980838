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

const ALLERGIES_SHOWN = 4;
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
  const unshown = allergies.length - ALLERGIES_SHOWN;
  return (
    <Header
      title={title ?? fullName}
      subtitle={dotted(title && fullName, describePatient(patient))}
      actions={actions}
    >
      {allergies.length === 0 ? (
        <Text variant="caption" tone="muted" style={STRIP}>
          {t('patients.noAllergies')}
        </Text>
      ) : (
        <Touchable
          aria-label={t('patients.allergiesAre', {
            list: allergies.map((one) => one.substance).join(', '),
          })}
          hitSlop={6}
          style={[STRIP, { minHeight: 32 }]}
          onPress={() => setOpen(true)}
        >
          <Row wrap gap="xs">
            {allergies.slice(0, ALLERGIES_SHOWN).map(({ id, substance }) => (
              <Badge
                key={id}
                tone="danger"
                icon={TriangleAlert}
                label={t('patients.allergyTo', { substance })}
              />
            ))}
            {unshown > 0 && (
              <Badge
                tone="danger"
                label={t('patients.moreAllergies', { count: unshown })}
              />
            )}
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
