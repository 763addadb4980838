import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { makeStyles, pick, useTheme } from '@/constants/styles';
import { radius, space, type Tone } from '@/constants/theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & {
  label: string;
  variant?: 'filled' | 'outlined' | 'plain';
  tone?: Tone;
  icon?: Glyph;
  busy?: boolean;
  /** Looks disabled but still takes the tap, so that it can say why. */
  unavailable?: boolean;
  compact?: boolean;
};

export function Button({
  label,
  variant = 'filled',
  tone = 'accent',
  icon,
  busy = false,
  disabled,
  unavailable,
  compact = false,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const greyed = Boolean(disabled || unavailable);
  const filled = variant === 'filled' && !greyed;
  const glowing = filled && tone === 'accent';
  const [fill, onFill] =
    tone === 'warning'
      ? (['warningFill', 'onWarningFill'] as const)
      : ([tone, 'onFill'] as const);
  const ink = greyed ? 'muted' : filled ? onFill : tone;

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        pick(styles, 'button', variant, { compact, glowing }),
        filled && { backgroundColor: colors[fill] },
        style,
      ]}
      {...rest}
    >
      {glowing && (
        <LinearGradient
          colors={[colors.accentFill, colors.accentFillEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.blend}
        />
      )}
      <View style={styles.content}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[ink]} />
        ) : (
          icon && <Icon icon={icon} size={18} tone={ink} />
        )}
        <Text
          variant={compact || variant === 'plain' ? 'strong' : 'heading'}
          tone={ink}
          centered
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** The main action of a list, floating over its lower right corner. */
export function FloatingButton(props: Props) {
  return <Button {...props} style={useStyles().floating} />;
}

export function IconButton({
  icon,
  label,
  tone,
  size = 22,
  count = 0,
  ...rest
}: TouchableProps & {
  icon: Glyph;
  label: string;
  tone?: Tone;
  size?: number;
  count?: number;
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.icon} {...rest}>
      <Icon icon={icon} size={size} tone={tone} />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="section" tone="onFill" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  button: {
    minHeight: 52,
    borderRadius: radius.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  filled: { backgroundColor: colors.quiet },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  plain: { minHeight: 44, paddingHorizontal: space.xs },
  compact: { minHeight: 44 },
  glowing: { boxShadow: shadows.accent },
  blend: { ...StyleSheet.absoluteFill, borderRadius: radius.button },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  floating: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    paddingHorizontal: 20,
  },
  icon: { alignItems: 'center' },
  count: {
    position: 'absolute',
    top: 3,
    right: 1,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1.5,
    borderRadius: 9,
    alignItems: 'center',
    backgroundColor: colors.danger,
  },
}));
