import { overlaps } from '@clinical-record/clinical/text';
import type {
  Citation,
  DraftContent,
  Finding,
  Statement,
} from '@clinical-record/contract';
import { checkByRules, notice, ranked } from '../escalation/findings.ts';
import { isHistory } from '../escalation/follow-up.ts';
import { bearsOnCurrentMedicine } from '../escalation/medicine-concerns.ts';
import { concernsMedicine } from '../escalation/overtaken.ts';
import type { Chart } from '../record/chart.ts';
import { bodyOf, masked } from './body.ts';
import type { Composed } from './compose.ts';
import { whatWasKept, type Kept } from './kept.ts';
import { newInRecord, type Basis } from './new-in-record.ts';

/** All that a review needs to know of how a draft came to be. */
export interface Manuscript {
  written: Composed;
  basis: Basis;
  /** The input that is checked beside the output. */
  inputText: string;
  /** From the tool, the writer, and the input's meaning. */
  standing: Finding[];
}

export interface Review {
  recordVersion: number;
  statements: Statement[];
  citations: Citation[];
  findings: Finding[];
  newInRecord: Citation[];
}

const isWordForWord = (line: string, { sourceType, excerpt }: Citation) =>
  sourceType === 'allergy'
    ? excerpt.toLowerCase() === line.replace('- ', 'Allergy: ').toLowerCase()
    : sourceType === 'finding' && excerpt === line;

/**
 * A rule's own words ("can mask a fast pulse") are no sign, and an item of the allergy list is no prescription.
 * Once reworded, they are checked like any others.
 */
const withoutSetWording = (body: string, { restated }: Kept) =>
  masked(
    body,
    restated.filter(({ start, end, sources }) =>
      sources.some((source) => isWordForWord(body.slice(start, end), source)),
    ),
  );

/** Quoting old history raises no alarm, unless it bears on a medicine that is still taken. */
function withoutEchoes(findings: Finding[], kept: Kept, chart: Chart) {
  const echoes = kept.restated.filter(({ sources }) =>
    sources.every(({ date }) => isHistory(date, chart.today)),
  );
  return findings.flatMap((finding): Finding | [] => {
    const { spans } = finding;
    const echoed =
      spans.length > 0 &&
      spans.every((span) => echoes.some((echo) => overlaps(echo, span)));
    if (!echoed) return finding;
    if (!concernsMedicine(finding)) return [];
    if (bearsOnCurrentMedicine(chart, finding)) return finding;
    return finding.flag === 'Allergy conflict'
      ? {
          ...finding,
          key: `${finding.key}:past`,
          level: 'info',
          escalate: false,
        }
      : [];
  });
}

const without = (findings: Finding[], others: Finding[]) =>
  findings.filter(({ key }) => !others.some((other) => other.key === key));

/** What the input raised and the writer left out stays flagged. What it wrote follows the edits. */
function leftOutOfDraft(
  { inputText, written }: Manuscript,
  chart: Chart,
  inContent: Finding[],
) {
  const missing = without(checkByRules(chart, inputText), inContent);
  if (missing.length === 0) return missing;
  const kept = whatWasKept(written, written.content);
  const asWritten = withoutEchoes(
    checkByRules(chart, withoutSetWording(bodyOf(written.content).body, kept)),
    kept,
    chart,
  );
  return without(missing, asWritten);
}

/** A high score speaks for each of the measures that make it up. */
const coveredByScore = ({ standing, inputText }: Manuscript, chart: Chart) =>
  standing.some(({ flag }) => flag === 'Early warning score')
    ? checkByRules(chart, inputText).filter(
        ({ flag }) => flag === 'Critical result',
      )
    : [];

const unsupported = ({ kept }: Kept) =>
  kept
    .filter(({ origin }) => origin.doubts.length > 0)
    .map(({ origin, section, start, end, text }, position) =>
      notice('Unsupported statement', 'caution', origin.doubts.join(' '), {
        key: `unsupported:${position}`,
        spans: [{ section, start, end, text }],
      }),
    );

function correctedSources({ citations }: Kept, chart: Chart) {
  const gone = citations.filter(({ sourceType, sourceId }) =>
    sourceType === 'entry'
      ? !chart.entryById.has(sourceId)
      : sourceType === 'allergy' &&
        !chart.allergies.some(({ id }) => id === sourceId),
  );
  return gone.map((source) =>
    notice(
      'Source corrected',
      'caution',
      `It relies on “${source.title}”, which has since been corrected or withdrawn.`,
      { key: `corrected:${source.sourceId}`, citations: [source] },
    ),
  );
}

/**
 * Checks a draft's text as it stands against the record as it stands.
 * `byMeaning` holds the embedder's findings for that same text.
 */
export function review(
  manuscript: Manuscript,
  content: DraftContent,
  byMeaning: Finding[],
  chart: Chart,
  kept = whatWasKept(manuscript.written, content),
): Review {
  const { body, inSection } = bodyOf(content);
  const inBody = [
    ...checkByRules(chart, withoutSetWording(body, kept)),
    ...byMeaning,
  ];
  const placed = withoutEchoes(inBody, kept, chart).map((finding) => ({
    ...finding,
    spans: finding.spans.map((span) => ({ ...span, ...inSection(span) })),
  }));
  return {
    recordVersion: chart.version,
    statements: kept.statements,
    citations: kept.citations,
    findings: ranked([
      ...without(
        [...placed, ...leftOutOfDraft(manuscript, chart, placed)],
        coveredByScore(manuscript, chart),
      ),
      ...manuscript.standing,
      ...unsupported(kept),
      ...correctedSources(kept, chart),
    ]),
    newInRecord: newInRecord(manuscript.basis, body, chart),
  };
}
