import type { Escalation, EscalationEvent } from '@clinical-record/contract';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Detail, Divider } from '@/components/Card';
import { Findings } from '@/components/evidence/Findings';
import { PatientHeader } from '@/components/record/PatientHeader';
import { Body, Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Unloaded } from '@/components/States';
import { SectionLabel, Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/routes';
import { useRead } from '@/services/hooks';
import { BADGE_POLL_MS } from '@/services/patients';
import { formatInstant } from '@/utils/dates';
import { EscalationActions } from './EscalationActions';
import { Standing } from './EscalationCard';

export function EscalationScreen({
  route: { params },
}: ScreenProps<'Escalation'>) {
  const { t } = useTranslation();
  const query = useRead(
    'getEscalation',
    { params: { id: params.escalationId } },
    { enabled: useIsFocused(), refetchInterval: BADGE_POLL_MS },
  );
  return (
    <Screen grouped header={<PatientHeader title={t('escalations.one')} />}>
      {query.data ? (
        <Details escalation={query.data} />
      ) : (
        <Unloaded query={query} />
      )}
    </Screen>
  );
}

function Details({ escalation }: { escalation: Escalation }) {
  const { t } = useTranslation();
  const {
    state,
    note,
    findings,
    raisedBy,
    assignedTo,
    dueAt,
    seenAt,
    history,
  } = escalation;
  return (
    <Body footer={<EscalationActions escalation={escalation} />}>
      <Card>
        <Standing escalation={escalation} />
        <Text selectable>{note}</Text>
        <Divider />
        {raisedBy.id !== assignedTo.id && (
          <Detail
            label={t('escalations.raisedBy')}
            value={raisedBy.displayName}
          />
        )}
        <Detail
          label={t('escalations.assignedTo')}
          value={assignedTo.displayName}
        />
        {seenAt && (
          <Detail label={t('escalations.seen')} value={formatInstant(seenAt)} />
        )}
        {state === 'open' && (
          <Detail label={t('escalations.due')} value={formatInstant(dueAt)} />
        )}
      </Card>
      <Findings findings={findings} />
      <Card>
        <SectionLabel>{t('escalations.history')}</SectionLabel>
        {history.map((event, index) => (
          <Step key={index} event={event} />
        ))}
      </Card>
    </Body>
  );
}

function Step({
  event: { action, by, to, at, comment },
}: {
  event: EscalationEvent;
}) {
  const { t } = useTranslation();
  const wording = action === 'raised' && by.id === to?.id ? 'own' : action;
  return (
    <Stack>
      <Text variant="label">
        {t(`escalations.event.${wording}`, {
          by: by.displayName,
          to: to?.displayName ?? '',
        })}
      </Text>
      {comment ? <Text>{comment}</Text> : null}
      <Text variant="supporting" tone="muted">
        {formatInstant(at)}
      </Text>
    </Stack>
  );
}
