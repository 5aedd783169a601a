import path from 'node:path';

import type { Page } from 'playwright-core';
import sharp from 'sharp';

import { i18n } from '@/shared/i18n';

import { type PreviewBrowser, startPreviewBrowser } from '../startPreviewBrowser';
import { captureDamagedJournal } from './captureDamagedJournal';
import { createSceneDriver } from './createSceneDriver';
import {
  captureAlbums,
  captureEditor,
  captureEmptyStates,
  captureMap,
  captureRecords,
  captureSearch,
} from './journalScenes';
import { captureBackup, captureGuides, captureMore } from './moreScenes';

// Usage: npm run screenshots [-- VARIANT...]. Writes screenshots/<variant>/<screen>.png.

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const README_IMAGE_DIRECTORY = path.join(__dirname, '../../docs/images');
const README_SCREENS = [
  'records',
  'detail-onsen',
  'map',
  'albums',
  'search-preview',
  'badges',
  'guides-onsen',
  'statistics',
];

const SCENES = [
  captureEmptyStates,
  captureRecords,
  captureEditor,
  captureMap,
  captureAlbums,
  captureSearch,
  captureMore,
  captureGuides,
  captureBackup,
  captureDamagedJournal,
];

const REGULAR = { viewport: { width: 390, height: 844 }, colorScheme: 'light' } as const;
const VARIANTS = {
  en: { ...REGULAR, locale: 'en' },
  ja: { ...REGULAR, locale: 'ja' },
  'zh-Hans': { ...REGULAR, locale: 'zh-Hans' },
  'zh-Hant': { ...REGULAR, locale: 'zh-Hant' },
  ko: { ...REGULAR, locale: 'ko' },
  es: { ...REGULAR, locale: 'es' },
  dark: { ...REGULAR, locale: 'en', colorScheme: 'dark' },
  narrow: { ...REGULAR, locale: 'es', viewport: { width: 320, height: 568 } },
} as const;

type VariantName = keyof typeof VARIANTS;

async function assertControlsHaveNames(page: Page, screenName: string): Promise<void> {
  const tree = await page.locator('body').ariaSnapshot();
  const unnamedControl = /- (button|link|radio|checkbox|tab|textbox|slider)\b(?! ").*/.exec(tree);
  if (unnamedControl)
    throw new Error(`${screenName} has a control without a name: ${unnamedControl[0]}`);
}

async function captureVariant(
  { browser, baseURL }: PreviewBrowser,
  variantName: VariantName,
): Promise<void> {
  const variant = VARIANTS[variantName];
  for (const captureScene of SCENES) {
    const page = await browser.newPage({ ...variant, baseURL, deviceScaleFactor: 2 });
    const saveScreenshot = async (screenName: string): Promise<void> => {
      const png = await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, variantName, `${screenName}.png`),
      });
      await assertControlsHaveNames(page, screenName);
      if (variantName === 'en' && README_SCREENS.includes(screenName)) {
        await sharp(png)
          .resize(468)
          .toFile(path.join(README_IMAGE_DIRECTORY, `${screenName}.webp`));
      }
    };
    await captureScene(createSceneDriver(page, i18n.getFixedT(variant.locale), saveScreenshot));
    await page.close();
  }
  console.log(`Captured ${variantName}`);
}

async function captureVariants(variantNames: string[]): Promise<void> {
  const unknownName = variantNames.find((name) => !(name in VARIANTS));
  if (unknownName)
    throw new Error(
      `Unknown variant: ${unknownName} (expected ${Object.keys(VARIANTS).join(', ')})`,
    );

  const preview = await startPreviewBrowser();
  try {
    for (const name of variantNames) await captureVariant(preview, name as VariantName);
  } finally {
    await preview.close();
  }
}

void captureVariants(process.argv.length > 2 ? process.argv.slice(2) : Object.keys(VARIANTS));
