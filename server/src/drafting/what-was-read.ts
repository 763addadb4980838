import type { Citation, WhatWasRead } from '@clinical-record/contract';
import type { Chart, ChartEntry } from '../record/chart.ts';
import {
  citeAllergy,
  citeEntry,
  citeFact,
  distinctCitations,
} from '../record/cite.ts';
import type { Evidence } from '../retrieval/evidence.ts';

const RECENT_EXCERPT_CHARS = 400;

/** What an entry only restated is read at its source, or not at all once that is withdrawn. */
function ownOpening({ body, passages }: ChartEntry) {
  const first = passages.find(({ restated }) => !restated);
  if (!first) return { start: 0, end: 0 };
  const start = first === passages[0] ? 0 : first.start;
  const next = passages.find((each) => each.restated && each.start > start);
  const end = next?.start ?? body.length;
  return { start, end: Math.min(end, start + RECENT_EXCERPT_CHARS) };
}

export function whatWasRead(
  chart: Chart,
  evidence: Evidence,
  leftOut: Citation[] = [],
): WhatWasRead {
  return {
    history: {
      entries: chart.entries.length,
      from: chart.entries.find(({ date }) => date)?.date,
      to: chart.entries.at(-1)?.date,
    },
    allergies: evidence.allergies.map(citeAllergy),
    facts: distinctCitations(evidence.facts.map((f) => citeFact(chart, f))),
    passages: evidence.passages.map(({ passage }) =>
      citeEntry(passage.entry, passage),
    ),
    recentEntries: evidence.recentEntries.map((entry) =>
      citeEntry(entry, ownOpening(entry)),
    ),
    leftOut,
  };
}
