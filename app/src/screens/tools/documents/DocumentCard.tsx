import type { Document } from '@clinical-record/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Failure, Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useStack } from '@/navigation/routes';
import { useGuard } from '@/services/access';
import { formatSize } from '@/services/documents';
import { useWrite } from '@/services/hooks';
import { formatDate, formatInstant } from '@/utils/dates';
import { dotted } from '@/utils/text';
import { DateQuestion } from './DateQuestion';
import { FileSummary } from './FileSummary';

export function DocumentCard({ document }: { document: Document }) {
  const { t } = useTranslation();
  const stack = useStack();
  const { id, patientId, fileName, state, date, pageCount, unreadPages } =
    document;
  const detail = [
    dotted(
      date && t('documents.dated', { date: formatDate(date) }),
      pageCount > 0 && t('documents.pages', { count: pageCount }),
      formatSize(document.sizeBytes),
    ),
    dotted(document.uploadedBy.displayName, formatInstant(document.uploadedAt)),
  ].join('\n');

  return (
    <Card role="group" aria-label={fileName}>
      <Touchable
        disabled={pageCount === 0}
        onPress={() => stack.push('Document', { patientId, documentId: id })}
      >
        <FileSummary
          name={fileName}
          detail={detail}
          state={state}
          progress={document.progress}
        />
      </Touchable>
      {state === 'indexed' && unreadPages.length > 0 && (
        <Notice
          tone="warning"
          message={t('documents.unread', {
            count: unreadPages.length,
            pages: unreadPages.join(', '),
          })}
        />
      )}
      {state === 'indexed' && !date && <DateQuestion document={document} />}
      {(state === 'held' || state === 'failed') && (
        <Stopped document={document} />
      )}
    </Card>
  );
}

/** A document that is not in the record, and waits for someone to send it on or discard it. */
function Stopped({
  document: { id, state, reason, fileName },
}: {
  document: Document;
}) {
  const { t } = useTranslation();
  const { guard, unavailable } = useGuard();
  const [discarding, setDiscarding] = useState(false);
  const confirmation = useWrite('confirmDocument');
  const retry = useWrite('retryDocument');
  const discard = useWrite('discardDocument');
  const params = { id };
  const held = state === 'held';

  return (
    <>
      <Notice
        tone={held ? 'warning' : 'danger'}
        title={held ? t('documents.held.title') : undefined}
        message={reason}
      />
      <Failure error={confirmation.error ?? retry.error} />
      <Row wrap>
        <Button
          compact
          variant="outlined"
          tone="danger"
          label={t('common.discard')}
          style={{ flexGrow: 1 }}
          unavailable={unavailable}
          onPress={guard(() => setDiscarding(true))}
        />
        <Button
          compact
          variant="outlined"
          label={t(held ? 'documents.held.confirm' : 'common.retry')}
          style={{ flexGrow: 1 }}
          busy={confirmation.isPending || retry.isPending}
          unavailable={unavailable}
          onPress={guard(() =>
            held
              ? confirmation.mutate({ params, body: { rightPatient: true } })
              : retry.mutate({ params }),
          )}
        />
      </Row>
      {discarding && (
        <Dialog
          destructive
          title={t('documents.discard.title')}
          message={t('documents.discard.message', { fileName })}
          confirmLabel={t('common.discard')}
          busy={discard.isPending}
          error={discard.error}
          onConfirm={() => discard.mutate({ params })}
          onCancel={() => setDiscarding(false)}
        />
      )}
    </>
  );
}
