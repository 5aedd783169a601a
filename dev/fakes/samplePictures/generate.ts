import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const SOURCE_DIRECTORY = path.join(__dirname, 'svg');
const OUTPUT_DIRECTORY = path.join(__dirname, 'jpeg');
const JPEG_QUALITY = 76;

/** Displacement filters leave gaps at the edge of the viewport, so a margin is cropped off. */
const RENDER_WIDTH = 1280;
const CROP_REGION = { left: 40, top: 30, width: 1200, height: 900 };

async function generateSamplePictures(): Promise<void> {
  const fileNames = await readdir(SOURCE_DIRECTORY);
  for (const fileName of fileNames.filter((name) => name.endsWith('.svg'))) {
    // sharp resolves each source's XInclude of svg/shared only when it is given a file path.
    await sharp(path.join(SOURCE_DIRECTORY, fileName))
      .resize(RENDER_WIDTH)
      .extract(CROP_REGION)
      .jpeg({ quality: JPEG_QUALITY, mozjpeg: true })
      .toFile(path.join(OUTPUT_DIRECTORY, `${path.parse(fileName).name}.jpg`));
  }
}

void generateSamplePictures();
