import { z } from 'zod';

export const errorStatus = {
  invalid: 400,
  signed_out: 401,
  subscription_inactive: 402,
  not_permitted: 403,
  not_found: 404,
  conflict: 409,
  /** A colleague edited the draft since this version was read. */
  draft_changed: 409,
  /** The record gained something that matters to the draft. */
  record_changed: 409,
  already_decided: 409,
  too_large: 413,
  unsupported_type: 415,
  too_many_requests: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatus;

export const ApiError = z.object({
  code: z.enum(Object.keys(errorStatus) as ErrorCode[]),
  message: z.string(),
  /** Messages by the field's dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ApiError = z.infer<typeof ApiError>;
