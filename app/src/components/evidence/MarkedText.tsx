import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Inline, StyleSheet } from 'react-native';
import { useLargeText, useTheme } from '@/constants/styles';
import { type } from '@/constants/theme';
import { unbroken } from '@/utils/text';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { splitBlocks } from './blocks';
import { splitAtMarks, type Mark, type Reference } from './marks';

type Props = {
  text: string;
  marks: Mark[];
  references?: Reference[];
  /** What tapping a source's number does, where it has somewhere to go. */
  opener?: (number: number) => (() => void) | undefined;
};

/** Plain text with highlights, and source numbers after its statements. */
export function MarkedText({ text, marks, references = [], opener }: Props) {
  const { colors } = useTheme();
  const large = useLargeText();
  // A date note wraps as one piece, unless large text could make it wider than the line.
  const wrapped = (words: string, tone?: Mark['tone']) =>
    tone === 'muted' && !large ? unbroken(words) : words;
  // The warning text colour is brown, which makes a muddy highlight.
  const highlightOf = (tone: Mark['tone']) =>
    tone === 'warning' ? `${colors.warningFill}4D` : `${colors[tone]}29`;
  const styleOf = (tone: Mark['tone']) =>
    tone === 'muted'
      ? { color: colors.muted, fontSize: type.supporting.fontSize }
      : [
          styles.marked,
          {
            backgroundColor: highlightOf(tone),
            textDecorationColor: colors[tone],
          },
        ];

  return (
    <Stack style={styles.blocks}>
      {splitBlocks(text).map((block) => (
        <Row key={block.start} top>
          {block.kind === 'bullet' && (
            <Text aria-hidden tone="muted" style={styles.bullet}>
              •
            </Text>
          )}
          <Text
            selectable
            variant={block.kind === 'leadIn' ? 'strong' : 'body'}
            style={styles.text}
          >
            {splitAtMarks(block, marks, references).map(
              ({ start, end, tone, onPress, numbers }) => (
                <Fragment key={start}>
                  <Inline
                    style={tone && styleOf(tone)}
                    {...(onPress && { role: 'link', onPress })}
                  >
                    {wrapped(text.slice(start, end), tone)}
                  </Inline>
                  {numbers.map((number) => (
                    <SourceNumber
                      key={number}
                      number={number}
                      onPress={opener?.(number)}
                    />
                  ))}
                </Fragment>
              ),
            )}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

function SourceNumber({
  number,
  onPress,
}: {
  number: number;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Text
      variant="caption"
      tone="accent"
      style={styles.number}
      {...(onPress && {
        role: 'link',
        'aria-label': t('evidence.source', { number }),
        onPress,
      })}
    >
      {`\u00a0[${number}]`}
    </Text>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: 6 },
  bullet: { flexShrink: 0 },
  text: { flex: 1 },
  marked: { textDecorationLine: 'underline' },
  number: { lineHeight: 22, fontWeight: '600' },
});
