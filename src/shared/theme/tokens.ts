// Tailwind, the app, the console and the server's pages all read this file. Keep it import-free.

export const colors = {
  backgroundDeep: '#070b28',
  background: '#0c112e',
  surfaceLow: '#141936',
  surface: '#191d3b',
  surfaceHigh: '#232846',
  surfaceHighest: '#2e3351',
  glass: 'rgba(255, 255, 255, 0.06)',
  glassStrong: 'rgba(255, 255, 255, 0.11)',
  outline: 'rgba(176, 198, 255, 0.32)',
  scrim: 'rgba(7, 11, 40, 0.64)',

  foreground: '#dee0ff',
  secondary: '#c2c6d7',
  muted: '#a0aec0',

  accent: '#b0c6ff',
  accentStrong: '#558dff',
  accentSoft: 'rgba(85, 141, 255, 0.2)',
  onAccent: '#06143d',

  live: '#00e475',
  liveSoft: 'rgba(0, 228, 117, 0.14)',
  coin: '#ffd700',
  coinSoft: 'rgba(255, 215, 0, 0.14)',
  danger: '#ffb4ab',
  dangerSoft: 'rgba(255, 180, 171, 0.14)',
  like: '#ff8fb8',

  white: '#ffffff',
  black: '#000000',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

export const gradients = {
  accent: [colors.accent, colors.accentStrong],
  brand: ['#ffc9d9', colors.accent, colors.accentStrong],
  /** From transparent to dark, behind text on media. */
  scrim: ['rgba(7, 11, 40, 0)', 'rgba(7, 11, 40, 0.88)'],
  backgroundFade: ['rgba(12, 17, 46, 0)', colors.background],
} as const;

/** Backgrounds for avatars, covers and hub icons. `onAccent` text meets WCAG AA on each. */
export const identityGradients = [
  ['#b0c6ff', '#558dff'],
  ['#d9c2ff', '#9a7bff'],
  ['#ffc9d9', '#f277a8'],
  ['#ffd9b8', '#ff9270'],
  ['#b5ecff', '#47aee8'],
  ['#f0c6ff', '#7f9cff'],
] as const;

/** Each value is a PostScript name and a file name in assets/fonts. */
export const fonts = {
  body: 'Inter-Regular',
  bodyMedium: 'Inter-Medium',
  bodyStrong: 'Inter-SemiBold',
  heading: 'Manrope-Bold',
  display: 'Manrope-ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.display, fontSize: 34, lineHeight: 42, letterSpacing: -1 },
  title: { fontFamily: fonts.display, fontSize: 24, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.heading, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bodyStrong, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.bodyStrong, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.bodyMedium, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bodyStrong,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} as const;
export type TextVariant = keyof typeof typography;

export const radii = { field: 12, card: 16, sheet: 28 } as const;

export const layout = {
  gutter: 24,
  touchTarget: 44,
  tabBarHeight: 64,
  tabBarMargin: 12,
  miniBarHeight: 64,
} as const;

/** Milliseconds. */
export const durations = { fast: 100, normal: 220, slow: 360 } as const;
