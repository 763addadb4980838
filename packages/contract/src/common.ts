import { z } from 'zod';
import { limits } from './limits.ts';

export const Id = z.uuid().toLowerCase();
export const Instant = z.iso.datetime({ offset: true });
export const CalendarDate = z.iso.date('Use a real date, as YYYY-MM-DD.');

export const ById = z.object({ id: Id });
export const Done = z.object({});

export const optionalText = (max: number) =>
  z
    .string()
    .trim()
    .max(max, `Use at most ${max.toLocaleString('en')} characters.`);

export const requiredText = (max: number, whenEmpty: string) =>
  optionalText(max).min(1, whenEmpty);

export const Reason = z.object({
  reason: requiredText(limits.commentChars, 'Give a reason.'),
});

const DAY_MS = 24 * 60 * 60 * 1000;

/** Allows a day's slack, since the writer's time zone may be ahead of UTC. */
const notInFuture = (date: string) => !(Date.parse(date) > Date.now() + DAY_MS);

export const PastDate = CalendarDate.refine(
  notInFuture,
  'The date cannot be in the future.',
).refine((date) => date >= '1890', 'Check the year.');

/** A calendar date, or a moment with the offset of the place where it happened. */
export const OccurredAt = z
  .union([z.iso.date(), z.iso.datetime({ offset: true, local: true })], {
    error: 'Use a real date, as YYYY-MM-DD, or an ISO date and time.',
  })
  .refine(notInFuture, 'The date cannot be in the future.')
  .refine((date) => date >= '1890', 'Check the year.');

export const Span = z.object({ start: z.int(), end: z.int() });
export type Span = z.infer<typeof Span>;

export const Person = z.object({ id: Id, displayName: z.string() });
export type Person = z.infer<typeof Person>;

export const PageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().optional() });
