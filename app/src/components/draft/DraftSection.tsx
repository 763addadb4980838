import type { Section } from '@clinical-record/contract';
import { Checkbox } from 'expo-checkbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, useTheme } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import { Button } from '../Button';
import { CitedText } from '../evidence/CitedText';
import type { Cited } from '../evidence/marks';
import { GrowingInput } from '../Field';
import { Row, Stack } from '../Stack';
import { Heading, Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = {
  section: Section;
  index: number;
  cited: Cited;
  /** Absent where the section is read-only. */
  onChange?: (section: Section) => void;
};

/** A section with its sources and flags marked. Edit swaps it for a text field. */
export function DraftSection({ section, index, cited, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [editing, setEditing] = useState(false);
  const { text, ticked } = section;
  const heading = section.heading || t('drafts.section.text');

  return (
    <Stack gap={onChange ? undefined : 'xs'}>
      <Row spread>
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
              onChange && (() => onChange({ ...section, ticked: !ticked }))
            }
          />
        )}
        {onChange && (
          <Button
            variant="plain"
            tone={editing ? 'accent' : 'muted'}
            label={t(editing ? 'common.done' : 'drafts.section.edit')}
            aria-label={t(
              editing
                ? 'drafts.section.finishNamed'
                : 'drafts.section.editNamed',
              { heading },
            )}
            onPress={() => setEditing(!editing)}
          />
        )}
      </Row>
      {editing && onChange ? (
        <GrowingInput
          autoFocus
          aria-label={heading}
          value={text}
          onChangeText={(typed) => onChange({ ...section, text: typed })}
          style={styles.input}
        />
      ) : text.trim() === '' ? (
        <Text tone="muted">{t('drafts.section.empty')}</Text>
      ) : (
        <CitedText text={text} cited={cited} section={index} />
      )}
    </Stack>
  );
}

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
        <View aria-hidden style={styles.boxFrame}>
          <Checkbox
            disabled
            value={ticked}
            color={ticked ? colors.accentFill : colors.outline}
            style={styles.box}
          />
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
  tick: { flex: 1 },
  boxFrame: { pointerEvents: 'none' },
  box: { width: 24, height: 24, borderRadius: 12 },
}));
