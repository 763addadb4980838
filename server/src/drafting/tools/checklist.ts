import type { Problem } from '@clinical-record/clinical/facts';
import {
  allConcepts,
  conceptOf,
  isA,
} from '@clinical-record/clinical/vocabulary';
import type { Chart } from '../../record/chart.ts';
import { medicineLines } from '../answer/medicine-lines.ts';
import { problemLines } from '../answer/problem-lines.ts';
import { framing } from '../answer/quote-lines.ts';
import { latestResultLines } from '../answer/result-lines.ts';
import type { Assignment } from '../assignment.ts';
import type { Line } from '../written.ts';
import { allergyList } from './excerpts/allergies.ts';
import {
  excerptOfFact,
  monthsBack,
  pendingTasks,
  problemsThatAre,
  recentResults,
  significantPast,
} from './excerpts/lists.ts';
import {
  chronology,
  datedItem,
  excerptOf,
  latestMentions,
  orNothing,
  type Excerpt,
} from './excerpts/quotes.ts';
import { asidesIn } from './excerpts/subject.ts';
import { undatedMedicineLines } from './excerpts/undated.ts';

/** Each item's heading, its systems in the vocabulary, and the tests that monitor it. */
const SYSTEMS = `
Cardiovascular | cardiovascular | blood pressure, heart rate, cardiac markers, natriuretic peptide, ejection fraction
Respiratory | respiratory | respiratory rate, oxygen saturation, peak flow, blood gas, spirometry
Neurology and mental state | neurology, mental-health | glasgow coma scale, pain score
Gastrointestinal and nutrition | digestive | weight, liver function
Renal and fluids | renal | kidney function, electrolytes, urine output
Endocrine | endocrine | blood sugar test, thyroid function
Haematology and oncology | haematology, oncology | haemoglobin, platelets, clotting screen
Infection | infections | temperature, white cell count, neutrophils, inflammatory markers
Skin and mobility | skin, musculoskeletal, injuries | urate`
  .trim()
  .split('\n')
  .map((row) => {
    const [heading, systems, tests] = row.split(' | ') as [
      string,
      string,
      string,
    ];
    return { heading, systems: systems.split(', '), tests: tests.split(', ') };
  });

const MOST_RESULTS = 5;
const MOST_MENTIONS = 2;
const MENTION_MONTHS = 3;
const MOST_ON_FOCUS = 4;
const TASKS = 'Pending tasks';

/** The vocabulary files an overdose with the injuries. On a round it bears on the mental state. */
const systemOf = (id: string) =>
  isA(id, 'overdose') ? 'mental-health' : conceptOf(id)!.system;

/** A round has no item for the eyes or the reproductive system. */
const hasNoItem = ({ id }: Problem) =>
  !SYSTEMS.some(({ systems }) => systems.includes(systemOf(id)));

function systemLines(
  chart: Chart,
  { systems, tests }: (typeof SYSTEMS)[number],
): Line[] {
  const concepts = [...allConcepts()]
    .filter(
      ({ id, kind }) =>
        systems.includes(systemOf(id)) &&
        ['condition', 'symptom', 'finding'].includes(kind),
    )
    .map(({ id }) => id);
  const readings = recentResults(chart).filter(({ id }) =>
    tests.some((test) => isA(id, test)),
  );
  // A list of diagnoses would turn up under every system.
  const isToThePoint = (excerpt: Excerpt) => asidesIn(excerpt, concepts) <= 1;
  const past = significantPast(chart).filter(({ id }) =>
    systems.includes(systemOf(id)),
  );
  // The record's words keep what a name loses: that the ulcer bled, and why.
  const storyOf = ({ sources }: Problem) => excerptOfFact(chart, sources[0]!);
  return [
    ...problemLines(
      chart,
      problemsThatAre(chart, 'active').filter(({ id }) =>
        concepts.includes(id),
      ),
    ),
    ...problemLines(
      chart,
      past.filter((problem) => !isToThePoint(storyOf(problem))),
    ),
    ...chronology([
      ...past.map(storyOf).filter(isToThePoint),
      ...latestMentions(chart, concepts, {
        most: MOST_MENTIONS,
        suits: (sentence) => isToThePoint(excerptOf(sentence)),
        from: monthsBack(chart, MENTION_MONTHS),
      }),
    ]),
    ...latestResultLines(chart, readings.slice(0, MOST_RESULTS)),
  ];
}

/** Each task is ticked by itself. */
function taskItems(chart: Chart): [string, Line[]][] {
  const tasks = pendingTasks(chart);
  return tasks.length > 0
    ? tasks.map((task, at) => [`Pending task ${at + 1}`, [datedItem([task])]])
    : [[TASKS, []]];
}

export function checklist(
  { focus }: { focus?: string },
  chart: Chart,
): Assignment {
  const systems = SYSTEMS.map(({ heading }) => heading);
  return {
    topics: [
      focus || 'recent events',
      'problems',
      'current medicines',
      'latest results',
      'follow-up and tests awaited',
    ],
    toCheck: focus,
    brief:
      'Pre-fill a ward round checklist with the latest that the record says under each heading. Decide nothing.',
    question: focus,
    headings: ['Problems', ...systems, 'Medicines', 'Allergies', TASKS],
    tickable: true,
    quote({ evidence }) {
      const items: [string, Line[]][] = [
        [
          'Problems',
          problemLines(chart, [
            ...problemsThatAre(chart, 'active', 'suspected'),
            ...significantPast(chart).filter(hasNoItem),
          ]),
        ],
        ...SYSTEMS.map((system): [string, Line[]] => [
          system.heading,
          systemLines(chart, system),
        ]),
        [
          'Medicines',
          [...orNothing(medicineLines(chart)), ...undatedMedicineLines(chart)],
        ],
        ['Allergies', allergyList(chart)],
        ...taskItems(chart),
      ];
      if (focus) {
        const found = evidence.inquiries[0]!.keySentences.slice(
          0,
          MOST_ON_FOCUS,
        );
        items.unshift([
          'Focus',
          [framing(focus), ...orNothing(chronology(found.map(excerptOf)))],
        ]);
      }
      return {
        sections: items.map(([heading, lines]) => ({
          heading,
          lines: orNothing(lines),
          tickable: true,
        })),
      };
    },
  };
}
