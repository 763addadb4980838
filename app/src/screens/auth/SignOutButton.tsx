import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { discardDictation } from '@/services/dictations';
import { signOut } from '@/services/sign-in';
import { useSession } from '@/store/session';

const countOf = (items: object) => Object.keys(items).length;

/** Signs out and wipes the device, after a warning if that would lose work. */
export function SignOutButton() {
  const { t } = useTranslation();
  const session = useSession();
  const dictations = useStore(session.dictations);
  const edits = useStore(session.draftEdits, countOf);
  const [asking, setAsking] = useState(false);
  const losses = [
    countOf(dictations) > 0 &&
      t('auth.signOut.dictations', { count: countOf(dictations) }),
    edits > 0 && t('auth.signOut.edits', { count: edits }),
  ].filter(Boolean);

  async function leave() {
    for (const dictation of Object.values(dictations))
      await discardDictation(session, dictation);
    await signOut();
  }

  return (
    <>
      <Button
        variant="outlined"
        icon={LogOut}
        label={t('auth.signOut.label')}
        onPress={() => (losses.length > 0 ? setAsking(true) : leave())}
      />
      {asking && (
        <Dialog
          destructive
          title={t('auth.signOut.title')}
          message={[...losses, t('auth.signOut.wipes')].join(' ')}
          confirmLabel={t('auth.signOut.anyway')}
          onConfirm={leave}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
