// Draws the app's icons from assets/mark.svg. Run it after changing the mark.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const assets = join(import.meta.dirname, '../assets');
const mark = await readFile(join(assets, 'mark.svg'), 'utf8');

const variants = {
  'splash.png': mark,
  // The systems round an icon's corners themselves.
  'icon.png': mark.replace(/ rx="\d+"/, ''),
  // Android shows only the middle two thirds of a foreground.
  'adaptive-icon.png': mark
    .replace(/<rect[^>]+>/, '')
    .replace('0 0 100 100', '-30 -30 160 160'),
};

for (const [name, svg] of Object.entries(variants)) {
  await sharp(new TextEncoder().encode(svg), { density: 800 })
    .resize(1024)
    .png({ palette: true })
    .toFile(join(assets, name));
}
