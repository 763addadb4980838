import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Dialog } from '@/components/Dialog';

type Options = Partial<
  Record<'title' | 'message' | 'confirmLabel' | 'cancelLabel', string>
> & {
  beforeLeaving?: () => Promise<unknown>;
};

/**
 * Asks before typed text is lost. Render `question`, and call `allowLeaving`
 * once the text is saved. `askBefore` guards a way out other than navigation.
 */
export function useLeaveGuard(
  unsaved: boolean,
  { beforeLeaving, ...wording }: Options = {},
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [blocked, setBlocked] = useState<{ leave: () => void }>();
  const askBefore = (leave: () => void) =>
    unsaved && !allowed.current ? setBlocked({ leave }) : leave();

  usePreventRemove(unsaved, ({ data: { action } }) =>
    askBefore(() => navigation.dispatch(action)),
  );

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return {
    askBefore,
    allowLeaving() {
      allowed.current = true;
    },
    question: blocked && (
      <Dialog
        destructive
        title={t('common.unsaved.title')}
        message={t('common.unsaved.message')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.unsaved.stay')}
        {...wording}
        onConfirm={async () => {
          await beforeLeaving?.();
          setBlocked(undefined);
          blocked.leave();
        }}
        onCancel={() => setBlocked(undefined)}
      />
    ),
  };
}
