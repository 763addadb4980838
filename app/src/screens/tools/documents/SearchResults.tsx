import type { SearchHit } from '@clinical-record/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { List } from '@/components/List';
import { EmptyState } from '@/components/States';
import { SectionLabel } from '@/components/Text';
import { usePatientId, useStack } from '@/navigation/routes';
import { useRead } from '@/services/hooks';
import { formatDate } from '@/utils/dates';
import { dotted } from '@/utils/text';
import { mentions, Passage } from './Passage';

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

  // The server always sends its best twelve, so those past the last exact match start folded.
  const [unfolded, setUnfolded] = useState(false);
  const exact =
    (hits.data ?? [])
      .map(({ text }) => mentions(text, search))
      .lastIndexOf(true) + 1;
  const folded = !unfolded && exact > 0 && exact < hits.data!.length;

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
      query={folded ? { ...hits, data: hits.data!.slice(0, exact) } : hits}
      header={
        hits.data?.length ? (
          <SectionLabel>
            {t(`documents.results.${exact > 0 ? 'title' : 'loose'}`)}
          </SectionLabel>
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
      ListFooterComponent={
        folded ? (
          <Button
            variant="plain"
            label={t('documents.results.more')}
            onPress={() => setUnfolded(true)}
          />
        ) : null
      }
      empty={
        <EmptyState
          icon={SearchX}
          message={t('documents.results.none', { search })}
        />
      }
    />
  );
}
