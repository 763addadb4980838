import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useEffect,
  useRef,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import { IconButton } from './Button';
import { Row, Stack } from './Stack';
import { Heading } from './Text';

export const InsideSheet = createContext(false);

type Props = PropsWithChildren<{
  title: string;
  onClose: () => void;
  /** Set while it holds typed text, so that a stray swipe cannot lose it. */
  sticky?: boolean;
}>;

/**
 * Open for as long as it is mounted. Its children are drawn at the root of the
 * app, so they see none of the screen's own contexts.
 */
export function Sheet({ title, onClose, sticky = false, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.present();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + space.xl}
      enablePanDownToClose={!sticky}
      keyboardBlurBehavior="restore"
      backdropComponent={sticky ? FixedBackdrop : Backdrop}
      backgroundComponent={({ style }) => (
        <View style={[style, styles.background]} />
      )}
      handleComponent={Handle}
      onDismiss={onClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Stack
          role="dialog"
          aria-modal
          aria-label={title}
          gap="lg"
          style={[styles.content, { paddingBottom: insets.bottom + space.xl }]}
        >
          <Row spread style={styles.title}>
            <Heading>{title}</Heading>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          <InsideSheet value>{children}</InsideSheet>
        </Stack>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(
  props: BottomSheetBackdropProps & { pressBehavior?: 'none' },
) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function FixedBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} pressBehavior="none" />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.md,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: 20 },
  title: { marginRight: -space.md, marginBottom: -space.sm },
}));
