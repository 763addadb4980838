import type { Span } from '@clinical-record/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';
import { Stack } from '../Stack';
import { MarkedText } from './MarkedText';
import { annotate, type Cited } from './marks';
import { useOpenSource } from './Sources';

type Props = {
  text: string;
  cited: Cited;
  section?: number;
  onBlank?: (blank: Span) => void;
};

/** AI text with its source numbers, its flagged words, and why a statement is doubted. */
export function CitedText({ text, cited, section, onBlank }: Props) {
  const { t } = useTranslation();
  const openSource = useOpenSource();
  const { marks, references, doubted, sources } = annotate(
    text,
    cited,
    section,
    onBlank,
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
