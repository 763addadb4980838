import type { Scope } from '../platform/index.ts';
import { auditLog } from './tables.ts';

interface About {
  patientId?: string;
  /** The entry, draft, document or member acted on. */
  subjectId?: string;
  /** By default, whoever made the request. */
  actorId?: string;
}

/** Commits with the work that it records. An action reads like `draft.approved`. */
export async function audit(
  scope: Scope,
  action: `${string}.${string}`,
  about: About = {},
) {
  await scope.tx
    .insert(auditLog)
    .values({ at: scope.now, action, actorId: scope.actorId, ...about });
}
