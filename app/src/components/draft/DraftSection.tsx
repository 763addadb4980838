import { findBlanks, type Section, type Span } from '@clinical-record/contract';
import { Checkbox } from 'expo-checkbox';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { makeStyles, useTheme } from '@/constants/styles';
import { radius, space, TOUCH_SIZE } from '@/constants/theme';
import { IconButton } from '../Button';
import { CitedText } from '../evidence/CitedText';
import type { Cited } from '../evidence/marks';
import { GrowingInput, type InputProps } from '../Field';
import { Row, Stack } from '../Stack';
import { Heading, Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = {
  section: Section;
  index: number;
  cited: Cited;
  /** Absent where the section is read-only. */
  editing?: {
    /** What its text field opens with selected. Absent while that is closed. */
    selection?: Span;
    onSelect: (selection?: Span) => void;
    onChange: (section: Section) => void;
  };
};

/** A section with its sources and flags marked. Edit swaps it for a text field. */
export function DraftSection({ section, index, cited, editing }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, ticked } = section;
  const heading = section.heading || t('drafts.section.text');
  // With no heading to share a line with, the Edit button stands beside the text.
  const beside = editing && section.heading === '' && ticked === undefined;
  const open = editing?.selection !== undefined;
  // A blank opens selected, so that typing replaces it.
  const opening = findBlanks(text)[0] ?? {
    start: text.length,
    end: text.length,
  };

  return (
    <Stack
      gap={editing ? undefined : 'xs'}
      style={beside && styles.besideButton}
    >
      <Row spread style={editing && (beside ? styles.corner : styles.titleRow)}>
        {ticked === undefined ? (
          <Stack grow>
            {section.heading !== '' && (
              <Heading variant="strong" tone="accent">
                {section.heading}
              </Heading>
            )}
          </Stack>
        ) : (
          <Tick
            label={heading}
            ticked={ticked}
            onPress={
              editing &&
              (() => editing.onChange({ ...section, ticked: !ticked }))
            }
          />
        )}
        {editing && (
          <IconButton
            icon={open ? Check : Pencil}
            size={open ? 22 : 18}
            tone={open ? 'accent' : 'muted'}
            label={t(
              open ? 'drafts.section.finishNamed' : 'drafts.section.editNamed',
              { heading },
            )}
            onPress={() => editing.onSelect(open ? undefined : opening)}
          />
        )}
      </Row>
      {editing?.selection ? (
        <SectionInput
          aria-label={heading}
          value={text}
          selection={editing.selection}
          onChangeText={(typed) =>
            editing.onChange({ ...section, text: typed })
          }
        />
      ) : text.trim() === '' ? (
        <Text tone="muted">{t('drafts.section.empty')}</Text>
      ) : (
        <CitedText
          text={text}
          cited={cited}
          section={index}
          onBlank={editing?.onSelect}
        />
      )}
    </Stack>
  );
}

/** Goes to each new `selection`, and then leaves the caret to the user. */
function SectionInput({ selection, onChangeText, ...rest }: InputProps) {
  const input = useRef<TextInput>(null);
  const [reached, setReached] = useState<typeof selection>();
  useEffect(() => input.current?.focus(), [selection]);

  return (
    <GrowingInput
      ref={input}
      autoFocus
      selection={reached === selection ? undefined : selection}
      onSelectionChange={() => setReached(selection)}
      onChangeText={(typed) => {
        setReached(selection);
        onChangeText?.(typed);
      }}
      style={useStyles().input}
      {...rest}
    />
  );
}

// The row is the control. A disabled box would be drawn grey in a browser.
const INERT = { inert: true };

function Tick({
  label,
  ticked,
  onPress,
}: {
  label: string;
  ticked: boolean;
  onPress?: () => void;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      aria-label={label}
      disabled={!onPress}
      style={styles.tick}
      onPress={onPress}
    >
      <Row gap="md">
        <View aria-hidden {...INERT} style={styles.boxFrame}>
          {ticked ? (
            <Checkbox value color={colors.accentFill} style={styles.box} />
          ) : (
            <View style={[styles.box, styles.emptyBox]} />
          )}
        </View>
        <Text variant="strong">{label}</Text>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    minHeight: 96,
    padding: space.md,
    lineHeight: 24,
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderRadius: radius.row,
    textAlignVertical: 'top',
  },
  titleRow: { marginRight: -space.md },
  besideButton: {
    minHeight: TOUCH_SIZE,
    paddingTop: space.md,
    paddingRight: TOUCH_SIZE - space.md,
  },
  corner: {
    position: 'absolute',
    top: 0,
    right: -space.md,
    width: TOUCH_SIZE,
    gap: 0,
  },
  tick: { flex: 1 },
  boxFrame: { pointerEvents: 'none' },
  box: { width: 24, height: 24, borderRadius: 4 },
  // A browser fills an unticked Checkbox with white, which on dark looks ticked.
  emptyBox: { borderWidth: 2, borderColor: colors.outline },
}));
