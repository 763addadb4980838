import { useContext, useState, type PropsWithChildren, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import { makeStyles, pick, useTheme } from '@/constants/styles';
import { radius, space, type } from '@/constants/theme';
import { noteActivity } from '@/store/activity';
import { InsideSheet } from './inside-sheet';
import { SheetInput } from './SheetInput';
import { Stack } from './Stack';
import { Text } from './Text';

export type LabelProps = {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string;
};

/** Puts a label above any control, and its error or hint beneath. */
export function Labelled({
  label,
  required,
  hint,
  error,
  children,
}: PropsWithChildren<LabelProps>) {
  return (
    <Stack style={{ gap: 6 }}>
      <Text variant="label">
        {label}
        {required && (
          <Text variant="label" tone="danger">
            {' *'}
          </Text>
        )}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="supporting" tone="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text aria-live="polite" variant="supporting" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** An unframed input. It keeps patient text out of autofill. */
export function Input({ style, ...rest }: InputProps) {
  const { colors, dark } = useTheme();
  const Native = (
    useContext(InsideSheet) ? SheetInput : TextInput
  ) as typeof TextInput;
  return (
    <Native
      autoComplete="off"
      onChange={noteActivity}
      maxFontSizeMultiplier={2}
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.muted}
      style={[useStyles().input, style]}
      {...rest}
    />
  );
}

// A phone's multiline input grows by itself; a browser's has to be told to.
const GROW_WITH_TEXT = Platform.select({
  web: { fieldSizing: 'content' } as TextStyle,
});

export function GrowingInput({ style, ...rest }: InputProps) {
  return <Input multiline style={[GROW_WITH_TEXT, style]} {...rest} />;
}

export type FieldProps = LabelProps & InputProps & { unit?: string };

export function Field({
  label,
  required,
  hint,
  error,
  unit,
  onBlur,
  style,
  ...input
}: FieldProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const invalid = Boolean(error);
  return (
    <Labelled label={label} required={required} hint={hint} error={error}>
      <View style={pick(styles, 'frame', { focused, invalid })}>
        <Input
          aria-label={label}
          aria-invalid={invalid}
          aria-required={required}
          style={[
            pick(styles, 'framed', { multiline: input.multiline }),
            input.multiline && GROW_WITH_TEXT,
            style,
          ]}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {unit && (
          <Text variant="supporting" tone="muted" style={styles.unit}>
            {unit}
          </Text>
        )}
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    fontSize: type.body.fontSize,
    color: colors.text,
    minWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  framed: { flex: 1, minHeight: 50, paddingHorizontal: 14 },
  multiline: {
    minHeight: 96,
    maxHeight: 320,
    paddingVertical: space.md,
    lineHeight: type.body.lineHeight,
    textAlignVertical: 'top',
  },
  unit: { flexShrink: 0, paddingRight: 14 },
}));
