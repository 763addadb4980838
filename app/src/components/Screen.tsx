import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { makeStyles, pick } from '@/constants/styles';
import { MAX_PAGE_WIDTH, space } from '@/constants/theme';
import { StatusBanners } from './StatusBanners';

type Props = PropsWithChildren<{
  header?: ReactNode;
  grouped?: boolean;
  edges?: Edge[];
}>;

/** The frame of a stack screen. A patient's tabs already sit inside one. */
export function Screen({ header, grouped = false, edges, children }: Props) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={edges} style={pick(styles, 'page', { grouped })}>
      <View style={styles.column}>
        {header}
        <StatusBanners />
        <View style={styles.fill}>{children}</View>
      </View>
    </SafeAreaView>
  );
}

/** Scrolling content, with an optional footer that stays above the keyboard. */
export function Body({
  footer,
  ref,
  children,
}: PropsWithChildren<{
  footer?: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}>) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      enabled={Boolean(footer)}
      style={styles.fill}
    >
      <KeyboardAwareScrollView
        ref={ref}
        tabIndex={0}
        bottomOffset={footer ? 140 : space.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  grouped: { backgroundColor: colors.grouped },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    alignSelf: 'center',
  },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
}));
