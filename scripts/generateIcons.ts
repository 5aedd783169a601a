import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const SOURCE_PATH = path.join(ASSETS_DIRECTORY, 'icon.svg');
const IMAGE_SIZE = 1024;

/** Keeps the mark inside Android's safe zone, a circle of 66 dp on the 108 dp layer. */
const ADAPTIVE_ICON_MARGIN = 170;

function renderWithout(selector: string): Sharp {
  return sharp(SOURCE_PATH, { svg: { stylesheet: `${selector} { display: none }` } });
}

function renderMark(): Sharp {
  return renderWithout('#background, #disc');
}

function renderAdaptiveForeground(): Sharp {
  const margin = ADAPTIVE_ICON_MARGIN;
  return renderMark()
    .resize(IMAGE_SIZE - 2 * margin)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: 'transparent',
    });
}

async function generateIcons(): Promise<void> {
  const imagesByFileName = {
    // The App Store rejects an icon that has an alpha channel.
    'icon.png': sharp(SOURCE_PATH).removeAlpha(),
    'adaptive-foreground.png': renderAdaptiveForeground(),
    // Every visible pixel becomes white; Android tints the image by its alpha channel.
    'adaptive-monochrome.png': renderAdaptiveForeground().linear(0, 255),
    // The white towel needs the disc behind it on a light background.
    'splash-light.png': renderWithout('#background'),
    'splash-dark.png': renderMark(),
  };
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(ASSETS_DIRECTORY, fileName));
  }
}

void generateIcons();
