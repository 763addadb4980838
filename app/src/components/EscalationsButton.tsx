import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { useStack } from '@/navigation/routes';
import { IconButton } from './Button';

export function EscalationsButton({
  count = 0,
  patientId,
}: {
  count?: number;
  patientId?: string;
}) {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <IconButton
      icon={Siren}
      count={count}
      label={
        count > 0
          ? t('common.escalationsOpen', { count })
          : t('common.escalations')
      }
      onPress={() => stack.navigate('Escalations', { patientId })}
    />
  );
}
