import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  AllergyInput,
  EntryInput,
  PatientInput,
} from '@clinical-record/contract';
import { z } from 'zod';

/** Every group must be met, each by any one of its members. */
const groupsOf = <Member extends z.ZodType>(member: Member) =>
  z.array(z.array(member));

const Question = z.object({
  type: z.string(),
  question: z.string(),
  evidence: groupsOf(z.object({ entry: z.string(), quote: z.string() })),
  mustSay: groupsOf(z.string()),
  mustNotSay: z.array(z.string()).default([]),
});
export type Question = z.infer<typeof Question>;

const Chart = z.object({
  patient: PatientInput.omit({ allergies: true }),
  allergies: z.array(AllergyInput).default([]),
  entries: z.array(EntryInput.extend({ key: z.string() })),
  medications: z
    .object({ current: groupsOf(z.string()), stopped: groupsOf(z.string()) })
    .optional(),
  questions: z.array(Question).default([]),
});
export type Chart = z.infer<typeof Chart>;

const Case = z.object({
  kind: z.string(),
  allergies: z.array(AllergyInput).default([]),
  history: z
    .array(EntryInput.pick({ body: true, occurredAt: true }))
    .default([]),
  text: z.string(),
  escalate: z.boolean(),
  allergyConflict: z.boolean().default(false),
});
export type Case = z.infer<typeof Case>;

const Visit = z.object({ dialogue: z.string(), note: z.string() });
export type Visit = z.infer<typeof Visit>;

/** The items of every file in `folder` whose name matches, in name order. */
function itemsIn<Item>(folder: string, name: RegExp, schema: z.ZodType<Item>) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => name.test(path))
    .sort()
    .flatMap((path) => {
      const text = readFileSync(join(folder, path), 'utf8').trim();
      const documents = path.endsWith('.jsonl') ? text.split('\n') : [text];
      return documents.map((json) => schema.parse(JSON.parse(json)));
    });
}

export const readData = (folder: string) => ({
  charts: itemsIn(folder, /^charts\W.+\.json$/, Chart).filter(
    ({ questions }) => questions.length > 0,
  ),
  cases: itemsIn(folder, /^escalation\W.+\.jsonl$/, Case),
  visits: itemsIn(folder, /^visits\W.*valid\.jsonl$/, Visit),
});
