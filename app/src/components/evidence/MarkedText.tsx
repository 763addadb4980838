import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Inline } from 'react-native';
import { useTheme } from '@/constants/styles';
import { Notice } from '../Notice';
import { Stack } from '../Stack';
import { Text } from '../Text';
import {
  annotate,
  splitAtMarks,
  type Cited,
  type Mark,
  type Reference,
} from './marks';
import { useOpenSource } from './Sources';

type Props = {
  text: string;
  marks: Mark[];
  references?: Reference[];
  /** What tapping a source's number does, where it has somewhere to go. */
  opener?: (number: number) => (() => void) | undefined;
};

/** Plain text with highlights, and source numbers after its statements. */
export function MarkedText({ text, marks, references = [], opener }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Text selectable style={{ lineHeight: 24 }}>
      {splitAtMarks(text, marks, references).map(
        ({ start, text, tone, numbers }) => (
          <Fragment key={start}>
            {tone ? (
              <Inline
                style={{
                  backgroundColor: colors[`${tone}Tint`],
                  textDecorationLine: 'underline',
                  textDecorationColor: colors[tone],
                }}
              >
                {text}
              </Inline>
            ) : (
              text
            )}
            {numbers.map((number) => {
              const open = opener?.(number);
              return (
                <Text
                  key={number}
                  variant="caption"
                  tone="accent"
                  style={{ lineHeight: 24 }}
                  {...(open && {
                    role: 'link',
                    'aria-label': t('evidence.source', { number }),
                    onPress: open,
                  })}
                >
                  {`\u00a0[${number}]`}
                </Text>
              );
            })}
          </Fragment>
        ),
      )}
    </Text>
  );
}

/** AI text with its source numbers, its flagged words, and why a statement is doubted. */
export function CitedText({
  text,
  cited,
  section,
}: {
  text: string;
  cited: Cited;
  section?: number;
}) {
  const { t } = useTranslation();
  const openSource = useOpenSource();
  const { marks, references, doubted, sources } = annotate(
    text,
    cited,
    section,
  );
  return (
    <Stack gap="sm">
      <MarkedText
        text={text}
        marks={marks}
        references={references}
        opener={(number) => openSource(sources[number - 1]!)}
      />
      {doubted.map((statement, index) => (
        <Notice
          key={index}
          tone="warning"
          title={t('evidence.unsupported')}
          message={`“${statement.text}”\n${statement.doubts.join(' ')}`}
        />
      ))}
    </Stack>
  );
}
