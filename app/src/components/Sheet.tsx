import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/constants/styles';
import { MAX_PAGE_WIDTH, radius, space } from '@/constants/theme';
import { useLeaveGuard } from '@/navigation/use-leave-guard';
import { useDialogFocus } from '@/utils/use-dialog-focus';
import { IconButton } from './Button';
import { InsideSheet } from './inside-sheet';
import { Row, Stack } from './Stack';
import { Heading } from './Text';

type Props = PropsWithChildren<{
  title: string;
  onClose: () => void;
  /** Set while it holds typed text, which closing then asks about. */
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

  const { width } = useWindowDimensions();
  const mounted = useRef(false);
  const { askBefore, question } = useLeaveGuard(sticky);
  const close = () => askBefore(onClose);
  const onBack = useEffectEvent(close);
  const focus = useDialogFocus(() => question || close());

  useEffect(() => {
    mounted.current = true;
    Keyboard.dismiss();
    sheet.current?.present();
    return () => {
      mounted.current = false;
    };
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <>
      <BottomSheetModal
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={{ marginHorizontal: Math.max(0, (width - MAX_PAGE_WIDTH) / 2) }}
        topInset={insets.top + space.xl}
        enablePanDownToClose={!sticky}
        keyboardBlurBehavior="restore"
        backdropComponent={sticky ? FixedBackdrop : Backdrop}
        backgroundComponent={({ style }) => (
          <View style={[style, styles.background]} />
        )}
        handleComponent={Handle}
        // It also reports the end of its closing slide, by when another may be open.
        onDismiss={() => mounted.current && onClose()}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Stack
            {...focus}
            role="dialog"
            aria-modal
            aria-label={title}
            gap="lg"
            style={[
              styles.content,
              { paddingBottom: insets.bottom + space.xl },
            ]}
          >
            <Row spread style={styles.title}>
              <Heading>{title}</Heading>
              <IconButton icon={X} label={t('common.close')} onPress={close} />
            </Row>
            <InsideSheet value>{children}</InsideSheet>
          </Stack>
        </BottomSheetScrollView>
      </BottomSheetModal>
      {question}
    </>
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
  content: { paddingHorizontal: 20, outlineWidth: 0, outlineStyle: 'solid' },
  title: { marginRight: -space.md, marginBottom: -space.sm },
}));
