import type {
  Citation,
  DraftContent,
  Statement,
} from '@clinical-record/contract';
import type { Chart } from '../record/chart.ts';
import { citationKey, citeEntry } from '../record/cite.ts';
import { doubtsAbout } from './verify.ts';
import type { WrittenSection } from './written.ts';

/** A writer's output, with every line verified and its sources numbered. */
export interface Composed {
  content: DraftContent;
  statements: Statement[];
  citations: Citation[];
}

export const NOTHING_COMPOSED: Composed = {
  content: { sections: [] },
  statements: [],
  citations: [],
};

export function numberSources() {
  const citations: Citation[] = [];
  const numbers = new Map<string, number>();
  function numberOf(source: Citation) {
    const key = citationKey(source);
    if (!numbers.has(key)) numbers.set(key, citations.push(source) - 1);
    return numbers.get(key)!;
  }
  return {
    citations,
    number: (sources: Citation[]) => [...new Set(sources.map(numberOf))],
  };
}

export const sourcesOf = (statement: Statement, citations: Citation[]) =>
  statement.citations.map((number) => citations[number]!);

const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();

/** Sentences that follow one another in an entry read as one source. */
function joinNeighbours(sources: Citation[], chart: Chart) {
  const joined: Citation[] = [];
  for (const source of sources) {
    const entry = chart.entryById.get(source.sourceId);
    const last = joined.at(-1);
    const follows =
      entry &&
      last?.sourceId === entry.id &&
      last.end <= source.start &&
      !entry.body.slice(last.end, source.start).trim();
    joined.push(
      follows
        ? citeEntry(entry, { ...joined.pop()!, end: source.end })
        : source,
    );
  }
  return joined;
}

export function compose(written: WrittenSection[], chart: Chart): Composed {
  const { citations, number } = numberSources();
  const statements = written.flatMap(({ lines }, section) =>
    lines.map((line) => ({
      text: oneLine(line.text),
      section,
      citations: number(joinNeighbours(line.sources, chart)),
      doubts: doubtsAbout(line, chart),
    })),
  );
  const sections = written.map(({ heading, lines, tickable }) => ({
    heading,
    text: lines.map(({ text }) => oneLine(text)).join('\n'),
    ticked: tickable && false,
  }));
  return { content: { sections }, statements, citations };
}
