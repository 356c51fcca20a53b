// Joins five screenshots into the README's picture. Capture them first with
// `SCREENSHOT_SCALE=2 npm run capture:screenshots -- --grep @readme`.

import path from 'node:path';
import sharp from 'sharp';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../screenshots');
const OUTPUT_PATH = path.resolve(__dirname, '../../../docs/images/screens.png');
const SCREENSHOT_NAMES = [
  'map.light',
  'preview.light',
  'drive.light',
  'drive-faster-route.dark',
  'report-types.light',
];

const WIDTH = 780;
const HEIGHT = 1688;
const GAP = 48;

const drawOutline = (attributes: string): Buffer =>
  Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect x="2" y="2" width="${WIDTH - 4}" height="${HEIGHT - 4}" rx="84" ${attributes}/></svg>`
  );

const roundCorners = (name: string): Promise<Buffer> =>
  sharp(path.join(SCREENSHOT_DIRECTORY, `${name}.png`))
    .composite([
      { input: drawOutline('fill="black"'), blend: 'dest-in' },
      { input: drawOutline('fill="none" stroke="#AEB4C0" stroke-width="4"') },
    ])
    .toBuffer();

async function writeReadmeImage(): Promise<void> {
  const screens = await Promise.all(SCREENSHOT_NAMES.map(roundCorners));
  const width = screens.length * (WIDTH + GAP) - GAP;
  await sharp({
    create: { width, height: HEIGHT, channels: 4, background: 'transparent' },
  })
    .composite(
      screens.map((input, index) => ({
        input,
        left: index * (WIDTH + GAP),
        top: 0,
      }))
    )
    .png({ palette: true, dither: 0, compressionLevel: 9, effort: 10 })
    .toFile(OUTPUT_PATH);
}

void writeReadmeImage();
