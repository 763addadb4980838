import { limits, type Patient } from '@clinical-record/contract';
import dayjs from 'dayjs';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { decodeJson, encodeJson, type Vault } from '@/utils/storage/vault';

const MAX_OPENED = 100;

type Opened = { patient: Patient; at: number };

const folderOf = (patientId: string) => `records/${patientId}`;
const nameOf = (key: unknown) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(key));

export async function keepReply(
  vault: Vault,
  patientId: string,
  key: unknown,
  reply: unknown,
) {
  await vault.writeFile(
    folderOf(patientId),
    await nameOf(key),
    encodeJson(reply),
  );
}

export async function keptReply(vault: Vault, patientId: string, key: unknown) {
  const bytes = await vault.readFile(folderOf(patientId), await nameOf(key));
  return bytes && decodeJson(bytes);
}

const readOpened = async (vault: Vault) =>
  (await vault.readItem<Opened[]>('opened')) ?? [];
const readListed = async (vault: Vault) =>
  (await vault.readItem<Patient[]>('listed')) ?? [];

/** Keeps the wanted records while they are recent, and removes the others' files. */
async function prune(
  vault: Vault,
  opened: Opened[],
  wanted: (patient: Patient) => boolean,
) {
  const oldest = dayjs().subtract(limits.purgeDays, 'day').valueOf();
  const kept = opened
    .filter(({ patient, at }) => at > oldest && wanted(patient))
    .slice(0, MAX_OPENED);
  await vault.writeItem('opened', kept);
  for (const { patient } of opened.filter((one) => !kept.includes(one))) {
    await vault.removeFolder(folderOf(patient.id));
  }
}

export async function keepOpened(vault: Vault, patient: Patient) {
  const others = (await readOpened(vault)).filter(
    (one) => one.patient.id !== patient.id,
  );
  await prune(vault, [{ patient, at: Date.now() }, ...others], () => true);
}

/** The list's first page. When it is the whole list, anyone not on it was deleted. */
export async function keepListed(
  vault: Vault,
  page: { items: Patient[]; nextCursor?: string },
) {
  await vault.writeItem('listed', page.items);
  const listed = new Map(page.items.map((patient) => [patient.id, patient]));
  const opened = (await readOpened(vault)).map(({ patient, at }) => ({
    patient: listed.get(patient.id) ?? patient,
    at,
  }));
  await prune(
    vault,
    opened,
    ({ id }) => listed.has(id) || page.nextCursor !== undefined,
  );
}

export async function keptPatients(vault: Vault) {
  const opened = (await readOpened(vault)).map(({ patient }) => patient);
  const all = [...(await readListed(vault)), ...opened];
  return [...new Map(all.map((patient) => [patient.id, patient])).values()];
}

export async function forgetPatient(vault: Vault, patientId: string) {
  const isAnother = ({ id }: Patient) => id !== patientId;
  await vault.writeItem('listed', (await readListed(vault)).filter(isAnother));
  await prune(vault, await readOpened(vault), isAnother);
}

export async function forgetRecords(vault: Vault) {
  await vault.writeItem('listed', []);
  await vault.writeItem('opened', []);
  await vault.removeFolder('records');
}
