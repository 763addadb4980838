import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/Dialog';
import { MenuRow } from '@/components/MenuRow';
import { call } from '@/services/api';
import { today } from '@/utils/dates';
import { saveFile } from '@/utils/hand-over';

export function PracticeExport() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const exporting = useMutation({
    mutationFn: async () =>
      saveFile({
        name: t('settings.export.fileName', { date: today() }),
        mimeType: 'application/zip',
        bytes: new Uint8Array(await call('exportPractice', {})),
      }),
    onSuccess: () => setAsking(false),
  });

  return (
    <>
      <MenuRow
        icon={Download}
        label={t('settings.export.label')}
        hint={t('settings.export.hint')}
        busy={exporting.isPending}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t('settings.export.title')}
          message={t('settings.export.message')}
          confirmLabel={t('settings.export.confirm')}
          busy={exporting.isPending}
          error={exporting.error}
          onConfirm={() => exporting.mutate()}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
