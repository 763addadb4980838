import { extractFacts, reconcileMedicines } from '../../facts/index.ts';
import type { SafetyContext } from '../types.ts';

type Details = Partial<Pick<SafetyContext, 'age' | 'sex'>> & {
  /** "Penicillin / rash / moderate" */
  allergies?: string[];
  /** "2024-03-01 Started warfarin.", oldest first. */
  history?: string[];
};

const TODAY = '2027-01-06';

export function patientWith({
  allergies = [],
  history = [],
  age = 57,
  sex = 'unknown',
}: Details = {}): SafetyContext {
  const entries = history.map((entry, at) => ({
    id: `entry ${at}`,
    date: entry.slice(0, TODAY.length),
    body: entry.slice(TODAY.length + 1),
  }));
  const facts = entries.flatMap(({ id, date, body }) =>
    extractFacts(body, { date }).map((fact) => ({
      ...fact,
      entryId: id,
      date,
      excerpt: body.slice(fact.sentence.start, fact.sentence.end),
    })),
  );
  return {
    age,
    sex,
    today: TODAY,
    entries,
    facts,
    medicines: reconcileMedicines(facts, TODAY),
    allergies: allergies.map((allergy, at) => {
      const [substance = '', reaction = '', severity = 'moderate'] =
        allergy.split(' / ');
      return { id: `allergy ${at}`, substance, reaction, severity };
    }),
  };
}
