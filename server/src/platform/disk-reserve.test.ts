import fs from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serverForTests } from '../testing/index.ts';

const server = await serverForTests();

test.skipIf(process.env.TEST_DATABASE_URL)(
  'on a full disk the record can be read, and saving says why it cannot',
  async () => {
    const admin = await server.practice();
    const body = { fullName: 'Ann Example', dob: '1970-01-01', sex: 'female' };
    const params = await admin.call('createPatient', { body });
    const statfsSync = vi.spyOn(fs, 'statfsSync');
    onTestFinished(() => statfsSync.mockRestore());
    const leave = (megabytes) =>
      statfsSync.mockReturnValue({ bavail: megabytes, bsize: 2 ** 20 });

    for (const free of [0, 32]) {
      leave(free);
      await expect(admin.call('createPatient', { body })).rejects.toThrow(
        'out of storage',
      );
      expect(await admin.call('getPatient', { params })).toMatchObject(body);
    }
    leave(100);
    expect(await admin.call('createPatient', { body })).toMatchObject(body);
  },
);
