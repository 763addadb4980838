import { extractFacts, type Fact } from '@clinical-record/clinical/facts';
import {
  splitSentences,
  words,
  type Span,
} from '@clinical-record/clinical/text';
import { verifyStatement } from '@clinical-record/clinical/verify';
import type { DraftContent, Statement } from '@clinical-record/contract';

/** A line or sentence of the text as it stands now. */
export interface Piece extends Span {
  section: number;
  text: string;
  /** The written statement that it still is. Absent on the clinician's own words. */
  origin?: Statement;
}

const LINE = /\S(?:.*\S)?/g;
const LEAST_SHARED_WORDS = 0.6;

const stemsOf = (text: string) => new Set(words(text).map(({ stem }) => stem));

function sharedShare(a: Set<string>, b: Set<string>) {
  const shared = [...a].filter((stem) => b.has(stem)).length;
  return shared / a.size;
}

function claimOf(fact: Fact) {
  switch (fact.kind) {
    case 'medicine':
      return [fact.ingredients, fact.classes, fact.action, fact.dose];
    case 'problem':
      return [fact.id, fact.status];
    case 'result':
      return [fact.id, fact.value];
    case 'allergy':
      return [fact.substance, fact.status];
  }
}

const claimsIn = (text: string) =>
  extractFacts(text, {}).map((fact) => String(claimOf(fact)));

/** A reworded statement is still that statement only if it claims nothing new. */
function saysNoMore(text: string, original: string) {
  const known = claimsIn(original);
  return (
    claimsIn(text).every((claim) => known.includes(claim)) &&
    verifyStatement(text, [{ text: original }]).length === 0
  );
}

const joined = (statements: Statement[]): Statement => ({
  section: statements[0]!.section,
  text: statements.map(({ text }) => text).join('\n'),
  citations: statements.flatMap(({ citations }) => citations),
  doubts: statements.flatMap(({ doubts }) => doubts),
});

/** Works out which parts of an edited text are the writer's and which the clinician's. */
export function align(statements: Statement[], { sections }: DraftContent) {
  const byText = new Map(statements.map((each) => [each.text, each]));
  const stems = new Map<Statement, Set<string>>();
  const stemsOfStatement = (statement: Statement) =>
    stems.get(statement) ??
    stems.set(statement, stemsOf(statement.text)).get(statement)!;

  // A line that still stands, or stood in another section, was not reworded: its likeness is a new order.
  const standing = new Set(sections.flatMap(({ text }) => text.match(LINE)));
  const edited = statements.filter(({ text }) => !standing.has(text));

  function reworded(text: string, section: number) {
    const own = stemsOf(text);
    const near = edited.filter(
      (each) => sections.length === 1 || each.section === section,
    );
    const runTogether = near.filter(
      (each) => sharedShare(stemsOfStatement(each), own) >= LEAST_SHARED_WORDS,
    );
    return [
      ...near,
      ...(runTogether.length > 1 ? [joined(runTogether)] : []),
    ].find(
      (statement) =>
        sharedShare(own, stemsOfStatement(statement)) >= LEAST_SHARED_WORDS &&
        saysNoMore(text, statement.text),
    );
  }

  return sections.flatMap((content, section) =>
    [...content.text.matchAll(LINE)].flatMap(
      ({ 0: line, index: start }): Piece[] => {
        const origin = byText.get(line);
        const end = start + line.length;
        if (origin) return [{ section, start, end, text: line, origin }];
        return splitSentences(line).map((span) => {
          const text = line.slice(span.start, span.end);
          const at = { start: start + span.start, end: start + span.end };
          return { section, ...at, text, origin: reworded(text, section) };
        });
      },
    ),
  );
}
