import {
  reconcileMedicines,
  withoutRelatives,
} from '@clinical-record/clinical/facts';
import { joined } from '@clinical-record/clinical/text';
import type { TextIndex } from '../indexing/index-text.ts';
import type { Chart, ChartEntry } from './chart.ts';

export function buildChartEntry(
  fields: Omit<ChartEntry, 'passages' | 'facts'>,
  index: TextIndex,
  vectors: (Float32Array | undefined)[],
): ChartEntry {
  const entry: ChartEntry = { ...fields, passages: [], facts: [] };
  entry.passages = index.passages.map((passage, position) => ({
    ...passage,
    id: `${entry.id}:${position}`,
    entry,
    text: entry.body.slice(passage.start, passage.end),
    vector: vectors[position],
  }));
  entry.facts = index.facts.map((fact) => ({
    ...fact,
    entryId: entry.id,
    date: entry.date ?? '',
    excerpt: entry.body.slice(fact.sentence.start, fact.sentence.end),
  }));
  return entry;
}

export function buildChart(
  parts: Pick<Chart, 'patient' | 'version' | 'today' | 'allergies' | 'entries'>,
): Chart {
  const facts = withoutRelatives(parts.entries, parts.patient);
  const entryById = new Map(parts.entries.map((entry) => [entry.id, entry]));
  return {
    ...parts,
    entryById,
    // Corrected text must not come back through a letter that repeated it.
    passages: joined(parts.entries.map((entry) => entry.passages)).filter(
      ({ restates }) => restates?.every((id) => entryById.has(id)) ?? true,
    ),
    facts,
    medicines: reconcileMedicines(facts, parts.today),
  };
}
