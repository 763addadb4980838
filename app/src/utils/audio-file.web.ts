import type { UploadFile } from '@/services/api';

export const audioFile = {
  // A recording's address dies with the page that made it.
  read: (uri: string) =>
    fetch(uri).then(
      async (reply) => new Uint8Array(await reply.arrayBuffer()),
      () => undefined,
    ),
  remove: (uri: string) => URL.revokeObjectURL(uri),
  lend: <Result>(
    bytes: Uint8Array<ArrayBuffer>,
    upload: (file: UploadFile) => Promise<Result>,
  ) => upload(new File([bytes], 'dictation')),
};
