import { useMutation } from '@tanstack/react-query';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Mark } from '@/components/Mark';
import { Failure, Notice } from '@/components/Notice';
import { Body, Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTheme } from '@/constants/styles';
import { space } from '@/constants/theme';
import { ownFailure } from '@/services/failure';
import { signIn } from '@/services/sign-in';
import { isOnline } from '@/store/connection';
import { usePreferences } from '@/store/preferences';
import { useSessionState } from '@/store/session';

export function SignInScreen({ launchError }: { launchError: Error | null }) {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const endedBecause = useSessionState((state) => state.endedBecause);
  const attempt = useMutation({
    mutationFn: () =>
      isOnline() ? signIn() : Promise.reject(ownFailure('offline')),
  });

  return (
    <Screen>
      <Body>
        <Stack style={styles.corner}>
          <IconButton
            icon={dark ? Sun : Moon}
            label={t(dark ? 'auth.useLight' : 'auth.useDark')}
            onPress={() =>
              usePreferences.setState({ appearance: dark ? 'light' : 'dark' })
            }
          />
        </Stack>
        <Stack gap="xxl" style={styles.middle}>
          <Stack gap="lg" style={styles.brand}>
            <Mark size={96} />
            <Text
              role="heading"
              aria-level={1}
              centered
              style={styles.wordmark}
            >
              {t('common.appName')}
            </Text>
            <Text variant="section" tone="accent" centered>
              {t('auth.tagline')}
            </Text>
          </Stack>
          <Stack gap="lg">
            {endedBecause && (
              <Notice tone="info" message={t(`auth.ended.${endedBecause}`)} />
            )}
            <Button
              label={t('auth.signIn')}
              busy={attempt.isPending}
              onPress={() => attempt.mutate()}
            />
            <Failure error={attempt.isIdle ? launchError : attempt.error} />
            <Text variant="supporting" tone="muted" centered>
              {t('auth.noAccount')}
            </Text>
          </Stack>
        </Stack>
        <Text variant="caption" tone="muted" centered>
          {t('auth.privacy')}
        </Text>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  corner: { alignItems: 'flex-end' },
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingBottom: 64,
  },
  brand: { alignItems: 'center' },
  wordmark: {
    maxWidth: 300,
    marginTop: space.sm,
    fontSize: 22,
    lineHeight: 32,
    fontWeight: '300',
    letterSpacing: 4,
    textTransform: 'uppercase',
  },
});
