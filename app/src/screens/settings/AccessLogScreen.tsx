import dayjs from 'dayjs';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { List } from '@/components/List';
import { PatientHeader } from '@/components/record/PatientHeader';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { usePatientId } from '@/navigation/routes';
import { usePages } from '@/services/hooks';
import { formatInstant } from '@/utils/dates';
import { capitalised } from '@/utils/text';
import { visitsOf, type Visit } from './visits';

const EVENTS_PER_PAGE = 200;

export function AccessLogScreen() {
  const { t } = useTranslation();
  const events = usePages('listAccess', {
    params: { id: usePatientId() },
    query: { limit: EVENTS_PER_PAGE },
  });
  return (
    <Screen grouped header={<PatientHeader title={t('access.title')} />}>
      <List
        query={{ ...events, data: events.data && visitsOf(events.data) }}
        row={(visit) => <VisitCard visit={visit} />}
        empty={<EmptyState icon={ScrollText} message={t('access.empty')} />}
        ListFooterComponent={
          events.hasNextPage ? (
            <Button
              variant="plain"
              label={t('access.earlier')}
              busy={events.isFetchingNextPage}
              onPress={() => events.fetchNextPage()}
            />
          ) : null
        }
      />
    </Screen>
  );
}

function VisitCard({ visit: { by, from, to, actions } }: { visit: Visit }) {
  const { t } = useTranslation();
  const until = dayjs(to).isSame(from, 'minute')
    ? ''
    : dayjs(to).format('–HH:mm');
  const wording = (action: string) =>
    t(`access.actions.${action}`, {
      defaultValue: capitalised(action.replace(/[._]/g, ' ')),
    });
  return (
    <ListCard title={by.displayName} detail={formatInstant(from) + until}>
      {[...new Set(actions.map(wording))].map((words) => (
        <Text key={words} variant="supporting">
          {words}
        </Text>
      ))}
    </ListCard>
  );
}
