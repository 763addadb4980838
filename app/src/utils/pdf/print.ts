import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { saveFile, shareFile } from '../hand-over';
import { PAPER, type Printable } from './html';
import { numberPages } from './number-pages';

const { width, height, margin } = PAPER;

async function render({ fileName, footer, page }: Printable) {
  // iOS takes its margins as an option, and Android as CSS.
  const { uri } = await printToFileAsync({
    html: `${page.source}<style>@page { margin: ${Platform.OS === 'ios' ? 0 : margin}pt }</style>`,
    width,
    height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  });
  const printed = new File(uri);
  const bytes = await printed.bytes().finally(() => printed.delete());
  return {
    name: `${fileName}.pdf`,
    mimeType: 'application/pdf',
    bytes: await numberPages(bytes, footer),
  };
}

type Output = (printable: Printable) => Promise<void>;

export const pdf: { save: Output; share?: Output } = {
  save: async (printable) => saveFile(await render(printable)),
  share: async (printable) => shareFile(await render(printable)),
};
