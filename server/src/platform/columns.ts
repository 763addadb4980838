import { customType, timestamp } from 'drizzle-orm/pg-core';
import type { Sealed } from './cipher.ts';

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Holds what `scope.seal` returns. */
export const sealed = <Value>() => bytes().$type<Sealed<Value>>();

/** Holds what `scope.sealBytes` returns. */
export const sealedBytes = () => sealed<Uint8Array>();

export const moment = () => timestamp({ withTimezone: true, precision: 3 });
