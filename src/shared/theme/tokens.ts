import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#F7F1E8',
  surface: '#FFFBF5',
  surfaceMuted: '#EFE6DA',
  hairline: '#E2D9CB',
  /** Outline of buttons and unfilled stars; at least 3:1 on background and surface. */
  controlBorder: '#828E99',
  textPrimary: '#2E4053',
  textSecondary: '#526980',
  onsen: '#A8481F',
  onsenTint: '#F6E0CE',
  sento: '#2B6290',
  sentoTint: '#DCE8F0',
  error: '#B02A37',
  rating: '#C4702C',
  sea: '#DCE8EE',
  coastline: '#7E91A3',
  scrim: 'rgba(25, 32, 41, 0.4)',
  visitTier0: '#FFFBF5',
  visitTier1: '#F6CFA8',
  visitTier2: '#E99B62',
  visitTier3: '#C4602C',
  visitTier4: '#7D2F12',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#191D23',
  surface: '#22272F',
  surfaceMuted: '#2C333D',
  hairline: '#363E4A',
  controlBorder: '#6C7887',
  textPrimary: '#ECE7DE',
  textSecondary: '#A9B4C0',
  onsen: '#F0A077',
  onsenTint: '#3D2D26',
  sento: '#8DBBE3',
  sentoTint: '#233442',
  error: '#F5949B',
  rating: '#E9A862',
  sea: '#102436',
  coastline: '#66758A',
  scrim: 'rgba(0, 0, 0, 0.6)',
  visitTier0: '#2C333D',
  visitTier1: '#6E4630',
  visitTier2: '#A8622F',
  visitTier3: '#DE8F4E',
  visitTier4: '#FAD0A0',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40, page: 20 } as const;

export const radii = { sm: 10, md: 14, lg: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** The padding that lets a list's last item scroll clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export const FLOATING_SHADOW = '0 4px 16px rgba(25, 32, 41, 0.16)';

export const DISPLAY_FONT_FAMILY = 'Fraunces_600SemiBold';

/** Line heights are at least 1.3 em, because tighter lines clip Hangul. */
export const typography = {
  largeTitle: { fontSize: 28, lineHeight: 38, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 19 },
  label: { fontSize: 13, lineHeight: 19, fontWeight: '600' },
  numeral: { fontSize: 30, lineHeight: 40, fontFamily: DISPLAY_FONT_FAMILY },
} as const satisfies Record<string, TextStyle>;
