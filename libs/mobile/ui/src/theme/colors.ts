const lightColors = {
  background: '#F7F6F2',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEBE5',
  surfaceRaised: '#FFFFFF',
  divider: '#E3E2DB',
  controlBorder: '#858F8A',
  text: '#16211D',
  textSecondary: '#5C6863',
  primary: '#0F6B57',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DBEEE7',
  error: '#C62F2F',
  errorContainer: '#FDECEA',
  warning: '#9A5B00',
  warningContainer: '#FCF0D9',
  favorite: '#DB3F5E',
  inverseSurface: '#16211D',
  onInverseSurface: '#EDF2EF',
  inversePrimary: '#62D2B2',
  /** Glyphs and outlines on a category color or a photo. */
  onAccent: '#FFFFFF',
  scrim: '#08100D',
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#0E1412',
  surface: '#18201D',
  surfaceMuted: '#232D29',
  surfaceRaised: '#3A4742',
  divider: '#2A3531',
  controlBorder: '#6B7872',
  text: '#EDF2EF',
  textSecondary: '#9BA8A2',
  primary: '#62D2B2',
  onPrimary: '#0E1412',
  primaryContainer: '#173A31',
  error: '#FF8A80',
  errorContainer: '#3A1D1A',
  warning: '#F2BC5B',
  warningContainer: '#382B10',
  favorite: '#DB3F5E',
  inverseSurface: '#EDF2EF',
  onInverseSurface: '#16211D',
  inversePrimary: '#0F6B57',
  onAccent: '#FFFFFF',
  scrim: '#000000',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};
