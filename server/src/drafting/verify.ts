import { readingsOf } from '@clinical-record/clinical/dictation';
import { extractFacts } from '@clinical-record/clinical/facts';
import { findDates } from '@clinical-record/clinical/text';
import { verifyStatement } from '@clinical-record/clinical/verify';
import type { Citation } from '@clinical-record/contract';
import type { Chart } from '../record/chart.ts';
import { isLetter } from '../retrieval/sentences.ts';
import { formatDate } from './answer/dates.ts';
import type { Line } from './written.ts';

const UNDATED = ` (${formatDate()})`;

/** An excerpt is read under its entry's title and its section's heading, and speech as it would be written. */
function inContext(source: Citation, chart: Chart) {
  const { entryId = '', start, excerpt, title, date } = source;
  if (source.sourceType === 'transcript')
    return readingsOf(excerpt, chart.patient.sex).map((text) => ({ text }));
  const entry = chart.entryById.get(entryId);
  const heading = entry?.passages.find(({ end }) => end > start)?.heading;
  const looksBack = entry && isLetter(entry);
  return { text: excerpt, title, heading, date, looksBack };
}

/** An old entry can bear out "takes ramipril" although a later one stopped it. */
function endedSince(text: string, { medicines }: Chart) {
  if (findDates(text).length > 0) return [];
  const taken = extractFacts(text, {}).flatMap((fact) =>
    fact.kind === 'medicine' && fact.action === 'taking'
      ? fact.ingredients
      : [],
  );
  return [...new Set(taken)].flatMap((ingredient) => {
    const known = medicines.filter((m) => m.ingredients.includes(ingredient));
    return known.length > 0 && known.every(({ status }) => status !== 'current')
      ? `The record has ${ingredient} as ${known[0]!.status}.`
      : [];
  });
}

/** Why a line's sources do not bear it out. */
export function doubtsAbout({ text, sources, framing }: Line, chart: Chart) {
  if (framing) return [];
  if (sources.length === 0) return ['It cites nothing that was read.'];
  const inPlace = sources.flatMap((source) => inContext(source, chart));
  const isOfRecord = sources.every(({ sourceType }) => sourceType === 'entry');
  // The mark stands in for a date: it is true of such sources, and claims nothing of today.
  if (text.includes(UNDATED) && sources.every(({ date }) => !date))
    return verifyStatement(text.replace(UNDATED, ''), inPlace);
  return [
    ...verifyStatement(text, inPlace),
    ...(isOfRecord ? endedSince(text, chart) : []),
  ];
}

/** The writer's own wording where its sources bear it out, and a plainer line where they do not. */
export const verifiedOr = (line: Line, plainer: Line, chart: Chart) =>
  doubtsAbout(line, chart).length === 0 ? line : plainer;
