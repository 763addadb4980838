import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from '@/constants/styles';
import { type, type Ink } from '@/constants/theme';

type Props = TextProps & {
  variant?: keyof typeof type;
  tone?: Ink;
  centered?: boolean;
};

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...rest
}: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        type[variant],
        { color: colors[tone], flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}

/** A heading inside a screen; the screen's own title is level 1. */
export function Heading(props: Props) {
  return <Text role="heading" aria-level={2} variant="heading" {...props} />;
}

export function SectionLabel(props: Props) {
  return <Heading variant="section" tone="muted" {...props} />;
}
