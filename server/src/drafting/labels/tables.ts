import type { DrugLabel } from '@clinical-record/contract';
import {
  jsonb,
  pgPolicy,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { sql } from 'drizzle-orm';
import { practiceRole } from '../../platform/tables.ts';

/** Public text that every practice may read and only the operator may write. */
export const drugLabels = pgTable(
  'drug_labels',
  {
    drug: text().notNull(),
    route: text().notNull(),
    /** Of two labels for one drug and route, the one that sorts later is kept. */
    rank: text().notNull(),
    label: jsonb().$type<DrugLabel>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.drug, table.route] }),
    pgPolicy('read_only', {
      for: 'select',
      to: practiceRole,
      using: sql`true`,
    }),
  ],
);
