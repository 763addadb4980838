import { openURL } from 'expo-linking';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Failure } from '@/components/Notice';
import { Body, Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { EmptyState } from '@/components/States';
import type { ScreenProps } from '@/navigation/routes';
import { accessOf } from '@/services/access';
import { useProfileCheck } from '@/services/upkeep';
import { useSession, useSessionState } from '@/store/session';
import { formatDate } from '@/utils/dates';
import { toast } from '@/utils/toast';

export function SubscriptionScreen({
  navigation,
}: ScreenProps<'Subscription'>) {
  const { t } = useTranslation();
  const session = useSession();
  const check = useProfileCheck(session);
  const { accountUrl, readOnlyUntil = '', practiceName } = session.profile;
  const access = accessOf(session);
  if (access === 'full') return null;

  async function checkAgain() {
    const { data, isSuccess } = await check.refetch();
    if (isSuccess && !data.subscriptionActive)
      toast.problem(t('auth.subscription.stillInactive'));
  }

  return (
    <Screen grouped>
      <Body>
        <EmptyState
          icon={Lock}
          tone="warning"
          title={t(
            access === 'unverified'
              ? 'auth.subscription.uncheckedTitle'
              : 'auth.subscription.title',
          )}
          message={t(`auth.subscription.${access}`, {
            practiceName,
            date: formatDate(readOnlyUntil),
          })}
        >
          <Stack gap="sm" style={{ alignSelf: 'stretch', marginTop: 12 }}>
            {accountUrl && (
              <Button
                role="link"
                label={t('auth.subscription.manage')}
                onPress={() => openURL(accountUrl)}
              />
            )}
            {access === 'readOnly' && (
              <Button
                variant="outlined"
                label={t('auth.subscription.view')}
                onPress={() =>
                  useSessionState.setState({ readOnlyAccepted: true })
                }
              />
            )}
            <Failure error={check.error} />
            <Button
              variant="plain"
              label={t('auth.subscription.check')}
              busy={check.isFetching}
              onPress={checkAgain}
            />
            <Button
              variant="plain"
              label={t('common.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </Stack>
        </EmptyState>
      </Body>
    </Screen>
  );
}
