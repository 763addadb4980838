import { isSubject, isTechnical, isVerb, type Need } from '../question/need.ts';
import type { Query } from '../question/parse-question.ts';

const isName = (need: Need) => isTechnical(need) && !isVerb(need);

const narrows = (need: Need, { subject, asked, needs, alongside }: Query) =>
  need !== subject &&
  need !== asked &&
  needs.includes(need) &&
  !alongside.includes(need);

/** The parts that a need can play in a query. */
const PLAYS = {
  subject: (need, { subject }) => need === subject,
  asked: (need, { asked }) => need === asked,
  opening: (need, { opening }) => opening.includes(need),
  describers: (need, { describers }) => describers.includes(need),
  period: ({ role }) => role === 'period',
  background: (need, { background }) => background.includes(need),
  hints: (need, query) => narrows(need, query) && need.role === 'hint',
  names: (need, query) => narrows(need, query) && isName(need),
  words: (need, query) =>
    narrows(need, query) && isSubject(need) && !isName(need),
} satisfies Record<string, (need: Need, query: Query) => boolean>;

type Part = keyof typeof PLAYS;
export const PARTS = Object.keys(PLAYS) as Part[];

export const playing = <T extends { need: Need }>(
  part: Part,
  query: Query,
  all: T[],
) => all.filter(({ need }) => PLAYS[part](need, query));
