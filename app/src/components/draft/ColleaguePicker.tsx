import type { Member } from '@clinical-record/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { makeStyles, pick } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import { itemsOf, useRead } from '@/services/hooks';
import { useSession } from '@/store/session';
import { Avatar } from '../Avatar';
import { Labelled } from '../Field';
import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { Unloaded } from '../States';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = {
  chosen?: Member;
  onChoose: (member: Member) => void;
  error?: string;
};

/** The practice's active members, with oneself last. */
export function ColleaguePicker({ chosen, onChoose, error }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const myId = useSession().profile.id;
  const team = useRead('listTeam', {}, { select: itemsOf });
  if (!team.data) return <Unloaded query={team} />;
  const members = team.data
    .filter(({ state }) => state === 'active')
    .sort((a, b) => Number(a.id === myId) - Number(b.id === myId));

  return (
    <Labelled required label={t('drafts.escalate.to')} error={error}>
      <Stack role="radiogroup" aria-label={t('drafts.escalate.to')} gap="xs">
        {members.map((member) => {
          const { id, displayName: name } = member;
          const picked = id === chosen?.id;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={picked}
              style={pick(styles, 'member', { picked })}
              onPress={() => onChoose(member)}
            >
              <Row gap="md">
                <Avatar name={name} size={30} />
                <Text variant="strong" style={{ flex: 1 }}>
                  {id === myId ? t('drafts.escalate.myself', { name }) : name}
                </Text>
                <Icon
                  icon={picked ? CircleCheck : Circle}
                  tone={picked ? 'accent' : 'muted'}
                />
              </Row>
            </Touchable>
          );
        })}
      </Stack>
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  member: {
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  picked: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
