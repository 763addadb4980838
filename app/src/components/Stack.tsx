import { View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

type Props = ViewProps & { gap?: keyof typeof space; grow?: boolean };

export function Stack({ gap, grow, style, ...rest }: Props) {
  return (
    <View
      style={[{ gap: gap && space[gap] }, grow && { flex: 1 }, style]}
      {...rest}
    />
  );
}

export function Row({
  gap = 'sm',
  wrap,
  top,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; top?: boolean; spread?: boolean }) {
  return (
    <Stack
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: top ? 'flex-start' : 'center' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
      {...rest}
    />
  );
}
