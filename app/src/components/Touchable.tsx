import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_SIZE } from '@/constants/theme';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: big enough for a thumb, and dimmed when pressed. */
export function Touchable({ style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        {
          minHeight: TOUCH_SIZE,
          minWidth: TOUCH_SIZE,
          justifyContent: 'center',
        },
        style,
        pressed && { opacity: 0.7 },
      ]}
      {...rest}
    />
  );
}
