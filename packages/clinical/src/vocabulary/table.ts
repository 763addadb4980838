import { CONCEPT_KINDS, COURSES, type Concept } from './concept.ts';
import type { Phrase } from './phrase-matcher.ts';

/** One line of a table. The format is described in README.md. */
export type Row = Omit<Concept, 'terms'> & { terms: Term[] };

export type Term = Omit<Phrase<never>, 'value'>;

type Section = Pick<Row, 'kind' | 'course' | 'parents' | 'related'>;

const FIELD_MARK = / ([<>=]) /;
const TERM_MARKS = /^\?| #$|:$/g;
const CAPITAL = /[A-Z]/;

export function parseTable(system: string, table: string): Row[] {
  const rows: Row[] = [];
  const idAtDepth: string[] = [];
  let section: Section | undefined;

  for (const line of table.split('\n')) {
    const content = line.trim();
    if (content === '') continue;
    if (content.startsWith('# ')) {
      section = parseSection(content.slice(2));
      idAtDepth.length = 0;
      continue;
    }
    const depth = line.indexOf(content);
    if (!section || depth > idAtDepth.length) {
      throw new Error(`"${content}" has no heading or parent above it`);
    }

    const { head, parents, related, lay } = parseFields(content);
    const [preferred, ...others] = head.map(parseTerm) as [Term, ...Term[]];
    const id = preferred.text.toLowerCase();
    idAtDepth.length = depth;
    rows.push({
      id,
      name: preferred.text,
      kind: section.kind,
      course: section.course,
      system,
      terms: [{ ...preferred, exactCase: false }, ...others],
      lay,
      parents: [...(depth ? idAtDepth.slice(-1) : section.parents), ...parents],
      related: [...section.related, ...related],
    });
    idAtDepth.push(id);
  }
  return rows;
}

function parseSection(heading: string): Section {
  const { head, parents, related } = parseFields(heading);
  const kind = CONCEPT_KINDS.find((known) => known === head[0]);
  const course = COURSES.find((known) => known === head[1]);
  if (!kind || (head[1] && !course)) {
    throw new Error(`"${heading}" names an unknown kind or course`);
  }
  return { kind, course, parents, related };
}

function parseFields(line: string) {
  const parts = line.split(FIELD_MARK);
  const after = (mark: string) =>
    parts.includes(mark) ? parts[parts.indexOf(mark) + 1] : undefined;
  return {
    head: list(parts[0]),
    parents: list(after('<')),
    related: list(after('>')),
    lay: after('='),
  };
}

const list = (field?: string) => field?.split(', ') ?? [];

function parseTerm(source: string): Term {
  const [written = '', neighbours] = source.split(' ~ ');
  const text = written.replace(TERM_MARKS, '');
  return {
    text,
    exactCase: CAPITAL.test(text),
    onlyInQuestions: written.startsWith('?'),
    beforeNumber: written.endsWith(' #'),
    beforeColon: written.endsWith(':'),
    near: neighbours
      ? new RegExp(`\\b(?:${neighbours.replaceAll('/', '|')})\\b`, 'i')
      : undefined,
  };
}
