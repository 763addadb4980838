import {
  Reason,
  type EntryDetail,
  type EntryLink,
  type Span,
} from '@clinical-record/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card, ListCard } from '@/components/Card';
import { Findings } from '@/components/evidence/Findings';
import { fromRecord } from '@/components/evidence/marks';
import { Sources, useOpenSource } from '@/components/evidence/Sources';
import { Notice } from '@/components/Notice';
import { PatientHeader } from '@/components/record/PatientHeader';
import { Body, Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Unloaded } from '@/components/States';
import { SectionLabel } from '@/components/Text';
import { TextSheet } from '@/components/TextSheet';
import { useStack, type ScreenProps } from '@/navigation/routes';
import { useGuard } from '@/services/access';
import { serverUnreached } from '@/services/failure';
import { useWrite } from '@/services/hooks';
import { useEntry } from '@/services/record';
import { formatDate, formatInstant } from '@/utils/dates';
import { toast } from '@/utils/toast';
import { EntryText } from './EntryText';
import { EntryTitle } from './EntryTitle';
import { PaperLink } from './PaperLink';
import { Provenance } from './Provenance';
import { SavedEntry } from './SavedEntry';

export function EntryScreen({ route: { params } }: ScreenProps<'Entry'>) {
  const query = useEntry(params.patientId, params.entryId);
  return (
    <Screen grouped header={<PatientHeader />}>
      {query.data ? (
        <EntryView entry={query.data} highlight={params.highlight} />
      ) : serverUnreached(query.error) ? (
        <SavedEntry id={params.entryId} query={query} />
      ) : (
        <Unloaded query={query} />
      )}
    </Screen>
  );
}

function EntryView({
  entry,
  highlight,
}: {
  entry: EntryDetail;
  highlight?: Span;
}) {
  const { t } = useTranslation();
  const stack = useStack();
  const opener = useOpenSource();
  const { patientId, status, correction, amends } = entry;
  const open = (entryId: string) => () =>
    stack.push('Entry', { patientId, entryId });
  const links = (entries: EntryLink[]) =>
    entries.map(({ id, title, occurredAt }) => (
      <ListCard
        key={id}
        title={title}
        detail={formatDate(occurredAt)}
        onPress={open(id)}
      />
    ));

  return (
    <Body>
      <EntryTitle entry={entry} />
      {status !== 'current' && correction && (
        <Notice
          tone="warning"
          title={t(`record.status.${status}`)}
          message={t('record.entry.correction', {
            name: correction.by.displayName,
            date: formatInstant(correction.at),
            reason: correction.reason,
          })}
        >
          {correction.amendedBy && (
            <Button
              variant="plain"
              tone="warning"
              label={t('record.entry.openAmendment')}
              onPress={open(correction.amendedBy)}
            />
          )}
        </Notice>
      )}
      {entry.correctedSources.length > 0 && (
        <Notice tone="warning" title={t('record.entry.sourceCorrected')}>
          {links(entry.correctedSources)}
        </Notice>
      )}
      <PaperLink entry={entry} />
      <Card>
        <EntryText entry={entry} highlight={highlight} />
      </Card>
      {entry.findings.length > 0 && (
        <Stack gap="sm">
          <SectionLabel>{t('record.entry.flags')}</SectionLabel>
          <Findings findings={entry.findings} />
        </Stack>
      )}
      <Sources
        numbered
        title={t('evidence.sources')}
        citations={fromRecord(entry.citations)}
        opener={opener}
      />
      {entry.citedBy.length > 0 && (
        <Stack gap="sm">
          <SectionLabel>{t('record.entry.citedBy')}</SectionLabel>
          {links(entry.citedBy)}
        </Stack>
      )}
      <Provenance entry={entry} />
      {amends && (
        <Button
          variant="plain"
          label={t('record.entry.openOriginal')}
          onPress={open(amends)}
        />
      )}
      {status === 'current' && <Corrections entry={entry} />}
    </Body>
  );
}

function Corrections({ entry: { id, patientId } }: { entry: EntryDetail }) {
  const { t } = useTranslation();
  const stack = useStack();
  const { guard, unavailable } = useGuard();
  const [retracting, setRetracting] = useState(false);
  const retraction = useWrite('retractEntry', () => {
    setRetracting(false);
    toast.done(t('record.entry.retracted'));
  });

  return (
    <Stack gap="sm">
      <Button
        compact
        variant="outlined"
        icon={Pencil}
        label={t('record.entry.amend')}
        unavailable={unavailable}
        onPress={guard(() =>
          stack.navigate('EntryForm', { patientId, amends: id }),
        )}
      />
      <Button
        variant="plain"
        tone="danger"
        label={t('record.entry.retract')}
        unavailable={unavailable}
        onPress={guard(() => setRetracting(true))}
      />
      {retracting && (
        <TextSheet
          title={t('record.entry.retract')}
          message={t('record.entry.retractMessage')}
          label={t('common.reason')}
          rule={Reason.shape.reason}
          tone="danger"
          submitLabel={t('record.entry.retract')}
          action={retraction}
          onSubmit={(reason) =>
            retraction.mutate({ params: { id }, body: { reason } })
          }
          onClose={() => setRetracting(false)}
        />
      )}
    </Stack>
  );
}
