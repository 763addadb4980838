import { limits, requiredText } from '@clinical-record/contract';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { TextSheet } from '@/components/TextSheet';
import { useGuard } from '@/services/access';
import { useStartDraft } from '@/services/drafts';

/** The same note from typed words, for when speaking is not possible. */
export function TypeInstead() {
  const { t } = useTranslation();
  const { guard, unavailable } = useGuard();
  const drafting = useStartDraft();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  return (
    <>
      <Button
        variant="plain"
        icon={Keyboard}
        label={t('scribe.type.label')}
        unavailable={unavailable}
        onPress={guard(() => setOpen(true))}
      />
      {open && (
        <TextSheet
          title={t('scribe.type.title')}
          label={t('scribe.type.field')}
          rule={requiredText(limits.entryChars, t('scribe.type.empty'))}
          submitLabel={t('scribe.type.submit')}
          action={drafting}
          onSubmit={(text) =>
            drafting.mutate(
              { tool: 'scribe', input: { text } },
              { onSuccess: close },
            )
          }
          onClose={close}
        />
      )}
    </>
  );
}
