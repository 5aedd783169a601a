import type { PhotoTheme } from '@/features/photos';

export const PICTURE_SIZE = { width: 1200, height: 900 };

export const PICTURE_THEMES = {
  'rock-bath': 'facility',
  'milky-bath': 'facility',
  'cypress-bath': 'facility',
  'fuji-mural': 'facility',
  'bathhouse-entrance': 'facility',
  'snow-bath': 'facility',
  'seaside-bath': 'facility',
  sauna: 'facility',
  'steam-town': 'scenery',
  'autumn-gorge': 'scenery',
  'lantern-street': 'scenery',
  'mountain-lake': 'scenery',
  'coast-sunset': 'scenery',
  'coffee-milk': 'food',
  'onsen-eggs': 'food',
  soba: 'food',
  'inn-dinner': 'food',
  ramen: 'food',
} as const satisfies Record<string, PhotoTheme>;

export type PictureName = keyof typeof PICTURE_THEMES;
