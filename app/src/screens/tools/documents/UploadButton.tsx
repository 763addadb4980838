import { limits } from '@clinical-record/contract';
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/Icon';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import { usePatientId } from '@/navigation/routes';
import { useGuard } from '@/services/access';
import { MAX_MEGABYTES, uploadDocuments } from '@/services/documents';
import { pickers } from '@/utils/pickers';

const SOURCES = [
  { name: 'file', icon: FolderOpen, tone: 'info' },
  { name: 'camera', icon: Camera, tone: 'success' },
  { name: 'photos', icon: Images, tone: 'warning' },
] as const;

type Source = keyof typeof pickers;

export function UploadButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const patientId = usePatientId();
  const { guard, unavailable } = useGuard();
  const [choosing, setChoosing] = useState(false);
  const [failed, setFailed] = useState<Source>();
  const tone = unavailable ? 'muted' : 'accent';
  const hint = t('documents.limits', {
    megabytes: MAX_MEGABYTES,
    pages: limits.documentPages,
  });

  function pickFrom(source: Source) {
    setChoosing(false);
    setFailed(undefined);
    pickers[source]().then(
      (files) => uploadDocuments(patientId, files),
      () => setFailed(source),
    );
  }

  return (
    <>
      <Touchable
        aria-label={t('documents.upload')}
        accessibilityHint={hint}
        style={styles.panel}
        onPress={guard(() => setChoosing(true))}
      >
        <Row gap="md">
          <IconTile icon={FileUp} tone={tone} />
          <Stack grow>
            <Text variant="rowTitle" tone={tone}>
              {t('documents.upload')}
            </Text>
            <Text variant="supporting" tone="muted">
              {hint}
            </Text>
          </Stack>
        </Row>
      </Touchable>
      {failed && (
        <Notice
          role="alert"
          tone="warning"
          message={t(`documents.pickFailed.${failed}`)}
        />
      )}
      {choosing && (
        <Sheet title={t('documents.upload')} onClose={() => setChoosing(false)}>
          {SOURCES.map(({ name, ...look }) => (
            <MenuRow
              key={name}
              label={t(`documents.source.${name}`)}
              onPress={() => pickFrom(name)}
              {...look}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    padding: space.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.button,
    borderColor: colors.outline,
  },
}));
