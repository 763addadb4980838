import { MINUTE } from '../platform/index.ts';

/** Bounds how long a process that missed a deletion can hold the decrypted text. */
export const forgetWhenIdle = {
  ttl: 30 * MINUTE,
  ttlAutopurge: true,
  updateAgeOnGet: true,
};
