import { termsOf, type Term } from './terms.ts';

/** One way to fill a place in a wording. The notation is described in ../README.md. */
export type Choice =
  | { kind: 'words'; terms: Term[]; compare: 'stem' | 'word' | 'written' }
  | { kind: 'number'; least: number; most: number }
  | { kind: 'reference'; name: string };

export type Slot = { choices: Choice[]; afterGap: boolean };

export type Link = '~' | '~~' | '@';

export type Wording = {
  opensText: boolean;
  first: Slot[];
  linked: { link: Link; slots: Slot[] }[];
};

export type Definition = { wordings: Wording[]; exceptions: Wording[] };

const LINK = / (~~|~|@) /;
const SLOT = /(?:<[^>]+>|[^\s<])+/g;
const RANGE = /^(\d+)(?:\+|-(\d+))$/;
const CAPITALS = /^[A-Z]+$/;

function parseChoice(source: string): Choice {
  if (source.startsWith('$')) return { kind: 'reference', name: source };
  if (source.startsWith('<'))
    return { kind: 'reference', name: source.slice(1, -1) };
  const range = RANGE.exec(source);
  if (range) {
    const most = Number(range[2] ?? Infinity);
    return { kind: 'number', least: Number(range[1]), most };
  }
  const exact = source.includes('!') ? 'word' : 'stem';
  return {
    kind: 'words',
    terms: termsOf(source, []),
    compare: CAPITALS.test(source) ? 'written' : exact,
  };
}

function parseSlots(source: string): Slot[] {
  const pieces = source.match(SLOT) ?? [];
  return pieces.flatMap((piece, i) =>
    piece === '..'
      ? []
      : {
          choices: piece.split('/').map(parseChoice),
          afterGap: pieces[i - 1] === '..',
        },
  );
}

function parseWording(source: string): Wording {
  const [first, ...rest] = source.replace(/^\^/, '').split(LINK);
  const linked: Wording['linked'] = [];
  for (let i = 0; i < rest.length; i += 2)
    linked.push({ link: rest[i] as Link, slots: parseSlots(rest[i + 1]!) });
  return {
    opensText: source.startsWith('^'),
    first: parseSlots(first!),
    linked,
  };
}

/** Reads rows of `name: wording | wording | -exception`. Rows with the same name add up. */
export function parseDefinitions(table: string, prefix = '') {
  const definitions = new Map<string, Definition>();
  for (const row of table.split('\n').filter(Boolean)) {
    const colon = row.indexOf(': ');
    const name = prefix + row.slice(0, colon);
    const definition = definitions.get(name) ?? {
      wordings: [],
      exceptions: [],
    };
    for (const source of row.slice(colon + 2).split(' | ')) {
      if (source.startsWith('-'))
        definition.exceptions.push(parseWording(source.slice(1)));
      else definition.wordings.push(parseWording(source));
    }
    definitions.set(name, definition);
  }
  return definitions;
}
