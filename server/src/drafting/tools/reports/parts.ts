import { ageOn, blank } from '@clinical-record/contract';
import type { Chart } from '../../../record/chart.ts';
import { isTaken, latestResults } from '../../../retrieval/fact-answer.ts';
import { seriesIn } from '../../../retrieval/readings.ts';
import { formatDate } from '../../answer/dates.ts';
import {
  medicineLines,
  noneCurrentLines,
} from '../../answer/medicine-lines.ts';
import { problemLines } from '../../answer/problem-lines.ts';
import { framing } from '../../answer/quote-lines.ts';
import { latestResultLines } from '../../answer/result-lines.ts';
import { verifiedOr } from '../../verify.ts';
import type { Line } from '../../written.ts';
import { courseOf, type Commission } from './course.ts';
import { allergyList } from '../excerpts/allergies.ts';
import {
  latestEncounters,
  medicineHistory,
  medicinesBehind,
  pastProblems,
  pendingTasks,
  problemsBehind,
  problemsThatAre,
  recentResults,
  significantPast,
} from '../excerpts/lists.ts';
import {
  accountOf,
  chronology,
  datedItem,
  encountersIn,
  latestMentions,
  ownPassages,
  unsigned,
} from '../excerpts/quotes.ts';
import { bearsOn, names } from '../excerpts/subject.ts';
import { undatedMedicineLines } from '../excerpts/undated.ts';
import { courseOfStay } from './stay.ts';

/** What fills a section. */
export interface Part {
  /** Its question to the record. A part without one is the same whoever writes. */
  topic?: string;
  lines(commission: Commission): Line[];
}

const MOST_RESULTS = 10;
const MOST_PASSAGES = 12;
const MOST_IN_TREND = 5;
const ADULT_AGE = 18;

export const wording = (write: (commission: Commission) => string[]): Part => ({
  lines: (commission) => write(commission).map(framing),
});

/** What only the clinician can decide. */
export const decide = (...matters: string[]) =>
  wording(() => matters.map(blank));

export const purposeOr = (what: string) =>
  wording(({ purpose }) => [purpose || blank(what)]);

const fromRecord = (topic: string, lines: Part['lines']): Part => ({
  topic,
  lines,
});

export const orBlank = (what: string, { topic, lines }: Part): Part => ({
  topic,
  lines(commission) {
    const written = lines(commission);
    return written.length > 0 ? written : [framing(blank(what))];
  },
});

const identify = ({ patient: { fullName, dob, identifier } }: Chart) =>
  [fullName, `born ${formatDate(dob)}`, identifier && `ID ${identifier}`]
    .filter(Boolean)
    .join(', ');

function describe({ patient: { dob, sex }, today }: Chart) {
  const age = ageOn(dob, today);
  const nouns: Record<string, string> =
    age < ADULT_AGE
      ? { female: 'girl', male: 'boy' }
      : { female: 'woman', male: 'man' };
  return `this ${age > 0 ? `${age}-year-old` : 'baby'} ${nouns[sex] ?? 'patient'}`;
}

export const salutation = (opening: (patient: string) => string) =>
  wording(({ chart, recipient }) => [
    `Dear ${recipient || blank('recipient')},`,
    `Re: ${identify(chart)}`,
    opening(describe(chart)),
  ]);

export const particulars = wording(({ chart, recipient }) => [
  `Patient: ${identify(chart)}`,
  ...(recipient ? [`For: ${recipient}`] : []),
]);

export const particularsAndPurpose: Part = {
  lines: (commission) => [
    ...particulars.lines(commission),
    ...(commission.purpose ? [framing(`Purpose: ${commission.purpose}`)] : []),
  ],
};

/** The name that follows is the approver's, which every approved report carries at its foot. */
export const signature = wording(() => ['Yours sincerely,']);

/** Those that bear on the purpose come first. */
export const activeProblems = fromRecord('problems', ({ chart, subject }) =>
  problemLines(
    chart,
    problemsThatAre(chart, 'active', 'suspected').sort(
      (a, b) => Number(bearsOn(subject, b.id)) - Number(bearsOn(subject, a.id)),
    ),
  ),
);

const underPastHeading = (line: Line, chart: Chart) =>
  verifiedOr({ ...line, text: line.text.replace('(past, ', '(') }, line, chart);

export const pastHistory = fromRecord('problems', ({ chart }) =>
  problemLines(chart, significantPast(chart)).map((line) =>
    underPastHeading(line, chart),
  ),
);

