import { LRUCache } from 'lru-cache';
import { MINUTE, type Scope } from '../platform/index.ts';
import { auditLog } from './tables.ts';

interface About {
  patientId?: string;
  /** The entry, draft, document or member acted on. */
  subjectId?: string;
  /** By default, whoever made the request. */
  actorId?: string;
}

/** An open screen reads again every few seconds, which would bury everything else. */
const recentReads = new LRUCache<string, true>({
  max: 50_000,
  ttl: 5 * MINUTE,
});

/** Commits with the work that it records. An action reads like `draft.approved`. */
export async function audit(
  scope: Scope,
  action: `${string}.${string}`,
  about: About = {},
) {
  const row = { action, actorId: scope.actorId, ...about };
  if (/\.(read|listed)$/.test(action)) {
    const key = JSON.stringify(row);
    if (recentReads.has(key)) return;
    scope.afterCommit(() => recentReads.set(key, true));
  }
  await scope.tx.insert(auditLog).values({ ...row, at: scope.now });
}
