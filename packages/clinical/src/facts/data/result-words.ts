import { wordSet } from '../../text/index.ts';

const WEEKDAYS = 'monday tuesday wednesday thursday friday saturday sunday';

/** May stand between a test's name and its value. */
export const LINKS = wordSet(`
  : ; = - + * ( ) , is was were are of at now today currently initially temporarily subsequently then still again only just about around approx approximately by
  level levels value reading result count rate score concentration trough
  measured recorded came come comes back has had have been remains remained stable steady unchanged returned resulted reported reads read found noted phoned rang through called flagged confirmed
  increase rise fall drop maximum max minimum peak nadir improved risen rose rising fallen fell falling dropped dropping climbed climbing increased decreased jumped shot spiked crept drifted trended trending plummeted crashed gone went hit reached up down to from
  high low raised elevated normal reduced critical critically very slightly mildly markedly severely dangerously extremely profoundly borderline peaked as
  this todays morning mornings afternoon evening am pm overnight on in room air ra repeat repeated recheck sample bloods labs lab gas meter monitor urgent stat
  serum plasma fasting random corrected adjusted total average mean home clinic sitting standing lying here arrival admission discharge triage rest resting manually
  the a last previous previously baseline showed shows with week wk month yesterday drawn done taken checked sent
  peaking recovered recovering settled settling normalised stabilised declined declining worsened deteriorated slipped dipped
  averaged averages averaging avg stayed stands running runs lowest highest latest afterwards
  doubled tripled halved slid sunk plunged soared leapt which says showing strip sits hovering venous arterial capillary bedside formal h hour hours post pre dose ${WEEKDAYS}
`);

/** May stand between one value of a test and the next. */
export const FOLLOW_ONS = wordSet(`
  ( ) , ; - > → = was is from to now then and previously prev previous last baseline up down repeat repeated on recheck rechecked year time vs compared with in there
  by today improved worse risen rising rose fallen falling fell dropped dropping increased decreased a of at arrival admission presentation triage yesterday this morning his her usual but has ${WEEKDAYS}
`);

/** The value after one of these replaces the value before. */
export const ONWARDS = wordSet('to now > →');

export const EARLIER = wordSet(
  'from previous previously prev baseline last prior vs compared usual usually',
);

export const AIMS = wordSet(
  'target aim aiming goal keep maintain threshold if unless until when',
);

export const MOVES = wordSet(
  'up down increase drop dropped fell fallen rose risen increased decreased',
);

type Place = [test: string, least: number, most: number];
const SODIUM: Place = ['sodium', 95, 190];
const POTASSIUM: Place = ['potassium', 1, 10];
const UREA: Place = ['urea', 0.5, 80];
const CREATININE: Place = ['creatinine', 20, 2500];
const WHITE_CELLS: Place = ['white cell count', 0, 29];
const PLATELETS: Place = ['platelets', 0, 2500];
const RENAL = /^(?:u&es?|u\+es?|uecs?|eucs?)$/i;

/** The usual orders of panels that are written as bare numbers. */
export const PANELS: { name: RegExp; order: Place[] }[] = [
  { name: RENAL, order: [SODIUM, POTASSIUM] },
  { name: RENAL, order: [SODIUM, POTASSIUM, UREA, CREATININE] },
  {
    name: RENAL,
    order: [SODIUM, POTASSIUM, UREA, CREATININE, ['egfr', 1, 150]],
  },
  {
    name: /^fb[ce]$/i,
    order: [['haemoglobin', 30, 230], WHITE_CELLS, PLATELETS],
  },
  {
    name: /^h[/&]h$/i,
    order: [
      ['haemoglobin', 2, 23],
      ['haematocrit', 7, 70],
    ],
  },
];
