import { createReadStream } from 'node:fs';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { pick } from 'stream-json/filters/pick.js';
import { streamArray } from 'stream-json/streamers/stream-array.js';
import unzipper from 'unzipper';
import { z } from 'zod';
import { drugKey, ingredientsNamed } from './drug-key.ts';
import type { drugLabels } from './tables.ts';

export type LabelRow = typeof drugLabels.$inferInsert;

const Names = z.array(z.string()).min(1);
const Section = z
  .array(z.string())
  .transform((parts) => parts.join('\n').replaceAll('\0', '').trim());

/** Homeopathic and unapproved products have no application number, and are left out. */
const OpenFdaLabel = z.object({
  set_id: z.string(),
  effective_time: z.string().default(''),
  openfda: z.object({
    application_number: Names,
    generic_name: Names,
    substance_name: Names,
    route: Names,
    product_type: Names,
  }),
  indications_and_usage: Section,
  contraindications: Section.optional(),
  do_not_use: Section.optional(),
  boxed_warning: Section.optional(),
  drug_interactions: Section.optional(),
  ask_doctor_or_pharmacist: Section.optional(),
});

function rowOf({
  openfda,
  ...sections
}: z.output<typeof OpenFdaLabel>): LabelRow {
  const name = openfda.generic_name[0]!;
  const route = openfda.route.join(', ').toLowerCase();
  const onPrescription = openfda.product_type.includes(
    'HUMAN PRESCRIPTION DRUG',
  );
  return {
    drug: drugKey(openfda.substance_name.flatMap(ingredientsNamed)),
    route,
    rank: `${Number(onPrescription)}${sections.effective_time}`,
    label: {
      setId: sections.set_id,
      product: name.charAt(0) + name.slice(1).toLowerCase(),
      route,
      uses: sections.indications_and_usage,
      contraindications: sections.contraindications ?? sections.do_not_use,
      boxedWarning: sections.boxed_warning,
      interactions:
        sections.drug_interactions ?? sections.ask_doctor_or_pharmacist,
      summary: false,
    },
  };
}

/** Streams one part of openFDA's label download, zipped or not. A part is too large to hold. */
export const readOpenFdaFile = (
  path: string,
  onLabel: (row: LabelRow) => void,
) =>
  pipeline(
    createReadStream(path),
    /\.zip$/i.test(path) ? unzipper.ParseOne(/\.json$/) : new PassThrough(),
    pick.withParserAsStream({ filter: 'results', streamValues: false }),
    streamArray.asStream(),
    async (items: AsyncIterable<{ value: unknown }>) => {
      for await (const { value } of items) {
        const { data } = OpenFdaLabel.safeParse(value);
        if (data) onLabel(rowOf(data));
      }
    },
  );
