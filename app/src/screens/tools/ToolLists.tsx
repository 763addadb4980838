import type { Entry, Tool } from '@clinical-record/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DraftCard } from '@/components/draft/DraftCard';
import { Failure } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { SectionLabel } from '@/components/Text';
import { usePatientId } from '@/navigation/routes';
import { usePendingDrafts } from '@/services/drafts';
import { useEntries } from '@/services/record';

const FIRST_SHOWN = 2;
const MORE_SHOWN = 10;

/** The drafts of one tool that await review, so that nobody starts the same one twice. */
export function PendingFrom({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const drafts = usePendingDrafts(usePatientId()).data?.filter(
    (draft) => draft.tool === tool,
  );
  if (!drafts?.length) return null;
  return (
    <Stack gap="sm">
      <SectionLabel>{t('drafts.pending.title')}</SectionLabel>
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </Stack>
  );
}

type Props = {
  kind: 'report' | 'checklist';
  title: string;
  row: (entry: Entry) => ReactElement;
};

/** What one tool has added to the record, newest first. */
export function ApprovedFrom({ kind, title, row }: Props) {
  const { t } = useTranslation();
  const query = useEntries(usePatientId(), kind);
  const [shown, setShown] = useState(FIRST_SHOWN);
  const entries =
    query.data?.filter(({ status }) => status === 'current') ?? [];
  if (entries.length === 0 && !query.error) return null;

  function showMore() {
    setShown(shown + MORE_SHOWN);
    if (query.hasNextPage && shown + MORE_SHOWN > entries.length)
      void query.fetchNextPage();
  }

  return (
    <Stack role="group" aria-label={title} gap="sm">
      <SectionLabel>{title}</SectionLabel>
      {entries.slice(0, shown).map(row)}
      <Failure error={query.error} />
      {query.error && (
        <Button
          variant="plain"
          label={t('common.retry')}
          busy={query.isFetching}
          onPress={() => query.refetch()}
        />
      )}
      {(entries.length > shown || query.hasNextPage) && (
        <Button variant="plain" label={t('reports.more')} onPress={showMore} />
      )}
    </Stack>
  );
}
