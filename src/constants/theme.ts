/** Design tokens. Sizes are in points and durations in milliseconds. */

export const colors = {
  background: '#F7F8FA',
  card: '#FFFFFF',
  recessed: '#EEF0F3',
  border: '#DDE0E5',
  controlOff: '#B6BECA',
  scrim: 'rgba(28, 28, 40, 0.45)',

  text: '#1C1C28',
  textSecondary: '#62646D',
  textInverse: '#FFFFFF',

  primary: '#2563EB',
  primaryStrong: '#1D4ED8',
  primarySoft: '#6692F1',
  primaryTint: '#E8F1FE',

  success: '#15803D',
  successTint: '#ECFDF3',
  successBorder: '#A7E3BC',

  danger: '#C62828',
  dangerTint: '#FFF1EE',
  dangerBorder: '#F7C4BC',

  warning: '#92400E',
  warningIcon: '#B45309',
  warningTint: '#FEF3C7',
  warningBorder: '#F5D88A',

  snap: '#F59E0B',
} as const;

/** One accent per topic. Green and red are reserved for results. */
export const topicColors = {
  perpBisector: { accent: '#1D4ED8', tint: '#E8F1FE' },
  angleBisector: { accent: '#6D28D9', tint: '#EFEAFE' },
  perpFromPoint: { accent: '#0F766E', tint: '#E0F6F3' },
  copyAngle: { accent: '#A21CAF', tint: '#FAEBFC' },
  angle60: { accent: '#9A4A0B', tint: '#FDF0E1' },
  angle90: { accent: '#0369A1', tint: '#E2F3FC' },
  triangle: { accent: '#4338CA', tint: '#EAEBFD' },
  locus: { accent: '#7A5C00', tint: '#FBF5DA' },
  mixed: { accent: '#334155', tint: '#E9EDF3' },
} as const;

export const instrumentColors = {
  steel: '#CBD2DC',
  steelEdge: '#7F8CA0',
  steelHighlight: '#F3F5F8',
  fitting: '#334155',
  pencil: '#F59E0B',
  pencilHighlight: '#FBBF24',
  pencilShade: '#D97706',
  pencilWood: '#F3DBB0',
  pencilFerrule: '#B6BECA',
  pencilEraser: '#F59E9B',
  ruler: '#FDE68A',
  rulerEdge: '#D69E0B',
  rulerScale: '#6B4E09',
  protractor: '#99F6E4',
  protractorEdge: '#14A394',
  protractorScale: '#134E4A',
  logoArc: '#FCD34D',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const shadows = {
  low: { boxShadow: '0 1px 3px rgba(28, 28, 40, 0.07)' },
  medium: { boxShadow: '0 4px 10px rgba(28, 28, 40, 0.1)' },
  high: { boxShadow: '0 10px 24px rgba(28, 28, 40, 0.16)' },
} as const;

export const fontFamilies = {
  regular: 'Inter-Regular',
  regularItalic: 'Inter-Italic',
  medium: 'Inter-Medium',
  mediumItalic: 'Inter-MediumItalic',
} as const;

export const typeScale = {
  tab: { fontSize: 11, lineHeight: 14 },
  caption: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 22 },
  headline: { fontSize: 17, lineHeight: 22 },
  title: { fontSize: 20, lineHeight: 26 },
  largeTitle: { fontSize: 28, lineHeight: 34 },
} as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  tabBar: 56,
  progressTrack: 6,
  maxListWidth: 720,
  maxDialogWidth: 380,
} as const;

export const durations = { fast: 150, standard: 250, toastVisible: 4000 } as const;

/** Caps the system text size in bars of fixed height, so they leave the drawing area its room. */
export const MAX_BAR_FONT_SCALE = 1.15;
