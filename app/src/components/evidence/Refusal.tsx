import SearchX from 'lucide-react-native/icons/search-x';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

export function Refusal({
  reason,
  children,
}: PropsWithChildren<{ reason?: string }>) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={SearchX}
      title={t('evidence.refused')}
      message={reason}
    >
      {children}
    </Notice>
  );
}
