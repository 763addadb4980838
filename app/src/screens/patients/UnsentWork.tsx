import AudioLines from 'lucide-react-native/icons/audio-lines';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/Notice';
import { Touchable } from '@/components/Touchable';
import { useStack } from '@/navigation/routes';
import { oldestFirst } from '@/services/dictations';
import { useSession } from '@/store/session';

/** Keeps unsent dictation in sight, and leads to the oldest. */
export function UnsentDictations() {
  const { t } = useTranslation();
  const stack = useStack();
  const unsent = oldestFirst(useStore(useSession().dictations));
  if (!unsent[0]) return null;
  const { patientId } = unsent[0];
  const message = t('scribe.queue.count', { count: unsent.length });

  return (
    <Touchable
      aria-label={message}
      onPress={() => stack.navigate('Patient', { patientId, screen: 'Scribe' })}
    >
      <Banner
        tone={unsent.some(({ failure }) => failure) ? 'danger' : 'info'}
        icon={AudioLines}
        message={message}
      />
    </Touchable>
  );
}

/** Edits are sent only from their open draft, and a colleague sees none of them until then. */
export function UnsentEdits() {
  const { t } = useTranslation();
  const stack = useStack();
  const unsent = Object.entries(useStore(useSession().draftEdits));
  if (!unsent[0]) return null;
  const [draftId, { patientId }] = unsent[0];
  const message = t('drafts.saving.unsent', { count: unsent.length });

  return (
    <Touchable
      aria-label={message}
      onPress={() => stack.navigate('DraftReview', { patientId, draftId })}
    >
      <Banner tone="warning" icon={FilePen} message={message} />
    </Touchable>
  );
}
