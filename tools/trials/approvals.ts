// Kills the server again and again during a stream of approvals.
//   npx tsx tools/trials/approvals.ts [KILLS]
// It uses the embedded database unless TEST_DATABASE_URL is set.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { createProgram } from '../../server/src/cli/program.ts';
import { newRecord } from '../../server/src/testing/record.ts';
import { startSandboxServer } from '../sandbox-server.ts';

const kills = Number(process.argv[2] ?? 50);
const DRAFTS_A_ROUND = 6;
const LONGEST_WAIT_MS = 80;

const { client, env, kill, restart, close } = await startSandboxServer();
const counts = { acknowledged: 0, committedUnacknowledged: 0, rolledBack: 0 };
try {
  for (let round = 0; round < kills; round++) {
    const record = await newRecord(client);
    const drafts = await Promise.all(
      Array.from({ length: DRAFTS_A_ROUND }, (_, at) =>
        record.dictate(`Weight ${70 + at} kg.`),
      ),
    );
    const replies = drafts.map((params) =>
      client.send('approveDraft', { params }).then(
        ({ ok }) => ok,
        () => false,
      ),
    );
    await Promise.race(replies);
    await sleep(Math.random() * LONGEST_WAIT_MS);
    await kill();
    const acknowledged = await Promise.all(replies);
    await restart();

    const filed = (await record.timeline()).map((entry) => entry.sourceDraftId);
    for (const [at, params] of drafts.entries()) {
      const approved =
        (await client.call('getDraft', { params })).state === 'approved';
      assert.equal(filed.includes(params.id), approved, 'half an approval');
      assert(
        approved || !acknowledged[at],
        'an acknowledged approval was lost',
      );
      if (acknowledged[at]) counts.acknowledged++;
      else counts[approved ? 'committedUnacknowledged' : 'rolledBack']++;
      await client.call('approveDraft', { params });
    }
    assert.equal((await record.timeline()).length, DRAFTS_A_ROUND, 'doubled');
  }
  await kill();
  console.log({ kills, ...counts });
  await createProgram({ ...process.env, ...env }, console.log).parseAsync(
    ['verify-index'],
    { from: 'user' },
  );
} finally {
  await close();
}
