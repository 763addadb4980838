import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/store/connection';
import { useSessionState } from '@/store/session';
import { formatDate } from '@/utils/dates';
import { Banner } from './Notice';

export function StatusBanners() {
  const { t } = useTranslation();
  const online = useOnline();
  const readOnlyUntil = useSessionState(
    (state) => state.readOnlyAccepted && state.session?.profile.readOnlyUntil,
  );
  return (
    <>
      {!online && (
        <Banner
          tone="warning"
          icon={WifiOff}
          message={t('common.banner.offline')}
        />
      )}
      {readOnlyUntil && (
        <Banner
          tone="info"
          icon={Lock}
          message={t('common.banner.readOnly', {
            date: formatDate(readOnlyUntil),
          })}
        />
      )}
    </>
  );
}
