import type { Member } from '@clinical-record/contract';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { FloatingButton } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Header } from '@/components/Header';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { EmptyState } from '@/components/States';
import { space } from '@/constants/theme';
import { useGuard } from '@/services/access';
import { itemsOf, useRead } from '@/services/hooks';
import { useSession } from '@/store/session';
import { InviteSheet } from './InviteSheet';
import { MemberSheet, RemoveDialog } from './MemberSheet';

export function TeamScreen() {
  const { t } = useTranslation();
  const { id: myId, role, practiceName } = useSession().profile;
  const { guard, unavailable } = useGuard();
  const team = useRead('listTeam', {}, { select: itemsOf });
  const [inviting, setInviting] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const [removing, setRemoving] = useState<Member>();
  // An admin who steps down here keeps the list, and loses its controls.
  const admin = role === 'admin';
  const open = team.data?.find(({ id }) => id === openId);

  function askToRemove() {
    setOpenId(undefined);
    setRemoving(open);
  }

  const row = ({ id, displayName: name, email, role, state }: Member) => (
    <ListCard
      title={id === myId ? t('drafts.escalate.myself', { name }) : name}
      detail={email}
      leading={<Avatar name={name} />}
      onPress={admin ? guard(() => setOpenId(id)) : undefined}
    >
      <Row wrap gap="xs" style={{ marginTop: space.xs }}>
        <Badge
          tone={role === 'admin' ? 'accent' : 'muted'}
          label={t(`settings.role.${role}`)}
        />
        {state === 'invited' && (
          <Badge tone="warning" label={t('team.invited')} />
        )}
      </Row>
    </ListCard>
  );

  return (
    <Screen
      grouped
      header={<Header large title={t('team.title')} subtitle={practiceName} />}
    >
      <List
        query={team}
        row={row}
        empty={<EmptyState icon={Users} message={t('team.empty')} />}
      />
      {admin && (
        <FloatingButton
          icon={UserPlus}
          label={t('team.invite.label')}
          unavailable={unavailable}
          onPress={guard(() => setInviting(true))}
        />
      )}
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {admin && open && (
        <MemberSheet
          member={open}
          onRemove={open.id === myId ? undefined : askToRemove}
          onClose={() => setOpenId(undefined)}
        />
      )}
      {removing && (
        <RemoveDialog
          member={removing}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Screen>
  );
}
