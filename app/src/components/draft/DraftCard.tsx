import type { DraftState, DraftSummary } from '@clinical-record/contract';
import { space, type Tone } from '@/constants/theme';
import { t } from '@/localization';
import { useStack } from '@/navigation/routes';
import { formatAgo } from '@/utils/dates';
import { dotted } from '@/utils/text';
import { Badge } from '../Badge';
import { ListCard } from '../Card';
import { FlagBadges } from '../evidence/Findings';
import { Row } from '../Stack';

const TONES: Record<DraftState, Tone> = {
  generating: 'info',
  ready: 'accent',
  refused: 'warning',
  escalated: 'warning',
  approved: 'success',
  rejected: 'muted',
  failed: 'danger',
};

export const StateBadge = ({ state }: { state: DraftState }) => (
  <Badge tone={TONES[state]} label={t(`drafts.state.${state}`)} />
);

export const describeDraft = ({
  tool,
  title,
  createdBy,
  createdAt,
}: DraftSummary) =>
  dotted(
    title !== t(`drafts.tool.${tool}`) && t(`drafts.tool.${tool}`),
    createdBy.displayName,
    formatAgo(createdAt),
  );

export function DraftCard({ draft }: { draft: DraftSummary }) {
  const stack = useStack();
  return (
    <ListCard
      title={draft.title}
      detail={describeDraft(draft)}
      onPress={() =>
        stack.navigate('DraftReview', {
          patientId: draft.patientId,
          draftId: draft.id,
        })
      }
    >
      <Row wrap gap="xs" style={{ marginTop: space.xs }}>
        <StateBadge state={draft.state} />
        <FlagBadges flags={draft.flags} />
      </Row>
    </ListCard>
  );
}