export const allPastProblems = fromRecord('problems', ({ chart }) =>
  problemLines(chart, pastProblems(chart)).map((line) =>
    underPastHeading(line, chart),
  ),
);

export const currentMedicines = fromRecord('current medicines', ({ chart }) =>
  chart.medicines.some(isTaken)
    ? medicineLines(chart)
    : noneCurrentLines(chart),
);

export const undatedMedicines: Part = {
  lines: ({ chart }) => undatedMedicineLines(chart),
};

export const medicineChanges = fromRecord(
  'medicines started, changed or stopped',
  ({ chart, subject }) => medicineHistory(chart, subject),
);

export const allergies = fromRecord('allergies', ({ chart }) =>
  allergyList(chart),
);

/** Those that bear on the purpose come first, however old. */
export const results = fromRecord('latest results', ({ chart, subject }) => {
  const relevant = latestResults(chart).filter(({ id }) =>
    bearsOn(subject, id),
  );
  const others = recentResults(chart).filter(({ id }) => !bearsOn(subject, id));
  return latestResultLines(
    chart,
    [...relevant, ...others].slice(0, MOST_RESULTS),
  );
});

/** The latest notes whole, and the gist of a letter. Results have a section of their own. */
export const recentEvents = fromRecord('recent events', ({ chart }) =>
  chronology(
    latestEncounters(chart).flatMap((entry) => accountOf(chart, entry)),
  ),
);

export const hospitalCourse = fromRecord('hospital admission', courseOfStay);

export const tasks = fromRecord('follow-up and tests awaited', ({ chart }) =>
  chronology(pendingTasks(chart)),
);

/** These are named in passing ("does both jobs", "at home") more often than they are described. */
const DESCRIBES: Record<string, RegExp> = {
  occupation:
    /\b(?:work(?:s|ed|ing)? (?:as|at|in|for|part|full)|(?:off|to|at) work|retired|(?:un|self-)?employed|occupation|job|student)\b/i,
  housing: /\b(?:lives?|living|moved|resident|homeless|housebound)\b/i,
};

/** The latest that the record says of each of these concepts. */
export const latestOn = (...ids: string[]) =>
  fromRecord(ids.join(', '), ({ chart }) =>
    chronology(
      ids.flatMap((id) =>
        latestMentions(chart, [id], {
          suits: ({ text }) => DESCRIBES[id]?.test(text) ?? true,
        }),
      ),
    ),
  );

/** The course of the test that the purpose names; of a panel, the part that was measured most. */
export const trend = fromRecord('latest results', ({ chart, subject }) => {
  const [series = []] = seriesIn(chart.facts)
    .filter(([first]) => names(subject, first!.id))
    .sort((a, b) => b.length - a.length);
  return series.length > 1
    ? latestResultLines(chart, series.slice(-MOST_IN_TREND))
    : [];
});

/** What the record says of the purpose; failing that, the latest events. */
export const history = fromRecord('recent events', (commission) => {
  const lines = courseOf(commission, { isForClinician: true });
  return lines.length > 0 ? lines : recentEvents.lines(commission);
});

// An employer or an insurer is told of the matter in hand, and of nothing else.

export const namedProblems = fromRecord('diagnosis', ({ chart, subject }) =>
  problemLines(chart, problemsBehind(chart, subject)),
);

export const namedHistory = fromRecord('diagnosis', (commission) =>
  courseOf(commission, { isForClinician: false }),
);

export const namedTreatment = fromRecord('treatment', ({ chart, subject }) =>
  medicineLines(chart, medicinesBehind(chart, subject).filter(isTaken)),
);

export const namedResults = fromRecord('investigations', ({ chart, subject }) =>
  latestResultLines(
    chart,
    latestResults(chart)
      .filter(({ id }) => bearsOn(subject, id))
      .slice(0, MOST_RESULTS),
  ),
);

export const lastEncounter = fromRecord('latest consultation', ({ chart }) => {
  const entry = encountersIn(chart).at(-1);
  const own = (entry ? ownPassages(entry) : [])
    .map(unsigned)
    .filter(({ length }) => length > 0);
  const rest =
    own.length > MOST_PASSAGES
      ? [framing(blank('the entry goes on; add what else matters'))]
      : [];
  return [...own.slice(0, MOST_PASSAGES).map(datedItem), ...rest];
});
