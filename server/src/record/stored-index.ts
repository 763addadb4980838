import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { isEmbedded, type EntryIndex } from '../indexing/entry-index.ts';
import { defineJob, type Scope, type Vault } from '../platform/index.ts';
import { entryIndexes } from './tables.ts';

export const reindexJob = defineJob<{ patientId: string }>('reindex', {
  timeoutSeconds: 60 * 60,
});

const bytesOf = (vector: Float32Array) =>
  new Uint8Array(vector.buffer, vector.byteOffset, vector.byteLength);

function vectorsIn(bytes: Uint8Array, count: number) {
  // Copied, because a decrypted buffer may not be aligned for floats.
  const floats = new Float32Array(new Uint8Array(bytes).buffer);
  const width = floats.length / count;
  return Array.from({ length: count }, (_, at) =>
    width ? floats.subarray(at * width, (at + 1) * width) : undefined,
  );
}

export function openIndex(
  { open, openBytes }: Vault,
  row: typeof entryIndexes.$inferSelect,
): EntryIndex {
  const { id, extractor, embedder } = row;
  const contents = open(id, row.contents);
  const vectors = vectorsIn(openBytes(id, row.vectors), contents.inputs.length);
  return { ...contents, extractor, embedder, vectors };
}

export async function removeIndex({ tx }: Scope, entryId: string) {
  await tx.delete(entryIndexes).where(eq(entryIndexes.entryId, entryId));
}

export async function storeIndex(
  scope: Scope,
  entry: { id: string; patientId: string },
  index: EntryIndex,
) {
  const id = randomUUID();
  const { extractor, embedder, passages, facts, inputs } = index;
  const embedded = isEmbedded(index);
  const vectors = embedded ? (index.vectors as Float32Array[]) : [];
  const row = {
    id,
    extractor,
    embedder,
    embedded,
    contents: scope.seal(id, { passages, facts, inputs }),
    vectors: scope.sealBytes(id, Buffer.concat(vectors.map(bytesOf))),
  };
  await scope.tx
    .insert(entryIndexes)
    .values({ ...row, entryId: entry.id })
    .onConflictDoUpdate({ target: entryIndexes.entryId, set: row });
  if (!embedded) scope.enqueue(reindexJob, { patientId: entry.patientId });
}

export async function readIndex(scope: Scope, entryId: string) {
  const [row] = await scope.tx
    .select()
    .from(entryIndexes)
    .where(eq(entryIndexes.entryId, entryId));
  return row && openIndex(scope, row);
}
