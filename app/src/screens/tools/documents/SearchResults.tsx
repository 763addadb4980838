import type { SearchHit } from '@clinical-record/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/Card';
import { List } from '@/components/List';
import { EmptyState } from '@/components/States';
import { SectionLabel } from '@/components/Text';
import { usePatientId, useStack } from '@/navigation/routes';
import { useRead } from '@/services/hooks';
import { formatDate } from '@/utils/dates';
import { dotted } from '@/utils/text';
import { Passage } from './Passage';

export function SearchResults({ search }: { search: string }) {
  const { t } = useTranslation();
  const stack = useStack();
  const patientId = usePatientId();
  const hits = useRead(
    'search',
    { query: { patientId, q: search } },
    {
      gcTime: 0,
      select: ({ items }) => items.map((hit) => ({ ...hit, id: hit.chunkId })),
    },
  );

  function open({ documentId, entryId, page, text, start, end }: SearchHit) {
    if (documentId)
      stack.push('Document', {
        patientId,
        documentId,
        found: { page: page ?? 1, text, search },
      });
    else stack.push('Entry', { patientId, entryId, highlight: { start, end } });
  }

  return (
    <List
      query={hits}
      header={
        hits.data?.length ? (
          <SectionLabel>{t('documents.results.title')}</SectionLabel>
        ) : undefined
      }
      row={(hit) => (
        <ListCard
          title={hit.title}
          detail={dotted(
            hit.page !== undefined && t('evidence.page', { page: hit.page }),
            hit.date ? formatDate(hit.date) : t('evidence.undated'),
          )}
          onPress={() => open(hit)}
        >
          <Passage text={hit.text} search={search} />
        </ListCard>
      )}
      empty={
        <EmptyState
          icon={SearchX}
          message={t('documents.results.none', { search })}
        />
      }
    />
  );
}
