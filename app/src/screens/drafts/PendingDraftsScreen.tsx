import FileCheck from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';
import { DraftCard } from '@/components/draft/DraftCard';
import { List } from '@/components/List';
import { PatientHeader } from '@/components/record/PatientHeader';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { usePatientId } from '@/navigation/routes';
import { usePendingDrafts } from '@/services/drafts';

export function PendingDraftsScreen() {
  const { t } = useTranslation();
  const drafts = usePendingDrafts(usePatientId());
  return (
    <Screen
      grouped
      header={<PatientHeader title={t('drafts.pending.title')} />}
    >
      <List
        query={drafts}
        row={(draft) => <DraftCard draft={draft} />}
        empty={
          <EmptyState icon={FileCheck} message={t('drafts.pending.empty')} />
        }
      />
    </Screen>
  );
}
