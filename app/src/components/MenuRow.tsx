import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/constants/styles';
import type { Tone } from '@/constants/theme';
import { Icon, IconTile, type Glyph } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  icon: Glyph;
  label: string;
  hint?: string;
  tone?: Tone;
  busy?: boolean;
  onPress: () => void;
};

/** One action among several, inside a card or a sheet. */
export function MenuRow({
  icon,
  label,
  hint,
  tone,
  busy = false,
  onPress,
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
    >
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={36} />
        <Stack grow>
          <Text variant="strong" tone={tone === 'danger' ? tone : 'text'}>
            {label}
          </Text>
          {hint && (
            <Text variant="supporting" tone="muted">
              {hint}
            </Text>
          )}
        </Stack>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon icon={ChevronRight} />
        )}
      </Row>
    </Touchable>
  );
}
