import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sources, useOpenSource } from '@/components/evidence/Sources';
import { Failure, Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { usePatientId } from '@/navigation/routes';
import { useGuard } from '@/services/access';
import { useWrite } from '@/services/hooks';
import { localNow } from '@/utils/dates';
import { dotted } from '@/utils/text';
import { toast } from '@/utils/toast';
import type { FactItem } from './fact-items';

/** Where a medicine or problem was read from, and one-tap corrections to it. */
export function FactSheet({
  item,
  onClose,
}: {
  item: FactItem;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const id = usePatientId();
  const opener = useOpenSource(onClose);
  const { guard, unavailable } = useGuard();
  const filing = useWrite('addEntry', ({ findings }) => {
    const concern = findings.find(({ escalate }) => escalate);
    if (concern) toast.problem(`${concern.flag}: ${concern.reason}`);
    else toast.done(t('record.facts.corrected'));
    onClose();
  });

  function file(body: string) {
    const title = t('record.facts.correction.title', { name: item.name });
    filing.mutate({
      params: { id },
      body: { kind: 'note', title, body, occurredAt: localNow() },
    });
  }

  return (
    <Sheet title={item.label} onClose={onClose}>
      <Text tone="muted">{dotted(item.status, item.detail)}</Text>
      {item.conflict && (
        <Notice tone="warning" title={t('record.facts.conflict')}>
          <Sources onTint citations={item.conflict} opener={opener} />
        </Notice>
      )}
      <Sources
        title={t('evidence.sources')}
        citations={item.citations}
        opener={opener}
      />
      <Failure error={filing.error} />
      <Stack gap="sm">
        {item.corrections.map(({ label, note }) => (
          <Button
            key={label}
            compact
            variant="outlined"
            label={label}
            unavailable={unavailable}
            disabled={filing.isPending}
            onPress={guard(() => file(note))}
          />
        ))}
        <Text variant="supporting" tone="muted" centered>
          {t('record.facts.correctionHint')}
        </Text>
      </Stack>
    </Sheet>
  );
}
