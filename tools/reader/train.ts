// Trains the reader on the model-written charts beside this file, and stores its network for the server.
// Run it after changing the reader's features, the ranking or the models: npx tsx tools/reader/train.ts
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openModels } from '../../server/src/models/index.ts';
import { readData } from '../eval/data.ts';
import { examplesFrom } from './examples.ts';
import { fit, type Example } from './fit.ts';

const NETWORK = '../../server/src/retrieval/reader/data/network.json';

const models = await openModels({ speechModel: 'tiny' });
const examples: Example[] = [];
for (const chart of readData(import.meta.dirname).charts)
  examples.push(...(await examplesFrom(chart, models)));
await models.close();
await writeFile(
  join(import.meta.dirname, NETWORK),
  JSON.stringify(fit(examples)),
);
