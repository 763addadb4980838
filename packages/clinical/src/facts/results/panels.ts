import { spanOf, type Span } from '../../text/index.ts';
import { conceptOf, findConcepts } from '../../vocabulary/index.ts';
import { PANELS } from '../data/result-words.ts';
import { isMeasurable } from './named-tests.ts';
import type { Measured } from './values.ts';

const PANEL =
  /(?<![\w/])(?<names>[a-z][\w&+]*(?: ?\/ ?[a-z][\w+]*)*)(?:[ :=-]|today|was|were|showed|of)+(?<figures>\d+(?:\.\d+)?(?: ?\/ ?\d+(?:\.\d+)?)+)(?![\d/]|\.\d)/gi;
/** "Repeat TSH/T4 6/52" */
const INTERVAL = /^(?:\d|1[0-8])\/(?:7|12|52)$/;
const FIGURE = /[\d.]+/g;

/** Shorthand such as K is a test only in front of a number. */
const testNamed = (name: string) =>
  findConcepts(`${name.trim()} 1`).find(
    ({ id }) => isMeasurable(id) && id !== 'blood pressure',
  )?.id;

function testsOf(names: string, values: number[]): string[] | undefined {
  const listed = names.split('/').map(testNamed);
  if (listed.length === values.length && listed.every((id) => id !== undefined))
    return listed;
  // Orders differ between hospitals, so one counts only if every value is possible in its place.
  return PANELS.find(
    ({ name, order }) =>
      name.test(names) &&
      order.length === values.length &&
      order.every(
        ([, least, most], i) => values[i]! >= least && values[i]! <= most,
      ),
  )?.order.map(([id]) => id);
}

/** Values told apart only by their order: "Na/K 131/5.9", "U&E: 131/5.9/12/180". Each test spans the panel's names. */
export function readPanels(text: string, sentence: Span): Measured[] {
  const part = text.slice(sentence.start, sentence.end);
  if (!/\d ?\/ ?\d/.test(part)) return [];
  return Array.from(part.matchAll(PANEL)).flatMap((match) => {
    const { names, figures } = match.groups!;
    const { start, end } = spanOf(match, sentence.start);
    if (INTERVAL.test(figures!)) return [];
    const found = [...figures!.matchAll(FIGURE)];
    const ids = testsOf(names!, found.map(Number)) ?? [];
    return ids.map((id, i) => ({
      test: { id, start, end: start + names!.length },
      name: conceptOf(id)!.name,
      value: {
        ...spanOf(found[i]!, end - figures!.length),
        value: Number(found[i]),
        display: found[i]![0],
        earlier: false,
      },
    }));
  });
}
