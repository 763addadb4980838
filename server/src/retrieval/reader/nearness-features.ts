import { conceptIdOf, drugIdOf, isWordKey } from '../../indexing/terms.ts';
import { DAY } from '../../platform/clock.ts';
import type { Chart } from '../../record/chart.ts';
import type { RecordSentence } from '../sentences.ts';
import { isRare } from '../term-index.ts';
import { roughly, type Features } from './features.ts';

/** Nearness falls to about a third over each of these. */
const FADING = { characters: 200, days: 60 };

const namesIn = ({ terms }: RecordSentence) => [
  ...new Set(
    terms
      .map(({ key }) => key)
      .filter((key) => isWordKey(key) || conceptIdOf(key) || drugIdOf(key)),
  ),
];

/** How near a sentence is to `anchor`: on the page, in the run of entries, in time and in its words. */
export function nearnessTo(chart: Chart, name: string, anchor: RecordSentence) {
  const { entry } = anchor.passage;
  const at = chart.entries.indexOf(entry);
  const rare = namesIn(anchor).filter((key) => isRare(chart, key));
  return (sentence: RecordSentence): Features => {
    const other = sentence.passage.entry;
    const later = chart.entries.indexOf(other) - at;
    const within = (gap: number) =>
      later === 0 && gap >= 0 && Math.exp(-gap / FADING.characters);
    const days =
      Math.abs(Date.parse(other.date ?? '') - Date.parse(entry.date ?? '')) /
      DAY;
    const shared = namesIn(sentence).filter((key) => rare.includes(key));
    return {
      [`is ${name}`]: sentence === anchor,
      [`in entry of ${name}`]: later === 0,
      [`below ${name}`]: within(sentence.start - anchor.end),
      [`above ${name}`]: within(anchor.start - sentence.end),
      [`after ${name}`]: later > 0 && 1 / later,
      [`before ${name}`]: later < 0 && -1 / later,
      [`later than ${name}`]: later > 0,
      [`at time of ${name}`]: Math.exp(-days / FADING.days) || 0,
      [`words of ${name}`]: sentence !== anchor && roughly(shared.length),
    };
  };
}
