import { View } from 'react-native';
import { useTheme } from '@/constants/styles';
import { Text } from './Text';

const TITLE = /^(dr|prof|professor|mr|mrs|ms|miss|mx)\.?\s+/i;

function initials(name: string) {
  const letters = name
    .trim()
    .replace(TITLE, '')
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.accentTint,
      }}
    >
      <Text
        variant="strong"
        tone="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initials(name)}
      </Text>
    </View>
  );
}
