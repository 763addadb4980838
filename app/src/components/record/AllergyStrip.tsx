import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Patient } from '@clinical-record/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '@/constants/theme';
import { useWrittenAllergies } from '@/services/record';
import { capitalised, dotted } from '@/utils/text';
import { Badge } from '../Badge';
import { Sheet } from '../Sheet';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const SEPARATE_PILLS = 2;
const STRIP = { paddingHorizontal: space.lg, paddingBottom: space.sm };

const listOf = (allergies: { substance: string }[]) =>
  allergies.map(({ substance }) => capitalised(substance)).join(', ');

/** The allergy list, and those that only an entry tells of. */
export function AllergyStrip({
  patient: { id, allergies },
}: {
  patient: Patient;
}) {
  const { t } = useTranslation();
  const written = useWrittenAllergies(id).data ?? [];
  const [open, setOpen] = useState(false);
  if (allergies.length + written.length === 0) {
    return (
      <Text variant="caption" tone="muted" style={STRIP}>
        {t('patients.noAllergies')}
      </Text>
    );
  }
  const pills: string[] =
    allergies.length > SEPARATE_PILLS
      ? [
          t('patients.allergyList', {
            count: allergies.length,
            list: listOf(allergies),
          }),
        ]
      : allergies.map(({ substance }) =>
          t('patients.allergyTo', { substance }),
        );
  if (written.length > 0)
    pills.push(
      t('record.facts.writtenAllergy', { substance: listOf(written) }),
    );

  return (
    <>
      <Touchable
        aria-label={t('patients.allergiesAre', {
          list: listOf([...allergies, ...written]),
        })}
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
      {open && (
        <Sheet
          title={t('patients.form.allergies')}
          onClose={() => setOpen(false)}
        >
          {allergies.map(({ id, substance, reaction, severity }) => (
            <Allergy
              key={id}
              substance={substance}
              detail={dotted(t(`patients.severity.${severity}`), reaction)}
            />
          ))}
          {written.map(({ substance }) => (
            <Allergy
              key={substance}
              substance={substance}
              detail={t('record.facts.writtenAllergyHint')}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

function Allergy({ substance, detail }: { substance: string; detail: string }) {
  return (
    <Text>
      <Text variant="strong">{capitalised(substance)}</Text>
      {`\n${detail}`}
    </Text>
  );
}
