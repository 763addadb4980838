import type { Span } from './span.ts';
import { words } from './words.ts';

/** A word or a punctuation mark. */
export type Token = Span & { word: string };

/** A phrase from a cue table, which covers the tokens from `first` up to but not including `next`. */
export type Cue<Role> = Span & {
  roles: readonly Role[];
  first: number;
  next: number;
};

const MARKS: Record<string, string> = {
  '–': '-',
  '—': '-',
  '|': ';',
  '[': '(',
  ']': ')',
};
const MARK = /[,;:()[\]?/+&@|<>=→↑↓–—-]|(?<!\d\s?)°/g;

/** The words and marks of a stretch of text. A hyphen inside a word is dropped, so "-" is a dash. */
export function tokenize(
  text: string,
  range: Span = { start: 0, end: text.length },
): Token[] {
  const part = text.slice(range.start, range.end);
  const found: Token[] = words(part);
  for (const { 0: mark, index } of part.matchAll(MARK)) {
    const isHyphen =
      mark === '-' &&
      /^\w-(?!ve\b)\w/i.test(part.slice(Math.max(0, index - 1), index + 4));
    if (!isHyphen)
      found.push({ start: index, end: index + 1, word: MARKS[mark] ?? mark });
  }
  return found
    .sort((a, b) => a.start - b.start)
    .map(({ start, end, word }) => ({
      start: start + range.start,
      end: end + range.start,
      word,
    }));
}

export const wordSet = (list: string): ReadonlySet<string> =>
  new Set(list.trim().split(/\s+/));

export const isNumber = (token: Token | undefined) =>
  token !== undefined && token.word[0]! >= '0' && token.word[0]! <= '9';

type Node<Role> = { roles: Role[]; children: Map<string, Node<Role>> };
const ANY_NUMBER = '#';

function addPhrase<Role>(node: Node<Role>, slots: string[], role: Role): void {
  const [slot, ...rest] = slots;
  if (slot === undefined) {
    if (!node.roles.includes(role)) node.roles.push(role);
    return;
  }
  const isOptional = slot.startsWith('[');
  if (isOptional) addPhrase(node, rest, role);
  for (const choice of (isOptional ? slot.slice(1, -1) : slot).split('|')) {
    let child = node;
    for (const word of choice === ANY_NUMBER
      ? [choice]
      : tokenize(choice).map((t) => t.word)) {
      if (!child.children.has(word))
        child.children.set(word, { roles: [], children: new Map() });
      child = child.children.get(word)!;
    }
    addPhrase(child, rest, role);
  }
}

type Match<Role> = { roles: Role[]; next: number };

function longestFrom<Role>(
  node: Node<Role> | undefined,
  tokens: readonly Token[],
  at: number,
): Match<Role> | undefined {
  if (!node) return undefined;
  const token = tokens[at];
  const exact =
    token && longestFrom(node.children.get(token.word), tokens, at + 1);
  const numeric = isNumber(token)
    ? longestFrom(node.children.get(ANY_NUMBER), tokens, at + 1)
    : undefined;
  const longer = numeric && numeric.next > (exact?.next ?? 0) ? numeric : exact;
  return (
    longer ?? (node.roles.length ? { roles: node.roles, next: at } : undefined)
  );
}

/**
 * Builds a finder from comma-separated phrases for each role. In a phrase, `a|b` is a choice,
 * `[a|b]` an optional choice, `a_b` one choice of two words and `#` any number.
 * The longest phrase at each place wins, and cues never overlap.
 */
export function cueFinder<Role extends string>(table: Record<Role, string>) {
  const root: Node<Role> = { roles: [], children: new Map() };
  for (const role of Object.keys(table) as Role[]) {
    for (const phrase of table[role].split(',')) {
      if (phrase.trim()) addPhrase(root, phrase.trim().split(/\s+/), role);
    }
  }
  return (tokens: readonly Token[]): Cue<Role>[] => {
    const cues: Cue<Role>[] = [];
    for (let first = 0; first < tokens.length;) {
      const match = longestFrom(root, tokens, first);
      const longest = match && {
        start: tokens[first]!.start,
        end: tokens[match.next - 1]!.end,
        first,
        ...match,
      };
      if (longest) cues.push(longest);
      first = longest?.next ?? first + 1;
    }
    return cues;
  };
}
