import { limits, Severity, type Allergy } from '@clinical-record/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormChoices, FormField } from '@/components/FormField';
import { Row, Stack } from '@/components/Stack';
import { Heading, SectionLabel, Text } from '@/components/Text';
import { space } from '@/constants/theme';
import type { CheckedPatient, TypedPatient } from './patient-form';

type Props = {
  control: Control<TypedPatient, unknown, CheckedPatient>;
  retired?: Allergy[];
};

export function AllergyFields({ control, retired = [] }: Props) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'allergies',
    keyName: 'key',
  });
  const severities = Severity.options.map((value) => ({
    value,
    label: t(`patients.severity.${value}`),
  }));

  return (
    <Stack gap="md">
      <Heading>{t('patients.form.allergies')}</Heading>
      {fields.length === 0 && (
        <Text tone="muted">{t('patients.noAllergies')}</Text>
      )}
      {fields.map(({ key }, index) => (
        <Card
          key={key}
          role="group"
          aria-label={t('patients.form.allergyNumber', { number: index + 1 })}
        >
          <Row spread style={{ margin: -space.md, marginLeft: 0 }}>
            <SectionLabel aria-level={3}>
              {t('patients.form.allergyNumber', { number: index + 1 })}
            </SectionLabel>
            <IconButton
              icon={X}
              label={t('patients.form.removeAllergy', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
          <FormField
            required
            control={control}
            name={`allergies.${index}.substance`}
            label={t('patients.form.substance')}
            autoCorrect={false}
          />
          <FormField
            control={control}
            name={`allergies.${index}.reaction`}
            label={t('patients.form.reaction')}
          />
          <FormChoices
            required
            control={control}
            name={`allergies.${index}.severity`}
            label={t('patients.form.severity')}
            options={severities}
          />
        </Card>
      ))}
      {fields.length < limits.allergies && (
        <Button
          compact
          variant="outlined"
          icon={Plus}
          label={t('patients.form.addAllergy')}
          onPress={() => append({ substance: '', reaction: '', severity: '' })}
        />
      )}
      {retired.length > 0 && (
        <Text variant="supporting" tone="muted">
          {t('patients.form.retired', {
            list: retired.map(({ substance }) => substance).join(', '),
          })}
        </Text>
      )}
    </Stack>
  );
}
