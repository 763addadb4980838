import type { Draft } from '@clinical-record/contract';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { Button } from '@/components/Button';
import { useStack } from '@/navigation/routes';
import { useGuard } from '@/services/access';
import { useWrite } from '@/services/hooks';
import { toast } from '@/utils/toast';

export function DismissButton({
  draft,
  style,
}: { draft: Draft } & Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  const stack = useStack();
  const { guard, unavailable } = useGuard();
  const dismissal = useWrite('dismissDraft', () => stack.goBack());
  return (
    <Button
      compact
      variant="outlined"
      tone="muted"
      label={t('drafts.dismiss')}
      style={style}
      busy={dismissal.isPending}
      unavailable={unavailable}
      onPress={guard(() =>
        dismissal.mutate(
          { params: { id: draft.id } },
          { onError: ({ message }) => toast.problem(message) },
        ),
      )}
    />
  );
}
