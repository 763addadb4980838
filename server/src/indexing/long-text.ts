import { checkText } from '@clinical-record/clinical/safety';
import { processPool } from '../models/processes.ts';
import { indexText, type IndexableText } from './index-text.ts';

/** Characters that take the rules about a fifth of a second. */
export const LONG_TEXT = 20_000;

const indexTexts = (texts: IndexableText[]) => texts.map(indexText);

export const textReaders = { indexText, indexTexts, checkText };
type Readers = typeof textReaders;

const pool = processPool<Readers>(
  new URL('long-text-worker.ts', import.meta.url),
  {
    size: 1,
    timeoutMs: 600_000,
    restAfterMs: 0,
  },
);

/** Reads a long text in a child process, so that other requests go on meanwhile. */
export async function readAside<Name extends keyof Readers>(
  { length }: { length: number },
  name: Name,
  ...args: Parameters<Readers[Name]>
): Promise<ReturnType<Readers[Name]>> {
  return length > LONG_TEXT
    ? pool.run(name, args)
    : Reflect.apply(textReaders[name], undefined, args);
}
