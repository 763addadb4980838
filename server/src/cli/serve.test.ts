import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { browserFor } from '../testing/browser.ts';
import { sampleFiles } from '../testing/busy-practice.ts';
import { clientFor } from '../testing/client.ts';
import { startCommand } from '../testing/command.ts';
import { createStorage } from '../testing/storage.ts';
import { freePort } from '../testing/test-server.ts';

const storage = await createStorage();
const port = await freePort();
const url = `http://127.0.0.1:${port}`;
const running = [];
const eventually = (check) =>
  vi.waitFor(check, { timeout: 110_000, interval: 200 });

afterAll(async () => {
  await Promise.all(running.map(({ stop }) => stop('SIGKILL')));
  await storage.remove();
});

function start(env) {
  const server = startCommand({ ...storage.env, PORT: String(port), ...env });
  running.push(server);
  return server;
}

test(
  'the first start leads to a cited answer, and a kill loses no work',
  { timeout: 300_000 },
  async () => {
    const first = start();
    await first.printed(/useless without it/);
    await first.printed(/auth\/setup\?token=/);
    const browser = browserFor({ url, stranger: clientFor(url) });
    await browser.visit(await first.printed(/http\S+auth\/sandbox\S+/));
    const doctor = await browser.signIn();
    const [{ id: patientId }] = (await doctor.call('listPatients')).items;
    const answer = await doctor.call('ask', {
      body: { patientId, text: 'Current medications?' },
    });
    expect(answer.citations).not.toEqual([]);

    const document = await doctor.call('uploadDocument', {
      form: { patientId },
      file: sampleFiles.uploadDocument,
    });
    await first.stop('SIGKILL');
    const second = start();
    await second.printed(/is running/);
    await eventually(async () =>
      expect(
        await doctor.call('getDocument', { params: document }),
      ).toMatchObject({ state: 'indexed' }),
    );
    const { items } = await doctor.call('listEntries', {
      params: { id: patientId },
      query: { kind: 'document' },
    });
    expect(
      items.filter(({ documentId }) => documentId === document.id),
    ).toHaveLength(1);
    expect(await second.stop('SIGTERM')).toEqual([0, null]);
  },
);

test('with a certificate it serves https', async () => {
  const [cert, key] = ['cert.pem', 'key.pem'].map((name) =>
    join(storage.folder, name),
  );
  const selfSigned =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync(
    'openssl',
    [...selfSigned.split(' '), '-out', cert, '-keyout', key],
    { stdio: 'ignore' },
  );
  const server = start({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key });
  const address = await server.printed(/(?<=running at )https:\S+/);
  const [response] = await once(
    get(`${address}/health`, { ca: readFileSync(cert) }),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  expect(response.headers).toHaveProperty('strict-transport-security');
});
