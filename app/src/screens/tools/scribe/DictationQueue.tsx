import AudioLines from 'lucide-react-native/icons/audio-lines';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Badge } from '@/components/Badge';
import { Button, IconButton } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { IconTile } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { SectionLabel, Text } from '@/components/Text';
import { useGuard } from '@/services/access';
import {
  discardDictation,
  oldestFirst,
  useUploads,
} from '@/services/dictations';
import type { Dictation } from '@/store/account';
import { useSession } from '@/store/session';
import { formatClock, formatInstant } from '@/utils/dates';
import { dotted } from '@/utils/text';

type Props = { patientId: string; onRetry: (id: string) => void };

export function DictationQueue({ patientId, onRetry }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const uploads = useUploads();
  const { guard } = useGuard();
  const [discarding, setDiscarding] = useState<Dictation>();
  const queued = oldestFirst(useStore(session.dictations)).filter(
    (one) => one.patientId === patientId && !one.looseFile,
  );
  if (queued.length === 0) return null;

  return (
    <Stack gap="sm">
      <SectionLabel>{t('scribe.queue.title')}</SectionLabel>
      {queued.map((dictation) => {
        const { id, recordedAt, seconds, failure } = dictation;
        const sending = uploads[id] !== undefined;
        return (
          <ListCard
            key={id}
            title={t('scribe.queue.item')}
            detail={dotted(
              formatInstant(recordedAt),
              seconds !== undefined && formatClock(seconds),
            )}
            leading={
              <IconTile
                icon={AudioLines}
                tone={failure ? 'danger' : 'accent'}
              />
            }
            trailing={
              !sending && (
                <IconButton
                  icon={Trash}
                  label={t('scribe.queue.discard')}
                  onPress={() => setDiscarding(dictation)}
                />
              )
            }
          >
            {failure && (
              <Text variant="supporting" tone="danger">
                {failure}
              </Text>
            )}
            <Row>
              <Badge
                tone={failure ? 'danger' : sending ? 'info' : 'warning'}
                label={t(
                  `scribe.queue.${failure ? 'failed' : sending ? 'sending' : 'waiting'}`,
                )}
              />
              {failure && (
                <Button
                  variant="plain"
                  label={t('common.retry')}
                  onPress={guard(() => onRetry(id))}
                />
              )}
            </Row>
          </ListCard>
        );
      })}
      {discarding && (
        <DiscardDialog
          onDiscard={() => discardDictation(session, discarding)}
          onClose={() => setDiscarding(undefined)}
        />
      )}
    </Stack>
  );
}

export function DiscardDialog({
  onDiscard,
  onClose,
}: {
  onDiscard: () => unknown;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Dialog
      destructive
      title={t('scribe.discard.title')}
      message={t('scribe.discard.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('scribe.discard.keep')}
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
      onCancel={onClose}
    />
  );
}
