import { selectionAsync } from 'expo-haptics';
import { Keyboard, View } from 'react-native';
import { makeStyles, pick } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: Glyph }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  variant?: 'segments' | 'chips';
};

/** One choice out of a few, as a segmented control or as wrapping chips. */
export function Choices<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'segments',
}: Props<Value>) {
  const styles = useStyles();
  const item = variant === 'segments' ? 'segment' : 'chip';
  return (
    <View role="radiogroup" aria-label={label} style={styles[variant]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'onFill' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            style={pick(styles, 'option', item, { chosen })}
            onPress={() => {
              void selectionAsync();
              Keyboard.dismiss();
              onChange(option.value);
            }}
          >
            {option.icon && <Icon icon={option.icon} size={16} tone={ink} />}
            <Text variant="label" tone={ink} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.card,
    backgroundColor: colors.quiet,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.row,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  chip: {
    paddingHorizontal: space.md,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.quiet,
  },
  chosen: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
}));
