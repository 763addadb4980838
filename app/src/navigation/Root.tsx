import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { Loading } from '@/components/States';
import { useTheme } from '@/constants/styles';
import { IdleLock } from '@/screens/auth/IdleLock';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { useDictationSender } from '@/services/dictations';
import { resumeSignIn } from '@/services/sign-in';
import { useConnectionWatch, useProfileCheck } from '@/services/upkeep';
import { SessionContext, useSessionState, type Session } from '@/store/session';
import { identifyForCrashReports, reportError } from '@/utils/crash-reports';
import { deviceLock } from '@/utils/device-lock';
import { RootStack } from './RootStack';

/** Chooses the first screen once the stored sign-in has been read. */
export function Root() {
  const session = useSessionState((state) => state.session);
  const [launch, setLaunch] = useState<{ error: Error | null }>();
  useConnectionWatch();

  useEffect(() => {
    deviceLock.hideFromAppSwitcher().catch(reportError);
    resumeSignIn().then(
      () => setLaunch({ error: null }),
      (error) => setLaunch({ error }),
    );
  }, []);

  if (!launch) return <Loading />;
  if (!session) return <SignInScreen launchError={launch.error} />;
  return <SignedIn key={session.token} session={session} />;
}

function SignedIn({ session }: { session: Session }) {
  const { dark } = useTheme();
  const userId = session.profile.id;
  useProfileCheck(session);
  useDictationSender(session);

  useEffect(() => {
    identifyForCrashReports(userId).catch(reportError);
  }, [userId]);

  return (
    <SessionContext value={session}>
      <IdleLock>
        <PaperProvider theme={dark ? MD3DarkTheme : MD3LightTheme}>
          <BottomSheetModalProvider>
            <RootStack />
          </BottomSheetModalProvider>
        </PaperProvider>
      </IdleLock>
    </SessionContext>
  );
}
