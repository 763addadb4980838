import { useTheme } from '@/constants/styles';
import { radius, space, type Tone } from '@/constants/theme';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: Glyph; lines?: number };

export function Badge({ label, tone = 'muted', icon, lines }: Props) {
  const { colors } = useTheme();
  return (
    <Row
      gap="xs"
      style={{
        maxWidth: '100%',
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: radius.badge,
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      {icon && <Icon icon={icon} size={13} tone={tone} />}
      <Text variant="caption" tone={tone} numberOfLines={lines}>
        {label}
      </Text>
    </Row>
  );
}
