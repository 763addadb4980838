import type { Patient } from '@clinical-record/contract';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { useWrite } from '@/services/hooks';
import { forgetPatient } from '@/services/offline-copies';
import { useSession } from '@/store/session';
import { toast } from '@/utils/toast';

export function DeletePatient({
  patient,
  onDeleted,
}: {
  patient: Patient;
  onDeleted: () => void;
}) {
  const { t } = useTranslation();
  const { vault } = useSession();
  const [asking, setAsking] = useState(false);
  const { id, fullName, openEscalations } = patient;
  const deletion = useWrite('deletePatient', async () => {
    await forgetPatient(vault, id);
    toast.done(t('patients.remove.done'));
    onDeleted();
  });

  return (
    <>
      <Button
        variant="plain"
        tone="danger"
        icon={Trash}
        label={t('patients.remove.label')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          destructive
          title={t('patients.remove.title', { name: fullName })}
          message={t('patients.remove.message')}
          typeToConfirm={{
            label: t('patients.remove.typeName'),
            text: fullName,
          }}
          confirmLabel={t('patients.remove.label')}
          busy={deletion.isPending}
          error={deletion.error}
          onConfirm={() =>
            deletion.mutate({ params: { id }, body: { confirmName: fullName } })
          }
          onCancel={() => setAsking(false)}
        >
          {openEscalations > 0 && (
            <Notice
              tone="warning"
              message={t('patients.remove.escalations', {
                count: openEscalations,
              })}
            />
          )}
        </Dialog>
      )}
    </>
  );
}
