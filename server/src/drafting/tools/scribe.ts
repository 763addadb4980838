import { splitSentences, type Span } from '@clinical-record/clinical/text';
import type { Chart } from '../../record/chart.ts';
import { citeText } from '../../record/cite.ts';
import type { Assignment } from '../assignment.ts';

export interface Dictation {
  text: string;
  doubtful: (Span & { reason?: string })[];
  notices?: string[];
}

const HEADINGS = ['Subjective', 'Objective', 'Assessment', 'Plan'];
const OPENERS = [
  /^$/,
  /^(?:on exam|objective)/i,
  /^(?:assessment|impression)/i,
  /^plan/i,
];

export function scribe(
  id: string,
  { text }: Dictation,
  _chart: Chart,
): Assignment {
  const source = {
    sourceType: 'transcript',
    sourceId: id,
    title: 'Transcript',
  } as const;
  let section = 0;
  const sentences = splitSentences(text).map((span) => {
    const cited = citeText(source, text, span);
    section = Math.max(
      section,
      OPENERS.findIndex((opener) => opener.test(cited.excerpt)),
    );
    return { section, text: cited.excerpt, sources: [cited] };
  });
  return {
    topics: ['problems', text.slice(0, 500)],
    input: citeText(source, text),
    brief: 'Write a concise SOAP note of this consultation.',
    headings: HEADINGS,
    refusal: () => (sentences.length > 0 ? undefined : 'No speech was heard.'),
    quote: () => ({
      sections: HEADINGS.map((heading, at) => ({
        heading,
        lines: sentences.filter(({ section }) => section === at),
      })),
    }),
  };
}
