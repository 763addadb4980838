import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '@/constants/styles';
import { blockedScreens, stackScreens } from '@/screens/registry';
import { accessOf } from '@/services/access';
import { useSession, useSessionState } from '@/store/session';
import { PatientIdContext, type StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

// The browser's Back button works, and the address says nothing of a patient.
const linking: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

type Subject = {
  patientId?: string;
  entryId?: string;
  draftId?: string;
  documentId?: string;
  escalationId?: string;
};

/** A screen belongs to one subject, so another patient never inherits its state. */
function subjectOf({ params }: { params?: object }) {
  const { patientId, entryId, draftId, documentId, escalationId }: Subject =
    params ?? {};
  return [patientId, entryId, draftId, documentId, escalationId].join();
}

export function RootStack() {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const access = accessOf(useSession());
  const readOnlyAccepted = useSessionState((state) => state.readOnlyAccepted);
  const open = access === 'full' || (access === 'readOnly' && readOnlyAccepted);
  const base = dark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      key={String(open)}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <PatientIdContext
            value={(route.params as Subject | undefined)?.patientId ?? ''}
          >
            {children}
          </PatientIdContext>
        )}
      >
        {Object.entries(open ? stackScreens : blockedScreens).map(
          ([name, screen]) => (
            <Stack.Screen
              key={name}
              name={name as keyof StackRoutes}
              component={screen as ComponentType}
              getId={subjectOf}
            />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
