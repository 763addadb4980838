import { openURL } from 'expo-linking';
import Users from 'lucide-react-native/icons/users';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card, Detail } from '@/components/Card';
import { Choices } from '@/components/Choices';
import { Header } from '@/components/Header';
import { MenuRow } from '@/components/MenuRow';
import { Body, Screen } from '@/components/Screen';
import { Row, Stack } from '@/components/Stack';
import { Heading, SectionLabel, Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/routes';
import { accessOf } from '@/services/access';
import { useProfileCheck } from '@/services/upkeep';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';
import { formatDate, formatInstant } from '@/utils/dates';
import { SignOutButton } from '../auth/SignOutButton';
import { PendingDeletion, RequestDeletion } from './Deletion';
import { PracticeExport } from './PracticeExport';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const session = useSession();
  const appearance = usePreferences((state) => state.appearance);
  const { displayName, email, role, sandbox, deletionRequest } =
    session.profile;
  const access = accessOf(session);
  const { refetch } = useProfileCheck(session);
  useEffect(() => void refetch(), [refetch]);

  return (
    <Screen grouped header={<Header large title={t('common.settings')} />}>
      <Body>
        {deletionRequest && <PendingDeletion request={deletionRequest} />}
        <Card>
          <Row gap="lg">
            <Avatar name={displayName} size={64} />
            <Stack grow gap="xs">
              <Heading>{displayName}</Heading>
              <Text variant="supporting" tone="muted">
                {email}
              </Text>
              <Row wrap gap="xs">
                <Badge tone="accent" label={t(`settings.role.${role}`)} />
                {sandbox && (
                  <Badge tone="warning" label={t('settings.sandbox')} />
                )}
              </Row>
            </Stack>
          </Row>
        </Card>
        <Subscription />
        {role === 'admin' && (access === 'full' || access === 'readOnly') && (
          <Card>
            <SectionLabel>{t('settings.practice')}</SectionLabel>
            {navigation.getState().routeNames.includes('Team') && (
              <MenuRow
                icon={Users}
                label={t('team.title')}
                hint={t('team.hint')}
                onPress={() => navigation.navigate('Team')}
              />
            )}
            <PracticeExport />
          </Card>
        )}
        <Card>
          <SectionLabel>{t('settings.appearance.title')}</SectionLabel>
          <Choices
            label={t('settings.appearance.title')}
            options={APPEARANCES.map((value) => ({
              value,
              label: t(`settings.appearance.${value}`),
            }))}
            value={appearance}
            onChange={(chosen) =>
              usePreferences.setState({ appearance: chosen })
            }
          />
        </Card>
        <SignOutButton />
        {!deletionRequest && <RequestDeletion />}
      </Body>
    </Screen>
  );
}

function Subscription() {
  const { t } = useTranslation();
  const {
    practiceName,
    subscriptionActive: active,
    subscriptionCheckedAt,
    readOnlyUntil,
    accountUrl,
  } = useSession().profile;
  return (
    <Card>
      <SectionLabel>{t('settings.subscription.title')}</SectionLabel>
      <Row spread top>
        <Text variant="rowTitle">{practiceName}</Text>
        <Badge
          tone={active ? 'success' : 'danger'}
          label={t(`settings.subscription.${active ? 'active' : 'inactive'}`)}
        />
      </Row>
      <Detail
        label={t('settings.subscription.checked')}
        value={formatInstant(subscriptionCheckedAt)}
      />
      {readOnlyUntil && (
        <Detail
          label={t('settings.subscription.viewUntil')}
          value={formatDate(readOnlyUntil)}
        />
      )}
      {accountUrl ? (
        <Button
          compact
          role="link"
          variant="outlined"
          label={t('auth.subscription.manage')}
          onPress={() => openURL(accountUrl)}
        />
      ) : (
        <Text variant="supporting" tone="muted">
          {t('settings.subscription.outside')}
        </Text>
      )}
    </Card>
  );
}
