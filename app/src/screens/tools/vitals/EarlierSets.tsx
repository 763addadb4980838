import type { VitalsSet } from '@clinical-record/contract';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/Card';
import { BandBadge } from '@/components/draft/VitalsScore';
import { Stack } from '@/components/Stack';
import { SectionLabel, Text } from '@/components/Text';
import { t } from '@/localization';
import { usePatientId } from '@/navigation/routes';
import { itemsOf, useRead } from '@/services/hooks';
import { formatDate, formatInstant } from '@/utils/dates';
import { dotted } from '@/utils/text';

export const MEASURES = ['hr', 'rr', 'sbp', 'spo2', 'tempC'] as const;

const SHOWN = 3;

const describe = (set: VitalsSet) =>
  dotted(
    ...MEASURES.map(
      (name) => `${t(`vitals.measure.${name}.short`)}\u00a0${set[name]}`,
    ),
    t(`vitals.level.${set.consciousness}`),
    set.onOxygen && t('vitals.measure.onOxygen.label'),
  );

export function EarlierSets() {
  const { t } = useTranslation();
  const id = usePatientId();
  const sets = useRead(
    'listVitals',
    { params: { id } },
    { keepFor: id, select: itemsOf },
  ).data;
  if (!sets?.length) return null;
  return (
    <Stack gap="sm">
      <SectionLabel>{t('vitals.earlier')}</SectionLabel>
      {sets.slice(0, SHOWN).map((set) => (
        <ListCard
          key={set.id}
          title={t('vitals.score', { score: set.score })}
          detail={(set.takenAt.includes('T') ? formatInstant : formatDate)(
            set.takenAt,
          )}
          trailing={<BandBadge score={set} takenAt={set.takenAt} />}
        >
          <Text variant="supporting">{describe(set)}</Text>
        </ListCard>
      ))}
    </Stack>
  );
}
