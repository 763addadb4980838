import {
  countTokens,
  languageModel,
  LanguageModelError,
} from '../../models/language-model.ts';
import type { Settings } from '../../platform/index.ts';
import { distinctCitations } from '../../record/cite.ts';
import type { Writer } from '../assignment.ts';
import { exhibitsOf, fitting, inputParts, tokensOf } from './exhibits.ts';
import { REFUSAL_MARKER, replySchema, SYSTEM, userPrompt } from './prompt.ts';

const REPLY_SHARE = 0.3;
/** A note is shorter than its dictation, so this much input fits the reply. */
const INPUT_SHARE = 0.25;

export function modelWriter(settings: NonNullable<Settings['writer']>): Writer {
  const complete = languageModel(settings);
  const { contextTokens } = settings;
  const replyTokens = Math.floor(contextTokens * REPLY_SHARE);

  return {
    name: settings.model,
    async write(assignment, reading, signal) {
      const { headings, input, tickable } = assignment;
      const promptWith = userPrompt.bind(null, assignment, reading.chart);
      const room =
        contextTokens - replyTokens - countTokens(SYSTEM + promptWith([]));
      const parts = inputParts(input, contextTokens * INPUT_SHARE);
      const all = exhibitsOf(reading);
      const record = fitting(all, room - Math.max(...parts.map(tokensOf)));
      if (record.length === 0 && all.length > 0)
        throw new LanguageModelError(
          "The request leaves no room for the record in the language model's context.",
        );

      const replies = [];
      for (const part of parts) {
        const exhibits = [...record, ...part];
        const ids = exhibits.map(({ id }) => id);
        const prompt = {
          system: SYSTEM,
          user: promptWith(exhibits),
          replyTokens,
        };
        const [asked, accepted] = [
          replySchema(headings, ids),
          replySchema(headings),
        ];
        replies.push(await complete(prompt, asked, signal, accepted));
      }

      const leftOut = distinctCitations(
        all.slice(record.length).flatMap(({ sources }) => sources),
      );
      const escalate = replies.some((reply) => reply.escalate)
        ? 'The language model asks that a colleague look at this.'
        : undefined;
      const statements = replies
        .filter(({ verdict }) => input || verdict !== REFUSAL_MARKER)
        .flatMap((reply) => reply.statements)
        .filter(({ text }) => text.trim());
      if (statements.length === 0 && input)
        throw new LanguageModelError('The language model wrote nothing.');
      if (statements.length === 0) {
        const refusal = 'The language model found no answer in the record.';
        return { refusal, escalate, leftOut };
      }

      const shown = [...record, ...parts.flat()];
      const sections = headings.map((heading) => ({
        heading,
        tickable,
        lines: statements
          .filter(({ section = heading }) => section === heading)
          .map(({ text, cite }) => ({
            text,
            sources: shown
              .filter(({ id }) => cite.includes(id))
              .flatMap(({ sources }) => sources),
          })),
      }));
      return {
        sections: assignment.frame?.(sections) ?? sections,
        escalate,
        leftOut,
      };
    },
  };
}
