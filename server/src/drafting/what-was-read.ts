import type { Citation, WhatWasRead } from '@clinical-record/contract';
import type { Chart } from '../record/chart.ts';
import {
  citeAllergy,
  citeEntry,
  citeFact,
  distinctCitations,
  wholeOf,
} from '../record/cite.ts';
import type { Evidence } from '../retrieval/evidence.ts';

const RECENT_EXCERPT_CHARS = 400;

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
      citeEntry(entry, wholeOf(entry, RECENT_EXCERPT_CHARS)),
    ),
    leftOut,
  };
}
