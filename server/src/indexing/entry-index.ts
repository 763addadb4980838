import { hash } from 'node:crypto';
import type { Models } from '../models/index.ts';
import { extractorVersion } from './extractor-version.ts';
import {
  embeddingInput,
  indexText,
  type IndexableText,
  type TextIndex,
} from './index-text.ts';
import { readAside } from './long-text.ts';

export interface EntryIndex extends TextIndex {
  extractor: string;
  embedder: string;
  /** For each passage, a hash of what the embedder reads. */
  inputs: string[];
  vectors: (Float32Array | undefined)[];
}

/** Indexes a text without waiting for a model, keeping the earlier vectors that still apply. */
export function extractIndex(
  text: IndexableText,
  embedder: string,
  earlier?: EntryIndex,
  index = indexText(text),
): EntryIndex {
  const inputs = index.passages.map((passage) =>
    hash('sha1', embeddingInput(text, passage), 'base64'),
  );
  const known = new Map(
    earlier?.embedder === embedder
      ? earlier.inputs.map((input, at) => [input, earlier.vectors[at]])
      : [],
  );
  const vectors = inputs.map((input) => known.get(input));
  return { ...index, extractor: extractorVersion, embedder, inputs, vectors };
}

/** What another version stored is never served as it is. */
export const isUpToDate = (stored: EntryIndex, embedder: string) =>
  stored.extractor === extractorVersion && stored.embedder === embedder;

export const isEmbedded = ({ vectors }: EntryIndex) => vectors.every(Boolean);

export async function embedIndex(
  text: IndexableText,
  index: EntryIndex,
  models: Models,
): Promise<EntryIndex> {
  const missing = index.passages.filter((_, at) => !index.vectors[at]);
  const made = await models.embedPassages(
    missing.map((passage) => embeddingInput(text, passage)),
  );
  const vectors = index.vectors.map((vector) => vector ?? made.shift());
  return { ...index, vectors };
}

export const extractIndexAside = async (
  text: IndexableText,
  embedder: string,
  earlier?: EntryIndex,
) =>
  extractIndex(
    text,
    embedder,
    earlier,
    await readAside(text.body, 'indexText', text),
  );

const MOST_PASSAGES_TO_WAIT_FOR = 300;

/** A very long text is searchable by its words at once, and is embedded in the background. */
export async function prepareIndex(
  text: IndexableText,
  models: Models,
  earlier?: EntryIndex,
) {
  const index = await extractIndexAside(text, models.embedderVersion, earlier);
  return index.passages.length > MOST_PASSAGES_TO_WAIT_FOR
    ? index
    : embedIndex(text, index, models);
}
