import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/Notice';
import { Touchable } from '@/components/Touchable';
import { useStack } from '@/navigation/routes';
import { useSession } from '@/store/session';

/** Keeps unsent dictation in sight, and leads to the oldest. */
export function UnsentDictations() {
  const { t } = useTranslation();
  const stack = useStack();
  const unsent = Object.values(useStore(useSession().dictations));
  if (!unsent[0]) return null;
  const { patientId } = unsent[0];
  const message = t('scribe.queue.count', { count: unsent.length });

  return (
    <Touchable
      aria-label={message}
      style={{ justifyContent: 'flex-start' }}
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
