import {
  endpoints,
  type Escalation,
  type Member,
} from '@clinical-record/contract';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ColleaguePicker } from '@/components/draft/ColleaguePicker';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { TextSheet } from '@/components/TextSheet';
import { useStack } from '@/navigation/routes';
import { useGuard } from '@/services/access';
import { useWrite } from '@/services/hooks';
import { toast } from '@/utils/toast';

type Props = { escalation: Escalation };
type SheetProps = Props & { onClose: () => void };

export function EscalationActions({ escalation }: Props) {
  const { t } = useTranslation();
  const stack = useStack();
  const { guard, unavailable } = useGuard();
  const [sheet, setSheet] = useState<'reassign' | 'resolve'>();
  const close = () => setSheet(undefined);
  const { patientId, draftId, entryId, state } = escalation;

  function subject() {
    if (draftId)
      return {
        label: t('escalations.openDraft'),
        onPress: () =>
          stack.navigate('DraftReview', { patientId, draftId }, { pop: true }),
      };
    if (entryId)
      return {
        label: t('escalations.openEntry'),
        onPress: () => stack.push('Entry', { patientId, entryId }),
      };
    return {
      label: t('escalations.openRecord'),
      onPress: () => stack.push('Patient', { patientId }),
    };
  }

  return (
    <>
      <Button
        variant={state === 'open' ? 'filled' : 'outlined'}
        {...subject()}
      />
      {state === 'open' && (
        <Row>
          {(['reassign', 'resolve'] as const).map((name) => (
            <Button
              key={name}
              compact
              variant="outlined"
              label={t(`escalations.${name}.label`)}
              style={{ flex: 1 }}
              unavailable={unavailable}
              onPress={guard(() => setSheet(name))}
            />
          ))}
        </Row>
      )}
      {sheet === 'reassign' && (
        <ReassignSheet escalation={escalation} onClose={close} />
      )}
      {sheet === 'resolve' && (
        <ResolveSheet escalation={escalation} onClose={close} />
      )}
    </>
  );
}

function ReassignSheet({ escalation: { id }, onClose }: SheetProps) {
  const { t } = useTranslation();
  const [colleague, setColleague] = useState<Member>();
  const [tried, setTried] = useState(false);
  const reassignment = useWrite('reassignEscalation', ({ assignedTo }) => {
    toast.done(
      t('escalations.reassign.done', { name: assignedTo.displayName }),
    );
    onClose();
  });

  return (
    <TextSheet
      title={t('escalations.reassign.title')}
      label={t('escalations.comment')}
      rule={endpoints.reassignEscalation.body.shape.comment.unwrap()}
      submitLabel={t('escalations.reassign.title')}
      action={reassignment}
      onAttempt={() => setTried(true)}
      onSubmit={(comment) =>
        colleague &&
        reassignment.mutate({
          params: { id },
          body: { assignedTo: colleague.id, comment: comment || undefined },
        })
      }
      onClose={onClose}
    >
      <Notice tone="info" icon={Phone} message={t('drafts.escalate.warning')} />
      <ColleaguePicker
        chosen={colleague}
        onChoose={setColleague}
        error={tried && !colleague ? t('drafts.escalate.choose') : undefined}
      />
    </TextSheet>
  );
}

function ResolveSheet({ escalation: { id, draftId }, onClose }: SheetProps) {
  const { t } = useTranslation();
  const resolution = useWrite('resolveEscalation', () => {
    toast.done(t('escalations.resolve.done'));
    onClose();
  });

  return (
    <TextSheet
      title={t('escalations.resolve.title')}
      message={draftId && t('escalations.resolve.draftStays')}
      label={t('escalations.comment')}
      rule={endpoints.resolveEscalation.body.shape.comment}
      submitLabel={t('escalations.resolve.title')}
      action={resolution}
      onSubmit={(comment) =>
        resolution.mutate({ params: { id }, body: { comment } })
      }
      onClose={onClose}
    />
  );
}
