// Shades are set for sunlight: tokens.test.ts holds every text colour to 7:1 on its backgrounds.

const LIGHT_COLORS = {
  page: '#FFFFFF',
  card: '#F7F9FC',
  band: '#EDF1F7',
  border: '#E4E9F2',
  outline: '#7C89A3',
  text: '#222B45',
  secondary: '#465168',
  accent: '#225B3C',
  accentSoft: '#E9F6EF',
  fill: '#256442',
  fillPressed: '#1A4A30',
  onFill: '#FFFFFF',
  danger: '#980028',
  dangerSoft: '#FEE2E2',
  warning: '#664400',
  warningSoft: '#FFF3D6',
  chartBar: '#3AA068',
  mapLand: '#EEF1EC',
  mapRoad: '#FFFFFF',
  mapWater: '#B7DCF0',
  mapRoute: '#1A73E8',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  page: '#111111',
  card: '#191919',
  band: '#222222',
  border: '#333333',
  outline: '#777777',
  text: '#FFFFFF',
  secondary: '#B4B4B4',
  accent: '#6FD19D',
  accentSoft: '#17251D',
  fill: '#44B778',
  fillPressed: '#9DDFBD',
  onFill: '#111111',
  danger: '#FF9DB7',
  dangerSoft: '#35141D',
  warning: '#FFC34D',
  warningSoft: '#2E2310',
  chartBar: '#2F7F54',
  mapLand: '#242F3E',
  mapRoad: '#38414E',
  mapWater: '#17263C',
  mapRoute: '#6BA8FF',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The same in both themes. */
export const BRAND = { green: '#44B778', lime: '#B5E061', ink: '#0B1F14', scrim: 'rgba(0, 0, 0, 0.5)' };

/** Line heights leave room for the vowel signs of Devanagari and Bengali. */
export const TYPOGRAPHY = {
  hero: { fontSize: 44, lineHeight: 56, fontWeight: '800' },
  figure: { fontSize: 30, lineHeight: 42, fontWeight: '800' },
  title: { fontSize: 22, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 26, fontWeight: '800' },
  label: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 19, fontWeight: '600' },
} as const;

export const SPACING = { tight: 4, small: 8, medium: 12, list: 16, gutter: 20, section: 28 };

export const RADIUS = { field: 10, card: 12, popup: 16, panel: 28, round: 999 };

export const TARGET = { standard: 48, trip: 56 };

export const SHADOW = {
  floating: '0 2px 6px rgba(0, 0, 0, 0.2)',
  panel: '0 -2px 10px rgba(0, 0, 0, 0.22)',
  raised: '0 3px 6px rgba(0, 0, 0, 0.28)',
};

export const MOTION_MS = { press: 90, popup: 280 };
