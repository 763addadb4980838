import { limits } from '@clinical-record/contract';
import { useIsFocused } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FloatingButton, IconButton } from '@/components/Button';
import { EscalationsButton } from '@/components/EscalationsButton';
import { List } from '@/components/List';
import { Mark } from '@/components/Mark';
import { Banner } from '@/components/Notice';
import { PatientCard } from '@/components/record/PatientCard';
import { Screen } from '@/components/Screen';
import { SearchBox } from '@/components/SearchBox';
import { Row, Stack } from '@/components/Stack';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/routes';
import { useGuard } from '@/services/access';
import { useRead } from '@/services/hooks';
import { BADGE_POLL_MS, usePatients } from '@/services/patients';
import { useOnline } from '@/store/connection';
import { useSession } from '@/store/session';
import { useDebounced } from '@/utils/use-debounced';
import { UnsentDictations, UnsentEdits } from './UnsentWork';

export function PatientListScreen({ navigation }: ScreenProps<'Patients'>) {
  const { t } = useTranslation();
  const { profile } = useSession();
  const focused = useIsFocused();
  const online = useOnline();
  const { guard, unavailable } = useGuard();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const patients = usePatients(search, focused);
  const escalations = useRead(
    'countEscalations',
    {},
    { enabled: focused, refetchInterval: BADGE_POLL_MS },
  );

  const header = (
    <Row style={styles.header}>
      <Mark size={36} />
      <Stack grow style={styles.titles}>
        <Text
          role="heading"
          aria-level={1}
          variant="title"
          maxFontSizeMultiplier={1.4}
        >
          {t('patients.title')}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {profile.practiceName}
        </Text>
      </Stack>
      <EscalationsButton count={escalations.data?.open} />
      <IconButton
        icon={Settings}
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );

  return (
    <Screen grouped header={header}>
      {profile.sandbox && (
        <Banner
          tone="accent"
          icon={FlaskConical}
          message={t('patients.sandbox')}
        />
      )}
      <UnsentDictations />
      <UnsentEdits />
      <View style={styles.search}>
        <SearchBox
          label={t('patients.search')}
          maxLength={limits.nameChars}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <List
        query={patients}
        row={(patient) => (
          <PatientCard
            patient={patient}
            onPress={() =>
              navigation.navigate('Patient', { patientId: patient.id })
            }
          />
        )}
        empty={
          search ? (
            <EmptyState
              icon={SearchX}
              title={t('patients.noMatch', { search })}
              message={online ? undefined : t('patients.noMatchOffline')}
            />
          ) : (
            <EmptyState icon={Users} message={t('patients.empty')} />
          )
        }
      />
      <FloatingButton
        icon={Plus}
        label={t('patients.add')}
        unavailable={unavailable}
        onPress={guard(() => navigation.navigate('PatientForm'))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 0,
    padding: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  titles: { marginLeft: space.md },
  search: { paddingHorizontal: space.lg, paddingTop: space.md },
});
