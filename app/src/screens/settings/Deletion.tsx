import {
  DeletionScope,
  limits,
  type DeletionRequest,
} from '@clinical-record/contract';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Choices } from '@/components/Choices';
import { Dialog } from '@/components/Dialog';
import { Failure, Notice } from '@/components/Notice';
import { useWrite } from '@/services/hooks';
import { useSession } from '@/store/session';
import { formatInstant } from '@/utils/dates';
import { toast } from '@/utils/toast';

export function RequestDeletion() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        tone="danger"
        icon={Trash}
        label={t('settings.deletion.label')}
        onPress={() => setAsking(true)}
      />
      {asking && <DeletionDialog onClose={() => setAsking(false)} />}
    </>
  );
}

function DeletionDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { role, displayName, practiceName } = useSession().profile;
  const [scope, setScope] = useState<DeletionRequest['scope']>('account');
  const name = scope === 'account' ? displayName : practiceName;
  const request = useWrite('requestDeletion', () => {
    toast.done(t('settings.deletion.requested'));
    onClose();
  });

  return (
    <Dialog
      destructive
      title={t('settings.deletion.label')}
      message={t('settings.deletion.grace', {
        days: limits.practiceDeletionGraceDays,
      })}
      typeToConfirm={{
        label: t('settings.deletion.type', { name }),
        text: name,
      }}
      confirmLabel={t(`settings.deletion.confirm.${scope}`)}
      busy={request.isPending}
      error={request.error}
      onConfirm={() => request.mutate({ body: { scope } })}
      onCancel={onClose}
    >
      {role === 'admin' && (
        <Choices
          label={t('settings.deletion.what')}
          options={DeletionScope.options.map((value) => ({
            value,
            label: t(`settings.deletion.scope.${value}`),
          }))}
          value={scope}
          onChange={(chosen) => {
            request.reset();
            setScope(chosen);
          }}
        />
      )}
      <Notice
        tone="danger"
        message={t(`settings.deletion.effect.${scope}`, { practiceName })}
      />
    </Dialog>
  );
}

export function PendingDeletion({
  request: { id, scope, dueAt },
}: {
  request: DeletionRequest;
}) {
  const { t } = useTranslation();
  const mayCancel =
    useSession().profile.role === 'admin' || scope === 'account';
  const cancellation = useWrite('cancelDeletion', () =>
    toast.done(t('settings.deletion.cancelled')),
  );
  return (
    <Notice
      tone="danger"
      icon={Trash}
      title={t(`settings.deletion.pending.${scope}`, {
        date: formatInstant(dueAt),
      })}
      message={mayCancel ? undefined : t('settings.deletion.askAdmin')}
    >
      <Failure error={cancellation.error} />
      {mayCancel && (
        <Button
          compact
          variant="outlined"
          tone="danger"
          label={t('settings.deletion.cancel')}
          busy={cancellation.isPending}
          onPress={() => cancellation.mutate({ params: { id } })}
        />
      )}
    </Notice>
  );
}
