import type { Outgoing } from './hand-over';

export async function saveFile({ name, mimeType, bytes }: Outgoing) {
  const href = URL.createObjectURL(
    new Blob([bytes as BlobPart], { type: mimeType }),
  );
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
