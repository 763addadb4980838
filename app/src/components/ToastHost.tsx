import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { makeStyles } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import { useHeaderHeight } from '@/store/header-height';
import { IconTile } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

function ToastCard({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  const styles = useStyles();
  // Not in `topOffset`, which is fixed as the toast appears, often just before a screen changes.
  const marginTop = useHeaderHeight();
  const done = type === 'success';
  if (!isVisible) return null;
  return (
    <Row role="alert" gap="md" style={[styles.toast, { marginTop }]}>
      <IconTile
        round
        size={36}
        icon={done ? CircleCheck : CircleAlert}
        tone={done ? 'success' : 'warning'}
      />
      <Text variant="label">{text1}</Text>
    </Row>
  );
}

const render = (params: ToastConfigParams<unknown>) => (
  <ToastCard {...params} />
);

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      config={{ success: render, error: render }}
      topOffset={top + space.sm}
      swipeable={false}
    />
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  toast: {
    pointerEvents: 'none',
    maxWidth: '90%',
    padding: space.md,
    paddingRight: space.lg,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));
