import { verifyStatement } from '@clinical-record/clinical/verify';
import type { Citation } from '@clinical-record/contract';
import type { Chart } from '../record/chart.ts';
import type { Line } from './written.ts';

/** An excerpt is read under its entry's title and its section's heading. */
export function inContext(source: Citation, chart: Chart) {
  const { entryId = '', start, excerpt, title, date } = source;
  const passages = chart.entryById.get(entryId)?.passages;
  const heading = passages?.find(({ end }) => end > start)?.heading;
  return { text: excerpt, title, heading, date };
}

/** Why a line's sources do not bear it out. */
export function doubtsAbout({ text, sources, framing }: Line, chart: Chart) {
  if (framing) return [];
  if (sources.length === 0) return ['It cites nothing that was read.'];
  return verifyStatement(
    text,
    sources.map((source) => inContext(source, chart)),
  );
}
