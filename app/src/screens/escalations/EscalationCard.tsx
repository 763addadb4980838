import { flaggedBy, type Escalation } from '@clinical-record/contract';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { FlagBadges } from '@/components/evidence/Findings';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useStack } from '@/navigation/routes';
import { formatAgo } from '@/utils/dates';
import { dotted } from '@/utils/text';

const URGENCY_TONES = {
  now: 'danger',
  today: 'warning',
  routine: 'info',
} as const;

type Props = { escalation: Escalation };

export function Standing({
  escalation: { state, urgency, overdue, seenAt },
}: Props) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      {state === 'resolved' ? (
        <Badge tone="success" label={t('escalations.state.resolved')} />
      ) : (
        <>
          <Badge
            tone={URGENCY_TONES[urgency]}
            label={t(`drafts.escalate.urgencies.${urgency}`)}
          />
          {overdue && (
            <Badge
              tone="danger"
              icon={ClockAlert}
              label={t('escalations.overdue')}
            />
          )}
          {seenAt ? (
            <Badge icon={Eye} label={t('escalations.seen')} />
          ) : (
            <Badge
              tone="accent"
              icon={EyeOff}
              label={t('escalations.unseen')}
            />
          )}
        </>
      )}
    </Row>
  );
}

export function EscalationCard({ escalation }: Props) {
  const { t } = useTranslation();
  const stack = useStack();
  const { id, patientId, patientName, note, resolution, raisedBy, assignedTo } =
    escalation;
  const { flags } = flaggedBy(escalation.findings);
  const route =
    raisedBy.id === assignedTo.id
      ? t('escalations.own', { name: assignedTo.displayName })
      : t('escalations.route', {
          from: raisedBy.displayName,
          to: assignedTo.displayName,
        });

  return (
    <Card
      onPress={() =>
        stack.navigate('Escalation', { patientId, escalationId: id })
      }
    >
      <Standing escalation={escalation} />
      <Stack gap="xs">
        <Text variant="rowTitle">{patientName}</Text>
        <Text numberOfLines={3}>{note}</Text>
        {resolution && (
          <Text variant="supporting" tone="success" numberOfLines={2}>
            {resolution}
          </Text>
        )}
      </Stack>
      {flags.length > 0 && (
        <Row wrap gap="xs">
          <FlagBadges flags={flags} />
        </Row>
      )}
      <Text variant="supporting" tone="muted">
        {dotted(
          route,
          formatAgo(escalation.resolvedAt ?? escalation.createdAt),
        )}
      </Text>
    </Card>
  );
}
