import type { Entry } from '@clinical-record/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { kindIcons } from '@/components/record/EntryRow';
import { useStack } from '@/navigation/routes';

/** Leads from an entry to its uploaded pages, or to the report as it is exported. */
export function PaperLink({
  entry: { id: entryId, patientId, kind, status, documentId },
}: {
  entry: Entry;
}) {
  const { t } = useTranslation();
  const stack = useStack();
  const look = {
    compact: true,
    variant: 'outlined',
    icon: kindIcons[kind],
  } as const;
  if (documentId) {
    return (
      <Button
        {...look}
        label={t('documents.viewer.open')}
        onPress={() =>
          stack.navigate('Document', { patientId, documentId }, { pop: true })
        }
      />
    );
  }
  if (kind !== 'report' || status !== 'current') return null;
  return (
    <Button
      {...look}
      label={t('reports.open')}
      onPress={() =>
        stack.navigate('Report', { patientId, entryId }, { pop: true })
      }
    />
  );
}
