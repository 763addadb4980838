import FileDown from 'lucide-react-native/icons/file-down';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { Failure } from '@/components/Notice';
import { SectionLabel } from '@/components/Text';
import { usePatientId, useStack } from '@/navigation/routes';
import { useSession } from '@/store/session';
import { pdf } from '@/utils/pdf/print';
import { usePdf } from './use-pdf';

export function WholeRecord() {
  const { t } = useTranslation();
  const stack = useStack();
  const patientId = usePatientId();
  const { role } = useSession().profile;
  const making = usePdf();
  return (
    <Card>
      <SectionLabel>{t('reports.whole.title')}</SectionLabel>
      <MenuRow
        icon={FileDown}
        label={t('reports.whole.export')}
        hint={t('reports.whole.hint')}
        busy={making.isPending}
        onPress={() => making.mutate(pdf.save)}
      />
      <Failure error={making.error} />
      {role === 'admin' && (
        <MenuRow
          icon={ScrollText}
          label={t('access.title')}
          hint={t('access.hint')}
          onPress={() => stack.navigate('AccessLog', { patientId })}
        />
      )}
    </Card>
  );
}
