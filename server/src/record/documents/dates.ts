import { findDates, type FoundDate } from '@clinical-record/clinical/text';

const LABEL_REACH = 40;
const labelled = (labels: string) =>
  new RegExp(`\\b(?:${labels})(?: on| date)?\\W{0,4}$`, 'i');

const BIRTH = labelled('d\\.?o\\.?b|date of birth|birth ?date|born|birthday');
const NOT_ITS_OWN = labelled(
  'next \\w+|follow.up|review|printed|faxed|scanned|expir\\w+|due|until|since|revised|version',
);
/** The best first. */
const ITS_OWN = [
  labelled(
    'date of (?:letter|report|discharge)|letter|discharged?|dictated|typed',
  ),
  labelled(
    'date of \\w+|collected|sampled?|taken|clinic|seen|visit|reported|signed',
  ),
  labelled('dated?'),
  /(?:^|\n)\s*(?:\p{L}+day,? )?$/u,
];
const ADMISSION = labelled('admitted|admission');

type LabelledDate = FoundDate & { label: string };

const fullDates = (text: string): LabelledDate[] =>
  findDates(text)
    .filter(({ date }) => date.length === 'YYYY-MM-DD'.length)
    .map((found) => ({
      ...found,
      label: text.slice(Math.max(0, found.start - LABEL_REACH), found.start),
    }));

/** A two-digit year does not give its century. */
export const isBirthDate = ({ date, alternative }: FoundDate, dob: string) =>
  [date, alternative].some((reading) => reading?.slice(2) === dob.slice(2));

export const birthDatesIn = (text: string) =>
  fullDates(text).filter(({ label }) => BIRTH.test(label));

/** When a document was probably written, from its first page. `alternativeDate` has day and month swapped. */
export function proposeDate(firstPage: string, dob: string, today: string) {
  const candidates = fullDates(firstPage)
    .filter(
      (found) =>
        !BIRTH.test(found.label) &&
        !NOT_ITS_OWN.test(found.label) &&
        !isBirthDate(found, dob),
    )
    .map(({ date, alternative, label }) => ({
      label,
      readings: [date, alternative ?? []]
        .flat()
        .filter((reading) => reading >= dob && reading <= today),
    }))
    .filter(({ readings }) => readings.length > 0);
  const byLabel = ITS_OWN.flatMap((own) =>
    candidates.filter(({ label }) => own.test(label) && !ADMISSION.test(label)),
  );
  const latest = candidates.toSorted((a, b) =>
    b.readings[0]!.localeCompare(a.readings[0]!),
  );
  const [proposedDate, alternativeDate] =
    (byLabel[0] ?? latest[0])?.readings ?? [];
  return { proposedDate, alternativeDate };
}
