import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '@/constants/styles';
import type { Ink, Tone } from '@/constants/theme';

export type Glyph = LucideIcon;

type Props = { icon: Glyph; size?: number; tone?: Ink };

export function Icon({ icon: Drawing, size = 20, tone = 'muted' }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[tone]} />
    </View>
  );
}

export function IconTile({
  icon,
  size = 40,
  tone = 'accent',
  round,
}: Props & { tone?: Tone; round?: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / (round ? 2 : 4),
        backgroundColor: colors[`${tone}Tint`],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} tone={tone} size={Math.max(16, size / 2)} />
    </View>
  );
}
