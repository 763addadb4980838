import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { dismissUpload, retryUpload, type Upload } from '@/services/documents';
import { FileSummary } from './FileSummary';

export function UploadCard({ upload }: { upload: Upload }) {
  const { t } = useTranslation();
  const { id, file, state, progress, reason, retryable } = upload;
  return (
    <Card role="group" aria-label={file.name}>
      <FileSummary name={file.name} state={state} progress={progress} />
      {reason && (
        <>
          <Notice
            role="alert"
            tone={state === 'duplicate' ? 'warning' : 'danger'}
            message={reason}
          />
          <Row>
            <Button
              compact
              variant="outlined"
              tone="muted"
              label={t('documents.dismiss')}
              style={{ flex: 1 }}
              onPress={() => dismissUpload(upload)}
            />
            {retryable && (
              <Button
                compact
                label={t('common.retry')}
                style={{ flex: 1 }}
                onPress={() => retryUpload(id)}
              />
            )}
          </Row>
        </>
      )}
    </Card>
  );
}
