import { randomUUID } from 'node:crypto';
import { Open } from 'unzipper';
import { expect, test } from 'vitest';
import { DAY, HOUR } from '../platform/index.ts';
import { busyPractice, sampleFiles } from '../testing/busy-practice.ts';
import { serverForTests } from '../testing/index.ts';
import { filesUnder, tablesHolding } from '../testing/stored.ts';

const server = await serverForTests();
const { services } = server;

async function pass(time) {
  server.clock.advance(time);
  await server.runSchedules();
}
const filesNamed = async (id) =>
  (await filesUnder(`${services.settings.dataDir}/files`)).filter((path) =>
    path.includes(id),
  );
const requestDeletion = (client, scope) =>
  client.call('requestDeletion', { body: { scope } });

test("an export holds the practice's own records and files, and is audited", async () => {
  const [{ admin, ids }, other] = [
    await busyPractice(server),
    await busyPractice(server),
  ];
  const response = await admin.send('exportPractice');
  const zip = await Open.buffer(Buffer.from(await response.arrayBuffer()));
  const contents = {};
  for (const file of zip.files) contents[file.path] = await file.buffer();

  expect(JSON.parse(contents['patients.json'])).toMatchObject([
    { id: ids.patients, details: { fullName: 'Odile Quillfeather' } },
  ]);
  expect(JSON.parse(contents['entries.json'])).toHaveLength(2);
  expect(JSON.parse(contents['documents.json'])).toMatchObject([
    { id: ids.documents },
  ]);
  expect(contents[`files/${ids.documents}.pdf`]).toEqual(
    sampleFiles.uploadDocument.bytes,
  );
  expect(JSON.parse(contents['audit_log.json']).at(-1).action).toBe(
    'practice.exported',
  );
  expect(Object.values(contents).join()).not.toContain(other.admin.practiceId);
});

test('a deleted account goes after 7 days, and what it approved stays', async () => {
  const { admin, colleague, ids } = await busyPractice(server);
  const request = await requestDeletion(colleague, 'account');
  expect(await requestDeletion(colleague, 'account')).toEqual(request);
  await pass(7 * DAY - HOUR);
  expect((await colleague.call('getProfile')).deletionRequest).toEqual(request);

  await pass(HOUR);
  expect((await colleague.send('getProfile')).status).toBe(401);
  const entry = await admin.call('getEntry', { params: { id: ids.entries } });
  expect(entry.approvedBy.displayName).toBe('Former member');
  const escalation = await admin.call('getEscalation', {
    params: { id: ids.escalations },
  });
  expect(escalation.assignedTo.id).toBe(admin.userId);
  const holding = await tablesHolding(services, colleague.userId);
  for (const table of ['members', 'tokens', 'chat_messages', 'recordings'])
    expect(holding).not.toContain(table);
  expect(await filesNamed(ids.recordings)).toEqual([]);
});

test('the last member must ask for the practice to be deleted, which an admin can cancel', async () => {
  const admin = await server.practice();
  await expect(requestDeletion(admin, 'account')).rejects.toThrow(
    'last member',
  );
  const request = await requestDeletion(admin, 'practice');
  const colleague = await admin.colleague();
  expect((await colleague.call('getProfile')).deletionRequest).toEqual(request);
  expect(
    (await colleague.send('cancelDeletion', { params: request })).status,
  ).toBe(403);
  await admin.call('cancelDeletion', { params: request });
  await pass(8 * DAY);
  expect(await admin.call('getProfile')).not.toHaveProperty('deletionRequest');
});

test('of a deleted practice, only ids in the audit log remain', async () => {
  const { admin } = await busyPractice(server);
  expect(await filesNamed(admin.practiceId)).not.toEqual([]);
  await requestDeletion(admin, 'practice');
  await pass(7 * DAY);
  expect((await admin.send('getProfile')).status).toBe(401);
  expect(await tablesHolding(services, admin.practiceId)).toEqual([
    'audit_log',
  ]);
  expect(await filesNamed(admin.practiceId)).toEqual([]);
});

test('a deleted patient is purged after 30 days, files and all', async () => {
  const { admin, ids } = await busyPractice(server);
  await admin.call('deletePatient', {
    params: { id: ids.patients },
    body: { confirmName: 'Odile Quillfeather' },
  });
  await pass(29 * DAY);
  expect(await tablesHolding(services, ids.patients)).toContain('entries');
  await pass(DAY + HOUR);
  for (const id of [ids.patients, ids.entries, ids.drafts, ids.documents])
    expect(['audit_log', 'job']).toEqual(
      expect.arrayContaining(await tablesHolding(services, id)),
    );
  expect(await filesNamed(admin.practiceId)).toEqual([]);
});

test('the file of a transaction that rolled back is swept away', async () => {
  const admin = await server.practice();
  const [kept, lost] = [randomUUID(), randomUUID()];
  await admin.inPractice(({ files }) => files.write(kept, Buffer.from('kept')));
  const rolledBack = admin.inPractice(async ({ files, tx }) => {
    await files.write(lost, Buffer.from('lost'));
    tx.rollback();
  });
  await expect(rolledBack).rejects.toThrow('Rollback');
  await pass(2 * HOUR);
  expect(await filesNamed(admin.practiceId)).toEqual([
    expect.stringContaining(kept),
  ]);
});
