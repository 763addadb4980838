import { setImmediate } from 'node:timers/promises';
import { matchesSearch, searchKey } from '@clinical-record/contract';
import { gt } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { NotYet, type Scope } from '../platform/index.ts';
import { forgetWhenIdle } from './cache-policy.ts';
import { patients } from './tables.ts';

interface Listing {
  id: string;
  fullName: string;
  key: string;
}

interface Snapshot {
  version: number;
  listings: Listing[];
}

const MOST_CACHED_PATIENTS = 500_000;
const OPENED_AT_A_TIME = 200;
const { compare } = new Intl.Collator('en', { sensitivity: 'base' });
const byName = (a: Listing, b: Listing) =>
  compare(a.fullName, b.fullName) || compare(a.id, b.id);

async function catchUp({ tx, open }: Scope, known: Snapshot) {
  const { id, details, listedIn, deletedAt } = patients;
  const changed = await tx
    .select({ id, details, listedIn, deletedAt })
    .from(patients)
    .where(gt(listedIn, known.version))
    .orderBy(listedIn);
  if (changed.length === 0) return known;

  const changedIds = new Set(changed.map((row) => row.id));
  const listings = known.listings.filter(({ id }) => !changedIds.has(id));
  for (const [position, row] of changed.entries()) {
    if ((position + 1) % OPENED_AT_A_TIME === 0) await setImmediate();
    if (row.deletedAt) continue;
    const patient = open(row.id, row.details);
    const { fullName } = patient;
    listings.push({ id: row.id, fullName, key: searchKey(patient) });
  }
  return { version: changed.at(-1)!.listedIn, listings: listings.sort(byName) };
}

/** Names are encrypted, so each practice's are searched in memory. */
export function createDirectory() {
  const cache = new LRUCache<string, Snapshot>({
    ...forgetWhenIdle,
    maxSize: MOST_CACHED_PATIENTS,
    sizeCalculation: ({ listings }) => listings.length + 1,
  });
  const firstReads = new Map<string, Promise<unknown>>();

  /** Opening every name is slow, so requests that come meanwhile wait for the first. */
  async function readAll(scope: Scope) {
    const { practiceId } = scope;
    const begun = firstReads.get(practiceId);
    if (begun) throw new NotYet(() => Promise.allSettled([begun]));
    const reading = catchUp(scope, { version: 0, listings: [] });
    firstReads.set(practiceId, reading);
    return reading.finally(() => firstReads.delete(practiceId));
  }

  return {
    /** The ids of the matching patients, in name order. `scope` must not have changed any patient. */
    async search(scope: Scope, query: string) {
      const known = cache.get(scope.practiceId);
      const snapshot = await (known ? catchUp(scope, known) : readAll(scope));
      cache.set(scope.practiceId, snapshot);
      const matches = matchesSearch(query);
      return snapshot.listings
        .filter(({ key }) => matches(key))
        .map(({ id }) => id);
    },
    forget: (practiceId: string) => cache.delete(practiceId),
  };
}
