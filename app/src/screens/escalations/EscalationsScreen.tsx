import { Escalation } from '@clinical-record/contract';
import { useIsFocused } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/components/Choices';
import { Header } from '@/components/Header';
import { List } from '@/components/List';
import { PatientHeader } from '@/components/record/PatientHeader';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { EmptyState } from '@/components/States';
import { space } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/routes';
import { usePages } from '@/services/hooks';
import { BADGE_POLL_MS } from '@/services/patients';
import { EscalationCard } from './EscalationCard';

const BOXES = ['assigned', 'raised'] as const;

/** My inbox, or with a patient everything that anyone has raised about them. */
export function EscalationsScreen({ route }: ScreenProps<'Escalations'>) {
  const { t } = useTranslation();
  const patientId = route.params?.patientId;
  const [myBox, setMyBox] = useState<(typeof BOXES)[number]>('assigned');
  const [state, setState] = useState<Escalation['state']>('open');
  const box = patientId ? 'all' : myBox;
  const escalations = usePages(
    'listEscalations',
    { query: { box, state, patientId } },
    { enabled: useIsFocused(), refetchInterval: BADGE_POLL_MS },
  );
  const title = t('common.escalations');

  return (
    <Screen
      grouped
      header={
        patientId ? (
          <PatientHeader title={title} />
        ) : (
          <Header large title={title} />
        )
      }
    >
      <Stack
        gap="sm"
        style={{ paddingHorizontal: space.lg, paddingTop: space.md }}
      >
        {!patientId && (
          <Choices
            label={t('escalations.boxes')}
            options={BOXES.map((value) => ({
              value,
              label: t(`escalations.box.${value}`),
            }))}
            value={myBox}
            onChange={setMyBox}
          />
        )}
        <Choices
          variant={patientId ? 'segments' : 'chips'}
          label={t('escalations.states')}
          options={Escalation.shape.state.options.map((value) => ({
            value,
            label: t(`escalations.state.${value}`),
          }))}
          value={state}
          onChange={setState}
        />
      </Stack>
      <List
        query={escalations}
        row={(escalation) => <EscalationCard escalation={escalation} />}
        empty={
          <EmptyState
            icon={Inbox}
            message={t(`escalations.empty.${state}.${box}`)}
          />
        }
      />
    </Screen>
  );
}
