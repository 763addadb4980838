import type { Member } from '@clinical-record/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/components/Choices';
import { Dialog } from '@/components/Dialog';
import { Labelled } from '@/components/Field';
import { MenuRow } from '@/components/MenuRow';
import { Failure } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useWrite } from '@/services/hooks';
import { toast } from '@/utils/toast';
import { roleOptions } from './InviteSheet';
import { OneTimeLink } from './OneTimeLink';

type Props = { member: Member; onClose: () => void };

export function MemberSheet({
  member,
  onClose,
  onRemove,
}: Props & { onRemove?: () => void }) {
  const { t } = useTranslation();
  const roleChange = useWrite('changeRole');
  const link = useWrite('resetPassword');
  const params = { id: member.id };

  return (
    <Sheet title={member.displayName} onClose={onClose}>
      {link.data ? (
        <OneTimeLink member={member} url={link.data.resetUrl} />
      ) : (
        <>
          <Labelled
            label={t('team.role')}
            hint={t('team.roleHint')}
            error={roleChange.error?.message}
          >
            <Choices
              label={t('team.role')}
              options={roleOptions()}
              value={member.role}
              onChange={(role) =>
                role !== member.role &&
                roleChange.mutate({ params, body: { role } })
              }
            />
          </Labelled>
          <MenuRow
            icon={KeyRound}
            label={t(`team.link.${member.state}.make`)}
            busy={link.isPending}
            onPress={() => link.mutate({ params })}
          />
          <Failure error={link.error} />
          {onRemove && (
            <MenuRow
              icon={UserMinus}
              tone="danger"
              label={t('team.remove.label')}
              onPress={onRemove}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

export function RemoveDialog({
  member: { id, state, displayName: name },
  onClose,
}: Props) {
  const { t } = useTranslation();
  const removal = useWrite('removeMember', () => {
    toast.done(t('team.remove.done', { name }));
    onClose();
  });
  return (
    <Dialog
      destructive
      title={t('team.remove.title', { name })}
      message={t(`team.remove.${state}`)}
      confirmLabel={t('team.remove.confirm')}
      busy={removal.isPending}
      error={removal.error}
      onConfirm={() => removal.mutate({ params: { id } })}
      onCancel={onClose}
    />
  );
}
