import {
  draftAllows,
  Reason,
  seenIn,
  type Draft,
} from '@clinical-record/contract';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Siren from 'lucide-react-native/icons/siren';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '@/components/Button';
import { EscalateSheet } from '@/components/draft/EscalateSheet';
import { Failure } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { TextSheet } from '@/components/TextSheet';
import { space } from '@/constants/theme';
import { useStack } from '@/navigation/routes';
import { useGuard } from '@/services/access';
import { call } from '@/services/api';
import { refreshAll, useWrite } from '@/services/hooks';
import { useSession } from '@/store/session';
import { toast } from '@/utils/toast';
import { DismissButton } from './DismissButton';
import { DraftStatus } from './DraftStatus';
import type { DraftEditor } from './use-draft-editor';

type Props = {
  draft: Draft;
  editor: DraftEditor;
  openNextBlank?: () => void;
  showNotices: () => void;
};

export function DraftActions({
  draft,
  editor,
  openNextBlank,
  showNotices,
}: Props) {
  const { t } = useTranslation();
  const stack = useStack();
  const { draftEdits } = useSession();
  const { guard, unavailable } = useGuard();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const [sheet, setSheet] = useState<'reject' | 'escalate'>();
  const close = () => setSheet(undefined);
  const { id, patientId } = draft;
  const approvable = draftAllows(draft.state, 'approve');
  const advised = draft.escalate && !draft.escalationId;

  const approval = useMutation({
    async mutationFn() {
      if (editor.changedByOther)
        throw new Error(t('drafts.changed.settleFirst'));
      // Taken before the save, so that a flag raised by the last edit is not passed unseen.
      const seen = seenIn(draft);
      const { version } = await editor.flush();
      return call('approveDraft', { params: { id }, body: { version, seen } });
    },
    onSuccess({ entryId }) {
      toast.done(t('drafts.approve.done'));
      if (draft.tool === 'report')
        stack.replace('Report', { patientId, entryId: entryId! });
      else stack.popTo('Patient', { patientId, screen: 'Record' });
    },
    onError: showNotices,
    onSettled: refreshAll,
  });
  const { reset } = approval;
  useEffect(() => {
    if (!editor.changedByOther) reset();
  }, [editor.changedByOther, reset]);

  const rejection = useWrite('rejectDraft', async () => {
    await draftEdits.remove(id);
    toast.done(t('drafts.reject.done'));
    close();
    showNotices();
  });

  return (
    <>
      <Failure error={approval.error} />
      {approvable && (
        <Row style={openNextBlank ? styles.withButton : styles.alone}>
          <DraftStatus
            draft={draft}
            editor={editor}
            centered={!openNextBlank}
          />
          {openNextBlank && (
            <Button
              variant="plain"
              icon={TextCursorInput}
              label={t('drafts.nextBlank')}
              onPress={openNextBlank}
            />
          )}
        </Row>
      )}
      {approvable && !typing && (
        <Button
          variant={draft.escalate ? 'outlined' : 'filled'}
          icon={Check}
          label={t('drafts.approve.label')}
          busy={approval.isPending}
          unavailable={unavailable}
          onPress={guard(approval.mutate)}
        />
      )}
      <Row style={typing && styles.hidden}>
        {approvable ? (
          <Button
            compact
            variant="outlined"
            tone="danger"
            label={t('drafts.reject.label')}
            style={styles.half}
            unavailable={unavailable}
            onPress={guard(() => setSheet('reject'))}
          />
        ) : (
          <DismissButton draft={draft} style={styles.half} />
        )}
        <Button
          compact
          variant={advised ? 'filled' : 'outlined'}
          tone="warning"
          icon={Siren}
          label={t('drafts.escalate.label')}
          aria-label={t(
            advised ? 'drafts.escalate.advised' : 'drafts.escalate.label',
          )}
          style={styles.half}
          unavailable={unavailable}
          onPress={guard(() => setSheet('escalate'))}
        />
      </Row>
      {sheet === 'reject' && (
        <TextSheet
          title={t('drafts.reject.title')}
          message={t('drafts.reject.message')}
          label={t('common.reason')}
          rule={Reason.shape.reason}
          tone="danger"
          submitLabel={t('drafts.reject.title')}
          action={rejection}
          onSubmit={(reason) =>
            rejection.mutate({ params: { id }, body: { reason } })
          }
          onClose={close}
        />
      )}
      {sheet === 'escalate' && (
        <EscalateSheet
          findings={draft.findings}
          prepare={async () => (await editor.flush()).id}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  alone: { justifyContent: 'center' },
  withButton: { justifyContent: 'space-between', marginVertical: -space.sm },
  half: { flex: 1 },
  hidden: { display: 'none' },
});
