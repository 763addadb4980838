import type { Picked } from './pickers';

const IMAGES = 'image/jpeg,image/png,image/heic,.heic';

function choose(attributes: Record<string, string>) {
  const input = document.createElement('input');
  for (const [name, value] of Object.entries({ type: 'file', ...attributes }))
    input.setAttribute(name, value);
  return new Promise<Picked[]>((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        Array.from(input.files!, (file) => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          type: file.type,
          size: file.size,
        })),
      );
    input.click();
  });
}

export const pickers = {
  file: () => choose({ accept: `application/pdf,${IMAGES}`, multiple: '' }),
  camera: () => choose({ accept: IMAGES, capture: 'environment' }),
  photos: () => choose({ accept: IMAGES, multiple: '' }),
};

export const toUpload = async ({ uri, name, type }: Picked) =>
  new File([await (await fetch(uri)).blob()], name, { type });
