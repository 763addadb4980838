import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';
import { IconButton } from '@/components/Button';
import { EscalationsButton } from '@/components/EscalationsButton';
import { Icon } from '@/components/Icon';
import { PatientHeader } from '@/components/record/PatientHeader';
import { Screen } from '@/components/Screen';
import { Unloaded } from '@/components/States';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/constants/styles';
import { patientTabs } from '@/screens/tabs';
import { useGuard } from '@/services/access';
import { failedWith } from '@/services/failure';
import { usePatient } from '@/services/patients';
import { useRecording } from '@/store/activity';
import { useIsFocused } from '@react-navigation/native';
import { usePatientId, useStack, type TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function PatientTabs() {
  const { t } = useTranslation();
  const stack = useStack();
  const patientId = usePatientId();
  const query = usePatient(patientId, useIsFocused());
  const { guard } = useGuard();
  const patient = failedWith(query.error, 'not_found') ? undefined : query.data;

  const actions = patient && (
    <>
      <IconButton
        icon={Pencil}
        label={t('patients.form.editTitle')}
        onPress={guard(() => stack.navigate('PatientForm', { patientId }))}
      />
      <EscalationsButton
        count={patient.openEscalations}
        patientId={patientId}
      />
    </>
  );

  return (
    <Screen header={<PatientHeader actions={actions} />}>
      {patient ? (
        <Tabs.Navigator
          backBehavior="none"
          screenOptions={{ headerShown: false }}
          tabBar={(props) => <TabBar {...props} />}
          screenLayout={({ children }) => (
            <OnlyWhenFocused>{children}</OnlyWhenFocused>
          )}
        >
          {patientTabs.map(({ name, screen }) => (
            <Tabs.Screen key={name} name={name} component={screen} />
          ))}
        </Tabs.Navigator>
      ) : (
        <Unloaded query={query} />
      )}
    </Screen>
  );
}

/** On the web a tab left behind could otherwise still take the keyboard's focus. */
function OnlyWhenFocused({ children }: ViewProps) {
  const shown = useIsFocused() || Platform.OS !== 'web';
  return (
    <View style={{ flex: 1, display: shown ? 'flex' : 'none' }}>
      {children}
    </View>
  );
}

function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const patientId = usePatientId();
  const recording = useRecording((now) => now.patientId === patientId);

  return (
    <View role="tablist" style={styles.bar}>
      {patientTabs.map(({ name, icon }, index) => {
        const selected = state.index === index;
        const tone =
          recording && name === 'Scribe'
            ? 'danger'
            : selected
              ? 'accent'
              : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={t(`record.tabs.${name}.name`)}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <View style={[styles.pill, selected && styles.selected]}>
              <Icon icon={icon} size={21} tone={tone} />
            </View>
            <Text
              tone={tone}
              allowFontScaling={false}
              style={[styles.label, selected && styles.bold]}
            >
              {t(`record.tabs.${name}.short`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', gap: 2 },
  pill: { paddingHorizontal: 11, paddingVertical: 4, borderRadius: 15 },
  selected: { backgroundColor: colors.accentTint },
  label: { fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
  bold: { fontWeight: '600' },
}));
