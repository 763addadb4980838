import { eq, sql } from 'drizzle-orm';
import { vaultOf, type Vault } from './cipher.ts';
import type { Clock } from './clock.ts';
import type { Db } from './database.ts';
import { found } from './errors.ts';
import { filesFolder, fileStore, type FileStore } from './files.ts';
import type { Job } from './job.ts';
import type { Envelope, Jobs } from './jobs.ts';
import type { Keys } from './keys.ts';
import type { Log } from './log.ts';
import type { Settings } from './settings.ts';
import { practiceRole, practices } from './tables.ts';

/** A transaction that sees one practice's rows and holds that practice's key. */
export interface Scope extends Vault {
  tx: Db;
  practiceId: string;
  /** Whose request this is. Absent in jobs and commands. */
  actorId?: string;
  /** When the transaction began. */
  now: Date;
  files: FileStore;
  /** The job exists if, and only if, this transaction commits. */
  enqueue<Data extends Envelope['data']>(job: Job<Data>, data: Data): void;
  afterCommit(work: () => unknown): void;
}

/** Thrown by work that finds it needs something slow. It is rolled back, and runs again after `prepare`. */
export class NotYet extends Error {
  constructor(readonly prepare: () => Promise<unknown>) {
    super();
  }
}

/**
 * The embedded database has one connection. Inside `work`, never open another
 * scope and never wait for a model: throw `NotYet`.
 */
export type InPractice = <Result>(
  practiceId: string,
  work: (scope: Scope) => Promise<Result>,
  actorId?: string,
) => Promise<Result>;

interface Parts {
  settings: Settings;
  clock: Clock;
  log: Log;
  db: Db;
  keys: Keys;
  jobs: Jobs;
}

async function enterPractice(tx: Db, practiceId: string) {
  const [practice] = await tx
    .select({
      wrappedKey: practices.wrappedKey,
      practice: sql`set_config('app.practice_id', ${practices.id}::text, true)`,
      role: sql`set_config('role', ${practiceRole.name}, true)`,
    })
    .from(practices)
    .where(eq(practices.id, practiceId));
  return found(practice, 'practice').wrappedKey;
}

const transactions =
  ({ settings, clock, log, db, keys, jobs }: Parts): InPractice =>
  async (practiceId, work, actorId) => {
    const queued: Envelope[] = [];
    const followUps: (() => unknown)[] = [];
    const afterCommit = (followUp: () => unknown) => followUps.push(followUp);
    const folder = filesFolder(settings.dataDir, practiceId);

    const result = await db.transaction(async (tx) => {
      const wrappedKey = await enterPractice(tx, practiceId);
      const vault = vaultOf(keys.unwrap(practiceId, wrappedKey));
      const result = await work({
        ...vault,
        tx,
        practiceId,
        actorId,
        now: clock.now(),
        files: fileStore(folder, tx, vault, afterCommit),
        enqueue: ({ name }, data) => queued.push({ name, practiceId, data }),
        afterCommit,
      });
      // The practice role has no access to the queue, which all practices share.
      if (queued.length > 0) await tx.execute(sql`set local role none`);
      for (const envelope of queued) await jobs.send(tx, envelope);
      return result;
    });

    for (const followUp of followUps)
      await Promise.resolve()
        .then(followUp)
        .catch((err) => log.error({ err }, 'work after a commit failed'));
    return result;
  };

export function practiceScopes(parts: Parts): InPractice {
  const attempt = transactions(parts);
  return async (...call) => {
    for (;;)
      try {
        return await attempt(...call);
      } catch (error) {
        if (!(error instanceof NotYet)) throw error;
        await error.prepare();
      }
  };
}
