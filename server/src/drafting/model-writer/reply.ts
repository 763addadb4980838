import { words } from '@clinical-record/clinical/text';
import { z } from 'zod';
import { LanguageModelError, WRONG_FORM } from '../../models/language-model.ts';
import type { Numbered, SectionLine } from './exhibits.ts';

export const REFUSAL_MARKER = 'NOT_SUPPORTED';
const MOST_CITATIONS = 4;

const replyOf = <Statements extends z.ZodType>(statements: Statements) =>
  z.object({
    statements: z.union([statements, z.literal(REFUSAL_MARKER)]),
    escalate: z.boolean(),
  });

const writtenOf = (headings: string[], cite: z.ZodType<string[]>) =>
  z.object({
    ...(headings.length > 1 && { section: z.enum(headings) }),
    cite,
    text: z.string(),
  }) as z.ZodType<{ section?: string; cite: string[]; text: string }>;

const idAmong = (exhibits: Numbered[]) => z.enum(exhibits.map(({ id }) => id));

/** The form that constrains the model. A statement is its own sentence, or the id of a line to repeat. */
export function askedForm(headings: string[], shown: Numbered[], most: number) {
  const cite = z.array(idAmong(shown)).min(1).max(MOST_CITATIONS);
  const written = writtenOf(headings, cite);
  const repeatable = shown.filter(({ lines }) => lines);
  const statement =
    repeatable.length > 0 ? z.union([idAmong(repeatable), written]) : written;
  return replyOf(z.array(statement).max(most));
}

/** The laxer form that a reply is read by: a server may not constrain, and an invented id is for the verifier. */
export const acceptedForm = (headings: string[]) =>
  replyOf(
    z.array(z.union([z.string(), writtenOf(headings, z.array(z.string()))])),
  );

export function linesIn(
  { statements }: z.infer<ReturnType<typeof acceptedForm>>,
  shown: Numbered[],
): SectionLine[] {
  if (statements === REFUSAL_MARKER) return [];
  return statements.flatMap((statement) => {
    if (typeof statement === 'string') {
      const lines = shown.find(({ id }) => id === statement)?.lines;
      if (!lines) throw new LanguageModelError(WRONG_FORM);
      return lines;
    }
    const { text, cite, section } = statement;
    const sources = shown
      .filter(({ id }) => cite.includes(id))
      .flatMap((exhibit) => exhibit.sources);
    return words(text).length > 0 ? { text, sources, section } : [];
  });
}
