import type { PgTable } from 'drizzle-orm/pg-core';
import type { Platform, Scope } from '../platform/index.ts';

/** What accounts need from the folders above them. */
export interface RecordHooks {
  /** Gives a leaving member's open escalations to `successorId`. */
  handOn(scope: Scope, userId: string, successorId: string): Promise<void>;
  /** Removes a person's chats, recordings and undecided drafts. Runs after `handOn`. */
  erasePerson(scope: Scope, userId: string): Promise<void>;
  /** Drops a deleted practice from this process's caches. */
  forgetPractice(practiceId: string): void;
  /** The tables of a practice's export. Their binary columns must all be sealed JSON. */
  exported: PgTable[];
  /** Fills a new sandbox with fictional patients. */
  seedSandbox(practiceId: string, adminId: string): Promise<void>;
}

export type AccountServices = Platform & { hooks: RecordHooks };
