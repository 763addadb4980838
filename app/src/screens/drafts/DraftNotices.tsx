import type { Draft, Section } from '@clinical-record/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useStack } from '@/navigation/routes';
import { useRead } from '@/services/hooks';
import { formatInstant } from '@/utils/dates';
import { dotted } from '@/utils/text';
import { changedFrom, type DraftEditor } from './use-draft-editor';

export function Decision({
  draft: { state, decidedBy, decidedAt, rejectReason, patientId, entryId },
}: {
  draft: Draft;
}) {
  const { t } = useTranslation();
  const stack = useStack();
  const name = decidedBy?.displayName ?? '';
  const message = dotted(decidedAt && formatInstant(decidedAt), rejectReason);

  if (state === 'rejected') {
    return (
      <Notice
        tone="muted"
        icon={CircleX}
        title={t('drafts.reject.by', { name })}
        message={message}
      />
    );
  }
  if (state !== 'approved' || !entryId) return null;
  return (
    <Notice
      tone="success"
      icon={CircleCheck}
      title={t('drafts.approve.by', { name })}
      message={message}
    >
      <Button
        variant="plain"
        tone="success"
        label={t('drafts.approve.open')}
        onPress={() => stack.push('Entry', { patientId, entryId })}
      />
    </Notice>
  );
}

/** What was asked of whom. Reading it marks the escalation as seen by its assignee. */
export function OpenEscalation({ id }: { id: string }) {
  const { t } = useTranslation();
  const stack = useStack();
  const escalation = useRead('getEscalation', { params: { id } }).data;
  if (!escalation) return null;
  const { patientId, raisedBy, assignedTo, urgency, note } = escalation;
  return (
    <Notice
      tone="info"
      icon={Siren}
      title={t('drafts.escalate.open', {
        from: raisedBy.displayName,
        to: assignedTo.displayName,
      })}
      aside={t(`drafts.escalate.urgencies.${urgency}`)}
      message={note}
    >
      <Button
        variant="plain"
        tone="info"
        label={t('escalations.open')}
        onPress={() =>
          stack.navigate(
            'Escalation',
            { patientId, escalationId: id },
            { pop: true },
          )
        }
      />
    </Notice>
  );
}

export function ColleagueChange({
  draft,
  editor,
}: {
  draft: Draft;
  editor: DraftEditor;
}) {
  const { t } = useTranslation();
  const name = draft.editedBy?.displayName ?? t('drafts.changed.colleague');

  return (
    <Notice
      role="alert"
      tone="warning"
      icon={Users}
      title={t('drafts.changed.title', { name })}
      message={t(
        editor.unsaved ? 'drafts.changed.clash' : 'drafts.changed.message',
      )}
    >
      <Quoted sections={changedFrom(editor.base, draft.content)} />
      <Button
        compact
        tone="warning"
        label={t(
          editor.unsaved ? 'drafts.changed.takeTheirs' : 'drafts.changed.read',
        )}
        onPress={editor.takeTheirs}
      />
      {editor.unsaved && (
        <Button
          variant="plain"
          tone="warning"
          label={t('drafts.changed.keepMine')}
          onPress={editor.keepMine}
        />
      )}
    </Notice>
  );
}

export function LateEdits({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation();
  if (editor.tooLate.length === 0) return null;
  return (
    <Notice
      role="alert"
      tone="warning"
      title={t('drafts.saving.tooLate')}
      message={t('drafts.saving.tooLateMessage')}
    >
      <Quoted sections={editor.tooLate} />
      <Button
        variant="plain"
        tone="warning"
        label={t('common.discard')}
        onPress={editor.takeTheirs}
      />
    </Notice>
  );
}

function Quoted({ sections }: { sections: Section[] }) {
  return sections.map(({ heading, text }, index) => (
    <Card key={index}>
      {heading !== '' && <Text variant="strong">{heading}</Text>}
      <Text selectable>{text}</Text>
    </Card>
  ));
}
