import type { DrugLabel } from '@clinical-record/contract';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import { capitalised } from '@/utils/text';
import { Disclosure } from '../Card';
import { Stack } from '../Stack';
import { SectionLabel, Text } from '../Text';

const PARTS = [
  'boxedWarning',
  'uses',
  'contraindications',
  'interactions',
] as const;

export function DrugLabelCard({ label }: { label: DrugLabel }) {
  const { t } = useTranslation();
  return (
    <Disclosure
      icon={Pill}
      title={t('assistant.label.title', { product: label.product })}
      detail={capitalised(label.route)}
    >
      {PARTS.filter((part) => label[part]).map((part) => (
        <Stack key={part} gap="xs">
          <SectionLabel tone={part === 'boxedWarning' ? 'danger' : 'muted'}>
            {t(`assistant.label.${part}`)}
          </SectionLabel>
          <Text variant="supporting">{label[part]}</Text>
        </Stack>
      ))}
      <Text variant="caption" tone="muted">
        {t(
          label.summary
            ? 'assistant.label.summary'
            : 'assistant.label.original',
        )}
      </Text>
    </Disclosure>
  );
}
