import { findDrugs, isOrdinaryWord } from '@clinical-record/clinical/drugs';
import { words } from '@clinical-record/clinical/text';
import { distance } from 'fastest-levenshtein';
import type { Chart } from '../chart.ts';
import { birthDatesIn, isBirthDate } from './dates.ts';

const TITLE = String.raw`(?:M(?:[Rr][Ss]?|[SsXx]|iss|ISS|aster)\.? )`;
const NEXT_FIELD = String.raw`(?:D\.?[Oo]\.?[Bb]|NHS|MRN|ID|Date|Born|Age|Sex|Gender|Hospital|Address|Patient|Provider)\b|[\p{L}'’]+:`;
const NAME_WORD = String.raw`(?!${NEXT_FIELD})\p{Lu}[\p{L}'’-]{0,30}(?![\p{L}\d])`;
const NAME = String.raw`(?<title>${TITLE})?(?<name>${NAME_WORD}(?:[.,]? (?:(?:van|von|de[lr]?|d[aio]|la|al|bin) )*${NAME_WORD}){1,4})`;

const named = (before: string, after = '') =>
  new RegExp(`${before}${NAME}${after}`, 'gmu');

/** Says whom the page is about. */
const AS_PATIENT = named(
  String.raw`\b(?:Patient|PATIENT|Pt)(?:['’][sS])?(?: [Nn]ame| NAME)? ?:\s{0,3}`,
);
/** Either the patient or the letter's topic. */
const AS_SUBJECT = named(String.raw`^(?:Re|RE|Regarding) ?: ?`);
/** Often the patient, but also a relative or whoever signed. */
const IN_PASSING = [
  named(String.raw`^(?:Full )?(?:[Nn]ame|NAME) ?: ?(?!Dr\b|Prof)`),
  named(
    String.raw`\b(?:referring|seeing|reviewed|saw|our patient,?) (?=${TITLE})`,
  ),
  named(
    String.raw`(?<!\p{L})`,
    String.raw`(?:,| is| was) an? (?:\p{Ll}+ )?\d{1,3}[ -](?:year|yo\b|y/o)`,
  ),
];

const partsOf = (name: string) => words(name).map(({ word }) => word);

/** Allows an initial, a short form such as "Chris", and one misread letter. */
const isSamePart = (a: string, b: string) =>
  a.startsWith(b) || b.startsWith(a) || (a.length >= 5 && distance(a, b) <= 1);

function isPersonsName({ groups }: RegExpExecArray) {
  const isUnusual = (part: string) =>
    part.length > 3 && !isOrdinaryWord(part) && findDrugs(part).length === 0;
  return Boolean(groups!.title) || partsOf(groups!.name!).some(isUnusual);
}

/** Why this document seems to be someone else's, if it does. One that names nobody is trusted to its uploader. */
export function doubtAboutPatient(
  document: string,
  { fullName, dob }: Chart['patient'],
) {
  const text = document.replace(/[^\S\n]+/g, ' ');
  const own = partsOf(fullName);
  const births = birthDatesIn(text);
  const birthMatches = births.some((birth) => isBirthDate(birth, dob));

  const isOther = ({ groups }: RegExpExecArray) => {
    const parts = partsOf(groups!.name!);
    const shared = [own.slice(0, 1), own.slice(own.length > 1 ? 1 : 0)].map(
      (names) =>
        names.some((name) => parts.some((part) => isSamePart(part, name))),
    );
    // With the right date of birth, a married name or a nickname is no cause for doubt.
    return birthMatches ? !shared.includes(true) : shared.includes(false);
  };

  const spoken = new Set(partsOf(text));
  const isMentioned =
    birthMatches ||
    [own[0], own.at(-1)].every((part) => spoken.has(part ?? ''));
  const other = [
    ...text.matchAll(AS_PATIENT),
    ...[...text.matchAll(AS_SUBJECT)].filter(isPersonsName),
    ...(isMentioned
      ? []
      : IN_PASSING.flatMap((pattern) => [...text.matchAll(pattern)])),
  ].find(isOther);

  if (other)
    return `This document names ${other.groups!.name}, not ${fullName}.`;
  const [birth] = births;
  if (birth && !birthMatches) {
    return `This document gives the date of birth ${text.slice(birth.start, birth.end)}, which is not ${fullName}’s.`;
  }
  return undefined;
}
