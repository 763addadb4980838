import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { MarkedText } from '@/components/evidence/MarkedText';
import { Notice } from '@/components/Notice';
import { Body } from '@/components/Screen';
import { Unloaded, type QueryState } from '@/components/States';
import { usePatientId } from '@/navigation/routes';
import { useEntries } from '@/services/record';
import { EntryTitle } from './EntryTitle';

/** An entry that was never opened online, from the device's copy of the timeline. */
export function SavedEntry({ id, query }: { id: string; query: QueryState }) {
  const { t } = useTranslation();
  const entry = useEntries(usePatientId()).data?.find((one) => one.id === id);
  if (!entry) return <Unloaded query={query} />;
  const { status, body, truncated } = entry;

  return (
    <Body>
      <EntryTitle entry={entry} />
      {status !== 'current' && (
        <Notice tone="warning" title={t(`record.status.${status}`)} />
      )}
      <Card>
        <MarkedText text={body} marks={[]} />
      </Card>
      <Notice
        tone="info"
        message={t(`record.entry.saved.${truncated ? 'start' : 'text'}`)}
      />
    </Body>
  );
}
