/** Every scene paints an opaque background, so one palette serves both color schemes. */
export const palette = {
  ink: '#2E4053',
  white: '#FFFBF5',
  plaster: '#F1E2CB',
  sage: '#D5DDC8',
  mountain: '#A9C4D4',
  tile: '#E2ECEB',
  tileDark: '#C9D8D8',
  woodLight: '#EBD0A6',
  wood: '#D9B182',
  woodDark: '#A67C58',
  tatami: '#D9D6A8',
  stone: '#C4C4BC',
  stoneDark: '#9AA2A5',
  slate: '#667789',
  sky: '#D6E7EE',
  water: '#ABD3D8',
  waterDark: '#78AECB',
  leaf: '#B1C4A2',
  leafDark: '#7C9C80',
  indigo: '#41709C',
  rust: '#C65F3E',
  peach: '#F0B394',
  yellow: '#F2CB5C',
  prohibition: '#BE3438',
  skin: '#F8D7BA',
  hairBlack: '#3A4757',
  hairBrown: '#86593F',
  hairGray: '#E0E1DF',
} as const;

export const LINE_WIDTH = 1.5;
export const THIN_LINE_WIDTH = 1;
