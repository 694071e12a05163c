import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { field: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  field: 48,
  sheetTile: 48,
  snackbar: 52,
  tabBar: 56,
  readableWidth: 640,
  tabletMinWidth: 700,
  compactMaxHeight: 700,
} as const;

export const durations = { short: 150, medium: 220 } as const;

export const shadows = {
  raised: '0 1px 3px rgba(8, 16, 13, 0.16)',
  floating: '0 1px 3px rgba(8, 16, 13, 0.14), 0 4px 12px rgba(8, 16, 13, 0.12)',
  topEdge: '0 -8px 12px -6px rgba(8, 16, 13, 0.16)',
} as const;

/** The cap on text scaling inside bars, whose labels share one line. */
export const MAX_BAR_FONT_SCALE = 1.3;

// Each family is a font file's name, which Android looks up, and its PostScript name, which iOS does.
const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  heading: 'PlusJakartaSans-Bold',
  display: 'PlusJakartaSans-ExtraBold',
};

export const typography = {
  largeTitle: { fontFamily: fonts.display, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: fonts.display, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  barTitle: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  barLabel: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
