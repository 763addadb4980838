import {
  countTokens,
  languageModel,
  LanguageModelError,
} from '../../models/language-model.ts';
import type { Settings } from '../../platform/index.ts';
import { framing } from '../answer/quote-lines.ts';
import type { Assignment, Writer } from '../assignment.ts';
import type { Line } from '../written.ts';
import { digestOf } from './digest.ts';
import {
  chooseExhibits,
  inputParts,
  tokensOf,
  type Exhibit,
} from './exhibits.ts';
import {
  citable,
  REFUSAL_MARKER,
  replySchema,
  SYSTEM,
  userPrompt,
} from './prompt.ts';

const REPLY_SHARE = 0.3;
/** A note is shorter than its dictation, so this much input fits the reply. */
const INPUT_SHARE = 0.25;
const MOST_STATEMENTS_A_SECTION = 15;

const NO_ROOM =
  'The request leaves the language model no room for the record. Ask your operator to raise its limits.';
const NO_ANSWER = 'The language model found no answer in the record.';
const PART_UNREAD =
  'This may be incomplete: the language model had no room for some of the evidence. See “What was read”.';
const WANTS_COLLEAGUE =
  'The language model asks that a colleague look at this.';

const isAnswer = ({ headings }: Assignment) => headings.join('') === '';

/** An answer may have a statement for each line of the digest, and one that draws them together. */
const mostStatements = (assignment: Assignment, digest: Exhibit[]) =>
  citable(digest).length +
  (isAnswer(assignment)
    ? 1
    : MOST_STATEMENTS_A_SECTION * assignment.headings.length);

export function modelWriter(settings: NonNullable<Settings['writer']>): Writer {
  const complete = languageModel(settings);
  const { contextTokens, evidenceTokens = contextTokens } = settings;
  const replyTokens = Math.floor(contextTokens * REPLY_SHARE);

  return {
    name: settings.model,
    async write(assignment, reading, signal) {
      const { headings, input, tickable } = assignment;
      const promptWith = userPrompt.bind(null, assignment, reading.chart);
      const parts = inputParts(input, contextTokens * INPUT_SHARE);
      const room =
        contextTokens -
        replyTokens -
        countTokens(SYSTEM + promptWith([])) -
        Math.max(...parts.map(tokensOf));
      const { digest, caveats } = await digestOf(assignment, reading);
      const { exhibits, leftOut, hasEssentials, hasWholeDigest } =
        chooseExhibits(reading, digest, Math.min(room, evidenceTokens));
      if (
        !hasEssentials ||
        (!input && leftOut.length > 0 && citable(exhibits).length === 0)
      )
        throw new LanguageModelError(NO_ROOM);

      const written: (Line & { section: string })[] = [];
      let escalate: string | undefined;
      for (const part of parts) {
        const shown = [...exhibits, ...part];
        const numbered = citable(shown);
        if (numbered.length === 0) continue;
        const reply = await complete(
          { system: SYSTEM, user: promptWith(shown), replyTokens },
          replySchema(headings, {
            ids: numbered.length,
            statements: mostStatements(assignment, digest),
          }),
          signal,
          replySchema(headings),
        );
        if (reply.escalate) escalate = WANTS_COLLEAGUE;
        if (reply.statements === REFUSAL_MARKER) continue;
        for (const { section = headings[0]!, text, cite } of reply.statements) {
          const sources = numbered
            .filter((_, at) => cite.includes(at + 1))
            .flatMap((exhibit) => exhibit.sources);
          const isRepeat = written.some(
            (line) => line.section === section && line.text === text,
          );
          if (text.trim() && !isRepeat)
            written.push({ section, text, sources });
        }
      }

      if (written.length === 0 && input)
        throw new LanguageModelError('The language model wrote nothing.');
      if (written.length === 0)
        return { refusal: NO_ANSWER, escalate, leftOut };

      const notes = isAnswer(assignment)
        ? [...caveats, ...(hasWholeDigest ? [] : [framing(PART_UNREAD)])]
        : [];
      const sections = headings.map((heading) => ({
        heading,
        tickable,
        lines: [
          ...written.filter(({ section }) => section === heading),
          ...notes,
        ],
      }));
      return {
        sections: assignment.frame?.(sections) ?? sections,
        escalate,
        leftOut,
      };
    },
  };
}
