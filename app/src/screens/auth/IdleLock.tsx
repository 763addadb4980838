import Lock from 'lucide-react-native/icons/lock';
import {
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { EmptyState } from '@/components/States';
import { useTheme } from '@/constants/styles';
import { signOut } from '@/services/sign-in';
import { activity, noteActivity, useRecording } from '@/store/activity';
import { deviceLock } from '@/utils/device-lock';

const CHECK_MS = 5_000;

const idleTooLong = () =>
  Date.now() - activity.getState().at > deviceLock.idleMinutes * 60_000;

async function passLock(prompt: string) {
  const lockable = await deviceLock.isSet();
  if (!lockable) await signOut('idle');
  const passed = lockable && (await deviceLock.unlock(prompt));
  if (passed) noteActivity();
  return passed;
}

/**
 * Covers the app after idle time until the device's own unlock passes. What is
 * beneath stays mounted, so typed text and a recording carry on.
 */
export function IdleLock({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [locked, setLocked] = useState(idleTooLong);

  const unlock = () =>
    void passLock(t('auth.lock.prompt')).then((passed) => setLocked(!passed));

  const onLocked = useEffectEvent(() => {
    Keyboard.dismiss();
    if (AppState.currentState === 'active') unlock();
  });

  useEffect(() => {
    if (locked) return onLocked();
    function check() {
      if (useRecording.getState().patientId) noteActivity();
      if (idleTooLong()) setLocked(true);
    }
    const timer = setInterval(check, CHECK_MS);
    const listener = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, [locked]);

  return (
    <Stack grow>
      <Stack
        grow
        aria-hidden={locked}
        onStartShouldSetResponderCapture={() => {
          if (!locked) noteActivity();
          return false;
        }}
      >
        {children}
      </Stack>
      {locked && (
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
        >
          <EmptyState
            icon={Lock}
            title={t('auth.lock.title')}
            message={t('auth.lock.message')}
          >
            <Button label={t('auth.lock.unlock')} onPress={unlock} />
          </EmptyState>
        </View>
      )}
    </Stack>
  );
}
