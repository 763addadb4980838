import { EntryKind } from '@clinical-record/contract';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Choices } from '@/components/Choices';
import { List } from '@/components/List';
import { EntryRow } from '@/components/record/EntryRow';
import { Row, Stack } from '@/components/Stack';
import { EmptyState } from '@/components/States';
import { Heading } from '@/components/Text';
import { space } from '@/constants/theme';
import { usePatientId, useStack } from '@/navigation/routes';
import { useGuard } from '@/services/access';
import { useEntries } from '@/services/record';
import { RecordSummary } from './RecordSummary';

const FILTERS = ['all', ...EntryKind.options] as const;

export function RecordScreen() {
  const { t } = useTranslation();
  const stack = useStack();
  const patientId = usePatientId();
  const { guard, unavailable } = useGuard();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const entries = useEntries(patientId, filter === 'all' ? undefined : filter);

  const blank = filter === 'all' && entries.data?.length === 0;

  const header = (
    <Stack gap="sm">
      <RecordSummary />
      <Row spread>
        <Heading>{t('record.timeline')}</Heading>
        <Button
          variant="plain"
          icon={Plus}
          label={t('record.form.addShort')}
          aria-label={t('record.form.add')}
          unavailable={unavailable}
          onPress={guard(() => stack.navigate('EntryForm', { patientId }))}
        />
      </Row>
      {!blank && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={{ marginHorizontal: -space.lg }}
          contentContainerStyle={{ paddingHorizontal: space.lg }}
        >
          <Choices
            variant="chips"
            label={t('record.filter')}
            options={FILTERS.map((value) => ({
              value,
              label: t(`record.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </ScrollView>
      )}
    </Stack>
  );

  return (
    <List
      query={entries}
      header={header}
      row={(entry) => <EntryRow entry={entry} />}
      empty={
        <EmptyState
          icon={History}
          message={t(filter === 'all' ? 'record.empty' : 'record.emptyFilter')}
        />
      }
    />
  );
}
