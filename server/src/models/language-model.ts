import { z } from 'zod';
import type { Settings } from '../platform/index.ts';

/** Its message holds no record text, and is shown to the clinician. */
export class LanguageModelError extends Error {}

export interface Prompt {
  system: string;
  user: string;
  replyTokens: number;
}

const Completion = z.object({
  choices: z.tuple(
    [
      z.object({
        message: z.object({ content: z.string() }),
        finish_reason: z.string().nullish(),
      }),
    ],
    z.unknown(),
  ),
  usage: z.object({ prompt_tokens: z.number() }).nullish(),
});

/** The server's tokenizer is unknown, so this errs high: digits and marks often take a token each. */
export const countTokens = (text: string) =>
  text.match(/[a-z]{1,6}|\S/gi)?.length ?? 0;

/** No tokenizer packs text this much tighter than `countTokens` expects. */
const LEAST_SHARE_READ = 0.5;

/** Some servers cut a long prompt to their context, usually a power of two, and the model then invents. */
const wasCut = (read: number, sent: number) =>
  read < sent * LEAST_SHARE_READ ||
  (read >= 2048 && Number.isInteger(Math.log2(read)));

const TOO_LONG =
  "The language model's context is too small for the evidence. Ask your operator to raise it, or to lower WRITER_CONTEXT_TOKENS.";

export const WRONG_FORM =
  "The language model's reply was not in the form asked for.";

function parsed<Value>(schema: z.ZodType<Value>, json: string) {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    throw new LanguageModelError(WRONG_FORM);
  }
}

/** A client of the practice's own OpenAI-compatible server. */
export function languageModel(settings: NonNullable<Settings['writer']>) {
  const { url, model, apiKey } = settings;

  async function post(body: object, signal: AbortSignal) {
    try {
      const response = await fetch(
        `${url.replace(/\/+$/, '')}/chat/completions`,
        {
          method: 'POST',
          headers: {
            'content-type': 'application/json',
            ...(apiKey && { authorization: `Bearer ${apiKey}` }),
          },
          body: JSON.stringify(body),
          // A redirect would send the record somewhere that nobody chose.
          redirect: 'error',
          signal,
        },
      );
      return { status: response.status, text: await response.text() };
    } catch {
      signal.throwIfAborted();
      throw new LanguageModelError('The language model could not be reached.');
    }
  }

  return async function complete<Reply>(
    { system, user, replyTokens }: Prompt,
    asked: z.ZodType,
    accepted: z.ZodType<Reply>,
    signal: AbortSignal,
  ) {
    const { status, text } = await post(
      {
        model,
        messages: [
          { role: 'system', content: system },
          { role: 'user', content: user },
        ],
        temperature: 0,
        max_tokens: replyTokens,
        response_format: {
          type: 'json_schema',
          json_schema: {
            name: 'draft',
            strict: true,
            schema: z.toJSONSchema(asked),
          },
        },
      },
      signal,
    );
    if (status !== 200)
      throw new LanguageModelError(
        /context/i.test(text)
          ? TOO_LONG
          : `The language model's server answered with status ${status}.`,
      );

    const { choices, usage } = parsed(Completion, text);
    if (usage && wasCut(usage.prompt_tokens, countTokens(system + user)))
      throw new LanguageModelError(TOO_LONG);
    if (choices[0].finish_reason === 'length')
      throw new LanguageModelError("The language model's reply was cut off.");
    return parsed(accepted, choices[0].message.content);
  };
}
