// Learns to tell serious.txt from ordinary.txt, which are model-written, and stores the weights for the server.
// A line is a text, then any earlier entries of its record: text ;; 2026-03-01 entry
// Run it after changing them, the embedder or the signs: npx tsx tools/meaning/train.ts
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readPassages } from '@clinical-record/clinical/safety';
import { patientWith } from '../../packages/clinical/src/safety/drug-use/test-patient.ts';
import { featuresOf } from '../../server/src/escalation/meaning-features.ts';
import { openModels } from '../../server/src/models/index.ts';
import { fit, type Example } from './fit.ts';

const models = await openModels({ speechModel: 'tiny' });

async function examplesIn(file: string, label: number): Promise<Example[]> {
  const content = await readFile(join(import.meta.dirname, file), 'utf8');
  const rows = content
    .trim()
    .split('\n')
    .map((line) => line.split(' ;; '));
  const embeddings = await models.embedPassages(rows.map(([text]) => text!));
  return rows.map(([text, ...history], i) => {
    const [passage] = readPassages(text!, patientWith({ history }));
    return { features: featuresOf(passage!, embeddings[i]!), label };
  });
}

const examples = [
  ...(await examplesIn('serious.txt', 1)),
  ...(await examplesIn('ordinary.txt', 0)),
];
await writeFile(
  join(
    import.meta.dirname,
    '../../server/src/escalation/data/meaning-weights.json',
  ),
  JSON.stringify({ embedder: models.embedderVersion, ...fit(examples) }),
);
await models.close();
