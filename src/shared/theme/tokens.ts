const lightColors = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceVariant: '#F7F5F2',
  canvas: '#EAE6DF',
  border: '#ECE8E3',
  outline: '#DAD5CE',
  floatingBorder: '#ECE8E3',
  text: '#211E1B',
  textSecondary: '#6B655E',
  accent: '#C2410C',
  onAccent: '#FFFFFF',
  accentContainer: '#FDEFE7',
  secondary: '#4F6B58',
  secondaryContainer: '#EBF1EA',
  warning: '#85500A',
  warningContainer: '#FFF5DD',
  error: '#B3261E',
  errorContainer: '#FCECEA',
  overnight: '#414C86',
  overnightContainer: '#EEF0FA',
  sea: '#11687F',
  seaContainer: '#E6F3F6',
  sealed: '#57534E',
  unsealed: '#C9822F',
  onArtwork: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#171513',
  surface: '#221F1C',
  surfaceVariant: '#2A2623',
  canvas: '#0F0E0C',
  border: '#332F2B',
  outline: '#4A443E',
  floatingBorder: '#4A443E',
  text: '#F5F1EC',
  textSecondary: '#ADA59B',
  accent: '#FB8B54',
  onAccent: '#2A1003',
  accentContainer: '#3D2215',
  secondary: '#A6C2AB',
  secondaryContainer: '#232E26',
  warning: '#F3C56B',
  warningContainer: '#372B12',
  error: '#FF9A8F',
  errorContainer: '#3E1E1B',
  overnight: '#B7C0F2',
  overnightContainer: '#262A42',
  sea: '#8CCFE0',
  seaContainer: '#192E35',
  sealed: '#B9B2A9',
  unsealed: '#E0A050',
  onArtwork: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Backgrounds for a white icon, the same in both colour schemes. */
export const CATEGORY_COLORS = {
  campsite: '#3F7148',
  track: '#9A5B1E',
  lookout: '#6D55A3',
  swimming: '#14758F',
  fuel: '#B0304F',
  town: '#4A6285',
  other: '#6B655E',
};

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TYPOGRAPHY = {
  display: { fontSize: 26, lineHeight: 32, letterSpacing: -0.6, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 19, lineHeight: 25, letterSpacing: -0.35, fontFamily: FONT_FAMILIES.bold },
  section: { fontSize: 17, lineHeight: 23, letterSpacing: -0.25, fontFamily: FONT_FAMILIES.bold },
  button: {
    fontSize: 16,
    lineHeight: 21,
    letterSpacing: -0.15,
    fontFamily: FONT_FAMILIES.semibold,
  },
  card: { fontSize: 15, lineHeight: 20, letterSpacing: -0.15, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
  badge: { fontSize: 11, lineHeight: 14, fontFamily: FONT_FAMILIES.semibold },
};

export const SHADOWS = {
  card: { boxShadow: '0 2px 10px rgba(33, 30, 27, 0.05)' },
  floating: { boxShadow: '0 3px 14px rgba(0, 0, 0, 0.13)' },
  raised: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.18)' },
};

export const MIN_TOUCH_TARGET = 44;
