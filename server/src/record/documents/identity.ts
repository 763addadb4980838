import { findDrugs, isOrdinaryWord } from '@clinical-record/clinical/drugs';
import { words } from '@clinical-record/clinical/text';
import { distance } from 'fastest-levenshtein';
import type { Chart } from '../chart.ts';
import { birthDatesIn, isBirthDate } from './dates.ts';

const TITLE = String.raw`M(?:[Rr][Ss]?|[SsXx]|iss|ISS|aster)\.? `;
const NEXT_FIELD = String.raw`(?:D\.?[Oo]\.?[Bb]|NHS|MRN|ID|Date|Born|Age|Sex|Gender|Hospital|Address|Patient|Provider|Dr|Prof)\b|[\p{L}'’]+:`;
const NAME_WORD = String.raw`(?!${NEXT_FIELD})\p{Lu}(?:\.|[\p{L}'’-]{0,30}(?![\p{L}\d]))`;
const PARTICLE = '(?:van|von|de[lr]?|d[aio]|la|al|bin) ';
const NAME = `(?<title>${TITLE})?(?<name>${NAME_WORD}(?:,? (?:${PARTICLE}){0,2}${NAME_WORD}){0,4})`;

const named = (before: string, after = '') =>
  new RegExp(`${before}${NAME}${after}`, 'gmu');

/** Says whom the page is about. */
const AS_PATIENT = named(
  String.raw`(?<!to )\b(?:Patient|PATIENT|Pt)(?:['’][sS])?(?: [Nn]ame| NAME)? ?:\s{0,3}`,
);
/** Either the patient or the letter's topic. */
const AS_SUBJECT = named('^(?:Re|RE|Regarding) ?: ?');
/** Often the patient, but also a relative or whoever signed. */
const IN_PASSING = [
  new RegExp(
    `(?<title>(?:Last [Nn]ame|Surname) ?: ?)(?<name>${NAME_WORD})`,
    'gu',
  ),
  named('^(?:Full )?(?:[Nn]ame|NAME) ?: ?'),
  named(String.raw`\b(?:referring|seeing|reviewed|patient,?) (?=${TITLE})`),
  named(
    String.raw`(?<!\p{L})`,
    String.raw`(?:,| is| was) an? (?:\p{Ll}+ )?\d{1,3}[ -](?:year|yo\b|y/o)`,
  ),
];

type Mention = { name: string; titled: boolean };

const partsOf = (name: string) => words(name).map(({ word }) => word);
const isOneWord = ({ name }: Mention) => !name.includes(' ');

const mentionsIn = (text: string, pattern: RegExp) =>
  Array.from(text.matchAll(pattern), ({ groups }) => ({
    name: groups!.name!,
    titled: Boolean(groups!.title),
  })).filter((mention) => mention.titled || !isOneWord(mention));

const isUnusual = (part: string) =>
  part.length > 3 && !isOrdinaryWord(part) && findDrugs(part).length === 0;
const isPerson = ({ name, titled }: Mention) =>
  titled || partsOf(name).some(isUnusual);

/** Allows an initial, a short form such as "Chris", and one misread letter. */
const isSamePart = (a: string, b: string) =>
  a.startsWith(b) || b.startsWith(a) || (a.length >= 5 && distance(a, b) <= 1);

/** Why this document seems to be someone else's, if it does. One that names nobody is trusted to its uploader. */
export function doubtAboutPatient(
  document: string,
  { fullName, dob }: Chart['patient'],
) {
  const text = document.replace(/[^\S\n]+/g, ' ');
  const own = partsOf(fullName);
  const [firstNames, lastNames] = [
    own.slice(0, 1),
    own.length > 1 ? own.slice(1) : own,
  ];
  const births = birthDatesIn(text);
  const birthMatches = births.some((birth) => isBirthDate(birth, dob));

  function isPatient(mention: Mention) {
    const parts = partsOf(mention.name);
    const shares = (names: string[]) =>
      names.some((name) => parts.some((part) => isSamePart(part, name)));
    // With the right date of birth, a married name or a nickname is no cause for doubt.
    return birthMatches || isOneWord(mention)
      ? shares(own)
      : shares(firstNames) && shares(lastNames);
  }

  const inPassing = IN_PASSING.flatMap((pattern) => mentionsIn(text, pattern));
  const written = new Set(partsOf(text));
  const isMentioned =
    birthMatches ||
    inPassing.some(isPatient) ||
    [firstNames, lastNames].every((names) =>
      names.some((name) => written.has(name)),
    );
  const other = [
    ...mentionsIn(text, AS_PATIENT),
    ...mentionsIn(text, AS_SUBJECT).filter(isPerson),
    ...(isMentioned ? [] : inPassing),
  ].find((mention) => !isPatient(mention));
  if (other) return `This document names ${other.name}, not ${fullName}.`;

  const [birth] = births;
  if (!birth || birthMatches) return undefined;
  return `This document gives the date of birth ${text.slice(birth.start, birth.end)}, which is not ${fullName}’s.`;
}
