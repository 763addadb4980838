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
  type SectionLine,
} from './exhibits.ts';
import { SYSTEM, userPrompt } from './prompt.ts';
import { acceptedForm, askedForm, linesIn } from './reply.ts';

const REPLY_SHARE = 0.3;
/** A note is shorter than its dictation, so this much input fits the reply. */
const INPUT_SHARE = 0.25;
const MOST_STATEMENTS_A_SECTION = 15;
const FEWEST_TOKENS_A_STATEMENT = 3;

const NO_ROOM =
  'The request leaves the language model no room for the record. Ask your operator to raise its limits.';
const NO_ANSWER = 'The language model found no answer in the record.';
const PART_UNREAD =
  'This may be incomplete: the language model had no room for some of the evidence. See “What was read”.';
const WANTS_COLLEAGUE =
  'The language model asks that a colleague look at this.';

const distinct = (lines: Line[]) => [
  ...new Map(lines.map((line) => [line.text, line])).values(),
];

const isAnswer = ({ headings }: Assignment) => headings.join('') === '';

/** Besides a statement for each line of the digest, an answer gets one to draw them together. */
function mostStatements(
  assignment: Assignment,
  digest: Exhibit[],
  part: Exhibit[],
) {
  if (isAnswer(assignment)) return digest.length + 1;
  return (
    digest.length +
    (assignment.input
      ? Math.ceil(tokensOf(part) / FEWEST_TOKENS_A_STATEMENT)
      : MOST_STATEMENTS_A_SECTION * assignment.headings.length)
  );
}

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
        countTokens(SYSTEM + promptWith([], 0)) -
        Math.max(...parts.map(tokensOf));
      const { digest, caveats } = await digestOf(assignment, reading);
      const { exhibits, leftOut, hasEssentials, hasWholeDigest } =
        chooseExhibits(reading, digest, Math.min(room, evidenceTokens));
      if (!hasEssentials) throw new LanguageModelError(NO_ROOM);

      const written: SectionLine[] = [];
      let escalate: string | undefined;
      for (const part of parts) {
        const shown = [...exhibits, ...part];
        if (shown.length === 0) continue;
        const most = mostStatements(assignment, digest, part);
        const reply = await complete(
          { system: SYSTEM, user: promptWith(shown, most), replyTokens },
          askedForm(headings, shown, most),
          acceptedForm(headings),
          signal,
        );
        if (reply.escalate) escalate = WANTS_COLLEAGUE;
        written.push(...linesIn(reply, shown));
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
          ...distinct(
            written.filter(({ section = heading }) => section === heading),
          ),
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
