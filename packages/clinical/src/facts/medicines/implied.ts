import { findDrugs, type DrugMention } from '../../drugs/index.ts';
import { overlapsAny, spanOf } from '../../text/index.ts';
import type { Level } from '../results/levels.ts';
import type { MedicineFact } from '../types.ts';
import { hasUnit } from './doses.ts';

const REMOVED_DEVICE =
  /(?<=(?:^|[.,;:] |\b(?:her|the|contraceptive) ))(?:(implant)|coil|ius|iud)(?= (?:was |has been )?(?:removed|taken out|came out|expelled|fell out)\b)/gim;

/** Medicines that a text speaks of by way of something else: "digoxin level", "coil removed". */
export function findImplied(
  text: string,
  drugs: DrugMention[],
  levels: Level[],
): DrugMention[] {
  const devices = Array.from(text.matchAll(REMOVED_DEVICE), (match) => ({
    ...findDrugs(match[1] ? 'etonogestrel' : 'levonorgestrel')[0]!,
    ...spanOf(match),
  }));
  return [
    ...new Map(
      levels.map(({ drug, start, end }) => [start, { ...drug, start, end }]),
    ).values(),
    ...devices.filter((device) => !overlapsAny(drugs, device)),
  ].sort((a, b) => a.start - b.start);
}

/** Such a mention shows no use: "the level rose to 1.2" is no change of dose, and the coil may have been a copper one. */
export function asImplied(fact: MedicineFact): MedicineFact | [] {
  const { action, dose = '', classes } = fact;
  if (classes.includes('contraceptive'))
    return action === 'stopped' ? { ...fact, action: 'not-taking' } : [];
  if (action === 'changed' && hasUnit(dose)) return fact;
  const isEnded = action === 'stopped' || action === 'held';
  return {
    ...fact,
    action: isEnded ? action : 'mentioned',
    dose: undefined,
    frequency: undefined,
    list: undefined,
    leaning: undefined,
  };
}
