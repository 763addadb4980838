import { classesOf } from '../../drugs/index.ts';
import { spanOf } from '../../text/index.ts';
import { productAt, type Use } from '../drug-use/index.ts';
import type { Signs } from '../signs/index.ts';

/** Ward shorthand that is too loose for a medication list, but beside a dose is enough to check for an allergy. */
const CLIPPED: Record<string, string> = {
  amp: 'ampicillin',
  ctx: 'ceftriaxone',
  diclox: 'dicloxacillin',
  gent: 'gentamicin',
  ibu: 'ibuprofen',
  metro: 'metronidazole',
  moxi: 'moxifloxacin',
  oxy: 'oxycodone',
  taz: 'piperacillin',
  tazo: 'piperacillin',
  trim: 'trimethoprim',
  trimeth: 'trimethoprim',
};

const WITH_DOSE = new RegExp(
  String.raw`(?<!\d )\b(?:${Object.keys(CLIPPED).join('|')})(?= \d[\d.]* ?(?:m?g|od|bd|bid|tds|tid|qds|qid|q\d+h|daily|prn)\b)`,
  'gi',
);

export const clippedUses = (signs: Signs): Use[] =>
  [...signs.text.matchAll(WITH_DOSE)].flatMap((match) => {
    const span = spanOf(match);
    if (
      signs.facts.some(
        ({ kind, start }) => kind === 'medicine' && start === span.start,
      )
    )
      return [];
    const id = CLIPPED[match[0].toLowerCase()]!;
    const { negated, historical, otherPerson } = signs.assertionOf(
      signs.matchAt(span),
    );
    return productAt(signs, span, [id, ...classesOf(id)]).map((use) => ({
      ...use,
      label: `${use.label} (${id})`,
      intent: negated || historical || otherPerson ? 'none' : 'new',
    }));
  });
