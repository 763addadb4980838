import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { issueToken } from '../accounts/tokens.ts';
import { readSettings } from '../platform/index.ts';
import { clientFor } from '../testing/client.ts';
import { startTestServer } from '../testing/index.ts';
import { createStorage } from '../testing/storage.ts';
import { restore } from './backup.ts';

const RELEASES = join(import.meta.dirname, '../testing/releases');

test.each(readdirSync(RELEASES))(
  'the data of release %s still opens',
  async (version) => {
    const folder = join(RELEASES, version);
    const ids = JSON.parse(readFileSync(join(folder, 'ids.json'), 'utf8'));
    const storage = await createStorage();
    onTestFinished(storage.remove);
    storage.env.MASTER_KEY_FILE = join(folder, 'fixture.key');
    await restore(readSettings(storage.env), folder);
    const server = await startTestServer({}, storage);
    onTestFinished(server.close);

    const { token } = await server.services.inPractice(ids.operator, (scope) =>
      issueToken(scope, ids.admin, 'session'),
    );
    const { call, send } = clientFor(server.url, token);
    const read = (name, id) => call(name, { params: { id } });
    expect(await read('getPatient', ids.patients)).toMatchObject({
      fullName: 'Odile Quillfeather',
      allergies: [{ substance: 'Penicillin' }],
    });
    expect((await read('getEntry', ids.entries)).body).toContain('beekeeping');
    expect((await read('getEscalation', ids.escalations)).note).toContain(
      'hedgehog',
    );
    expect((await read('approveDraft', ids.drafts)).state).toBe('approved');
    const page = await send('getDocumentPage', {
      params: { id: ids.documents, page: 1 },
    });
    expect((await page.arrayBuffer()).byteLength).toBeGreaterThan(1_000);
    const hits = await call('search', {
      query: { patientId: ids.patients, q: 'metformin' },
    });
    expect(hits.items[0]).toMatchObject({ documentId: ids.documents, page: 1 });
  },
);
