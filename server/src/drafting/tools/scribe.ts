import {
  findSecondThoughts,
  SOAP,
  writeNote,
} from '@clinical-record/clinical/dictation';
import type { Span } from '@clinical-record/clinical/text';
import type { Finding } from '@clinical-record/contract';
import { notice } from '../../escalation/findings.ts';
import type { Chart } from '../../record/chart.ts';
import { citeText } from '../../record/cite.ts';
import type { Assignment } from '../assignment.ts';
import { earlierEntries } from './earlier-entries.ts';
import { subjectOf } from './excerpts/subject.ts';

export interface Dictation {
  text: string;
  doubtful: (Span & { reason?: string })[];
  notices?: string[];
}

const MOST_TOPICS = 6;

const toCheckByEar = ({
  text,
  doubtful,
  notices = [],
}: Dictation): Finding[] => [
  ...[...doubtful, ...findSecondThoughts(text)].map(
    ({ start, end, reason = '' }) => {
      const heard = text.slice(start, end);
      return notice(
        'Check transcript',
        'caution',
        `Check “${heard}”. ${reason}`.trim(),
        {
          key: `transcript:doubt:${start}`,
          spans: [{ start, end, text: heard }],
        },
      );
    },
  ),
  ...notices.map((reason, at) =>
    notice('Check transcript', 'caution', reason, {
      key: `transcript:notice:${at}`,
    }),
  ),
];

export function scribe(
  id: string,
  dictation: Dictation,
  chart: Chart,
): Assignment {
  const { text } = dictation;
  const source = {
    sourceType: 'transcript',
    sourceId: id,
    title: 'Transcript',
  } as const;
  const { lines, stated } = writeNote(text, chart.patient.sex);
  const { concepts, drugs } = subjectOf(stated);
  return {
    topics: [
      'problems',
      'current medicines',
      ...[...drugs, ...concepts].slice(0, MOST_TOPICS),
    ],
    input: citeText(source, text),
    toCheck: stated,
    findings: toCheckByEar(dictation),
    brief:
      'Write a concise SOAP note of this consultation. Leave out small talk. Keep every drug, number and denial.',
    headings: [...SOAP],
    refusal: () => (lines.length > 0 ? undefined : 'No speech was heard.'),
    quote() {
      const earlier = earlierEntries(
        lines.map((line) => line.text).join('\n'),
        chart,
      );
      return {
        sections: [
          ...SOAP.map((heading) => ({
            heading,
            lines: lines
              .filter(({ section }) => section === heading)
              .map((line) => ({
                text: line.text,
                sources: [citeText(source, text, line)],
              })),
          })),
          ...(earlier.length > 0
            ? [{ heading: 'From the record', lines: earlier }]
            : []),
        ],
      };
    },
  };
}
