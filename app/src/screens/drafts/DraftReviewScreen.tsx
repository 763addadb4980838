import { limits, type Draft } from '@clinical-record/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Failure } from '@/components/Notice';
import { PatientHeader } from '@/components/record/PatientHeader';
import { Body, Screen } from '@/components/Screen';
import { EmptyState, Loading, Unloaded } from '@/components/States';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/routes';
import { useGuard } from '@/services/access';
import { showDraft, useDraft } from '@/services/drafts';
import { failedWith } from '@/services/failure';
import { useRead, useWrite } from '@/services/hooks';
import { useSession } from '@/store/session';
import { DismissButton } from './DismissButton';
import { WrittenDraft } from './WrittenDraft';

export function DraftReviewScreen({
  route: { params },
}: ScreenProps<'DraftReview'>) {
  const { t } = useTranslation();
  const query = useDraft(params.patientId, params.draftId);
  const gone = failedWith(query.error, 'not_found');
  const draft = gone ? undefined : query.data;
  const { draftEdits } = useSession();

  useEffect(() => {
    if (gone) void draftEdits.remove(params.draftId);
  }, [gone, draftEdits, params.draftId]);

  function body() {
    if (!draft) return <Unloaded query={query} />;
    if (draft.state === 'generating') return <Generating draft={draft} />;
    if (draft.state === 'failed') return <Failed draft={draft} />;
    return <WrittenDraft draft={draft} />;
  }

  return (
    <Screen grouped header={<PatientHeader title={t('drafts.title')} />}>
      {body()}
    </Screen>
  );
}

function Generating({
  draft: { stage = 'drafting', recordingId = '' },
}: {
  draft: Draft;
}) {
  const { t } = useTranslation();
  const transcribing = stage === 'transcribing' && recordingId !== '';
  const recording = useRead(
    'getRecording',
    { params: { id: recordingId } },
    { enabled: transcribing, refetchInterval: limits.draftPollSeconds * 1000 },
  );
  const percent = Math.round((recording.data?.progress ?? 0) * 100);

  return (
    <Loading
      title={t('drafts.state.generating')}
      message={
        transcribing && percent > 0
          ? t('drafts.stage.transcribed', { percent })
          : t(`drafts.stage.${stage}`)
      }
    >
      <Text variant="supporting" tone="muted" centered>
        {t('drafts.stage.mayLeave')}
      </Text>
    </Loading>
  );
}

function Failed({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { guard, unavailable } = useGuard();
  const retry = useWrite('retryDraft', showDraft);
  const footer = (
    <>
      <Failure error={retry.error} />
      <Button
        label={t('common.retry')}
        busy={retry.isPending}
        unavailable={unavailable}
        onPress={guard(() => retry.mutate({ params: { id: draft.id } }))}
      />
      <DismissButton draft={draft} />
    </>
  );
  return (
    <Body footer={footer}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('drafts.failed')}
        message={draft.failureReason}
      />
    </Body>
  );
}
