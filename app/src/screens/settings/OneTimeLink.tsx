import type { Member } from '@clinical-record/contract';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Text } from '@/components/Text';
import { toast } from '@/utils/toast';

/** An invitation for an invited member, or a password reset for an active one. */
export function OneTimeLink({
  member: { state, displayName: name },
  url,
}: {
  member: Member;
  url: string;
}) {
  const { t } = useTranslation();

  async function copy() {
    if (await setStringAsync(url)) toast.done(t('team.link.copied'));
    else toast.problem(t('team.link.notCopied'));
  }

  return (
    <>
      <Text tone="muted">{t(`team.link.${state}.message`, { name })}</Text>
      <Field
        readOnly
        selectTextOnFocus
        label={t(`team.link.${state}.label`)}
        value={url}
      />
      <Button icon={Copy} label={t('team.link.copy')} onPress={copy} />
      {Platform.OS !== 'web' && (
        <Button
          variant="outlined"
          icon={ShareIcon}
          label={t('team.link.share')}
          onPress={() => Share.share({ message: url })}
        />
      )}
    </>
  );
}
