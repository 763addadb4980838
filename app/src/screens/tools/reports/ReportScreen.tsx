import { findBlanks, type EntryDetail } from '@clinical-record/contract';
import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { MarkedText } from '@/components/evidence/MarkedText';
import { Failure, Notice } from '@/components/Notice';
import { PatientHeader } from '@/components/record/PatientHeader';
import { Body, Screen } from '@/components/Screen';
import { Row, Stack } from '@/components/Stack';
import { Unloaded } from '@/components/States';
import { Heading, SectionLabel, Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useStack, type ScreenProps } from '@/navigation/routes';
import { useEntry } from '@/services/record';
import { useSession } from '@/store/session';
import { pdf } from '@/utils/pdf/print';
import { describeApproval, sectionsOf } from './printable';
import { usePdf } from './use-pdf';

export function ReportScreen({ route: { params } }: ScreenProps<'Report'>) {
  const query = useEntry(params.patientId, params.entryId);
  return (
    <Screen grouped header={<PatientHeader />}>
      {query.data ? <Report entry={query.data} /> : <Unloaded query={query} />}
    </Screen>
  );
}

function Report({ entry }: { entry: EntryDetail }) {
  const { t } = useTranslation();
  const stack = useStack();
  const { practiceName } = useSession().profile;
  const { id: entryId, patientId, status } = entry;
  const blanks = findBlanks(entry.body).length;

  return (
    <Body footer={status === 'current' && <Outputs entryId={entryId} />}>
      {status !== 'current' && (
        <Notice
          tone="warning"
          title={t(`record.status.${status}`)}
          message={t('reports.withdrawn')}
        />
      )}
      {blanks > 0 && (
        <Notice tone="info" message={t('reports.blanks', { count: blanks })} />
      )}
      <Card style={{ padding: 20, gap: space.lg }}>
        <Stack gap="xs">
          <SectionLabel>{practiceName}</SectionLabel>
          <Heading variant="title">{entry.title}</Heading>
        </Stack>
        {sectionsOf(entry).map(({ heading, text }, index) => (
          <Stack key={index} gap="xs">
            {heading !== '' && (
              <Heading variant="strong" tone="accent">
                {heading}
              </Heading>
            )}
            <MarkedText
              text={text}
              marks={findBlanks(text).map((span) => ({
                ...span,
                tone: 'info',
              }))}
            />
          </Stack>
        ))}
        <Divider />
        <Text variant="supporting" tone="muted">
          {describeApproval(entry)}
        </Text>
      </Card>
      <Button
        variant="plain"
        label={t('reports.openEntry')}
        onPress={() =>
          stack.navigate('Entry', { patientId, entryId }, { pop: true })
        }
      />
    </Body>
  );
}

function Outputs({ entryId }: { entryId: string }) {
  const { t } = useTranslation();
  const making = usePdf(entryId);
  const { save, share } = pdf;
  const running = (output: typeof save) => ({
    busy: making.isPending && making.variables === output,
    style: { flex: 1 },
    onPress: () => making.isPending || making.mutate(output),
  });
  return (
    <>
      <Failure error={making.error} />
      <Row>
        <Button
          icon={FileDown}
          label={t('reports.export')}
          {...running(save)}
        />
        {share && (
          <Button
            variant="outlined"
            icon={Share}
            label={t('reports.share')}
            {...running(share)}
          />
        )}
      </Row>
    </>
  );
}
