import { resolve } from 'node:path';
import { Email, endpoints, Id } from '@clinical-record/contract';
import { Argument, Command } from 'commander';
import type { z } from 'zod';
import product from '../../../package.json' with { type: 'json' };
import {
  issueResetLink,
  listPractices,
  setSubscription,
} from '../accounts/operator.ts';
import { createPractice } from '../accounts/practices.ts';
import { importLabels } from '../drafting/labels/index.ts';
import { openModels } from '../models/index.ts';
import {
  OperatorError,
  readSettings,
  type Platform,
} from '../platform/index.ts';
import { verifyIndex } from '../record/verify-index.ts';
import { backUp, restore } from './backup.ts';
import { moveToPostgres } from './move-to-postgres.ts';
import { rotateKey } from './rotate-key.ts';
import { serve } from './serve.ts';
import { withPlatform } from './with-platform.ts';

function valid<Value>(schema: z.ZodType<Value>, input: unknown) {
  const { data, error } = schema.safeParse(input);
  if (error) throw new OperatorError(error.issues[0]!.message);
  return data;
}

const practiceId = () =>
  new Argument('<practice-id>').argParser((id) => {
    if (Id.safeParse(id).success) return id.toLowerCase();
    throw new OperatorError(
      `${id} is not a practice's id. See list-practices.`,
    );
  });

export function createProgram(
  env: NodeJS.ProcessEnv,
  print: (line: string) => void,
) {
  const settings = () => readSettings(env);
  const run = <Result>(work: (platform: Platform) => Promise<Result>) =>
    withPlatform(settings(), work);
  const printJson = (value: unknown) => print(JSON.stringify(value, null, 2));

  const program = new Command(product.name)
    .description('With no command, serves the API and the web app.')
    .version(product.version);

  program
    .command('serve')
    .description('serve the API and the web app')
    .action(() => serve(settings()));

  program
    .command('create-practice <name> <admin-name> <admin-email>')
    .description("create a practice, and print its admin's invitation")
    .option('--sandbox', 'for demonstrations; also prints a bearer token')
    .action(async (name, adminName, adminEmail, { sandbox }) => {
      const { body, reply } = endpoints.createPractice;
      const wanted = valid(body, { name, adminName, adminEmail, sandbox });
      const made = await run((platform) => createPractice(platform, wanted));
      printJson(reply.parse(made));
    });

  program
    .command('list-practices')
    .description('list every practice and its subscription')
    .action(async () => printJson(await run(listPractices)));

  program
    .command('subscription')
    .description("start or end a practice's subscription")
    .addArgument(practiceId())
    .addArgument(new Argument('<state>').choices(['active', 'inactive']))
    .action(async (id, state) => {
      const active = state === 'active';
      printJson(await run((platform) => setSubscription(platform, id, active)));
    });

  program
    .command('reset-link')
    .description("print a link that resets a member's password")
    .addArgument(practiceId())
    .argument('<email>', '', (email) => valid(Email, email))
    .action(async (id, email) =>
      print(await run((platform) => issueResetLink(platform, id, email))),
    );

  program
    .command('verify-index')
    .description('check that entries, passages and facts agree')
    .action(async () => {
      const { embedderVersion, close } = await openModels(settings().models);
      await close();
      const { checked, disagreements } = await run((platform) =>
        verifyIndex(platform, embedderVersion),
      );
      print(`${checked - disagreements.length} of ${checked} entries agree.`);
      if (disagreements.length > 0)
        throw new OperatorError(
          disagreements.map((d) => `${d.entryId}: ${d.fault}`).join('\n'),
        );
    });

  program
    .command('backup <folder>')
    .description(
      'copy the database and files, still encrypted, to a new folder',
    )
    .action(async (folder) => {
      const { practices, files, missing } = await backUp(settings(), folder);
      print(
        `Backed up to ${folder}. Practices: ${practices}. Files: ${files}.`,
      );
      print(`Restoring it needs the key in ${settings().masterKeyFile}.`);
      if (missing.length > 0)
        throw new OperatorError(
          `These files were not in DATA_DIR. If they were deleted meanwhile, back up again:\n${missing.join('\n')}`,
        );
    });

  program
    .command('restore <folder>')
    .description('load a backup into an empty database and data folder')
    .action(async (folder) => {
      const { practices, files } = await restore(settings(), folder);
      print(`Restored. Practices: ${practices}. Files: ${files}.`);
    });

  program
    .command('move-to-postgres')
    .description('move the embedded database in DATA_DIR to DATABASE_URL')
    .action(async () => {
      const retired = await moveToPostgres(settings());
      print('Moved. Keep DATABASE_URL set from now on.');
      print(`Once you have checked the result, delete ${retired}.`);
    });

  program
    .command('rotate-key <new-key-file>')
    .description('make a new master key, and wrap every data key with it')
    .action(async (file) => {
      await run((platform) => rotateKey(platform, resolve(file)));
      print(`Done. Start with MASTER_KEY_FILE=${resolve(file)} from now on.`);
      print(
        'Keep the old key for as long as you keep the backups made with it.',
      );
    });

  program
    .command('import-labels <files...>')
    .description("add openFDA's drug-label downloads to the bundled summaries")
    .action(async (files) => {
      const count = await run(({ db }) => importLabels(db, files));
      print(`Imported. Labels: ${count}.`);
    });

  return program;
}
