export const lightColors = {
  background: '#F3F7FC',
  backgroundTop: '#D5E9FD',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceInset: '#E8F0FA',
  tabIndicator: '#E3EFFD',
  scrim: 'rgba(11, 18, 32, 0.5)',
  text: '#13233A',
  textMuted: '#53647B',
  border: '#DCE6F2',
  inputBorder: '#8496AE',
  primary: '#0B63CE',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3EFFD',
  warning: '#8F5400',
  warningContainer: '#FFF1D6',
  info: '#0B5CC0',
  infoContainer: '#E3EFFD',
  accent: '#6134C9',
  accentContainer: '#EFE9FD',
  active: '#0B6E66',
  activeContainer: '#D9F5F0',
  success: '#17703A',
  successContainer: '#DFF5E6',
  neutral: '#53647B',
  neutralContainer: '#E9EEF4',
  danger: '#BE2431',
  dangerContainer: '#FDE8E9',

  // The remaining colours are the same in both themes.
  badge: '#D42A37',
  onGradient: '#FFFFFF',
  gradientText: '#0A3A82',
  onGradientMuted: '#DCEBFC',
  onGradientAccent: '#7DD3FC',
  onGradientContainer: 'rgba(255, 255, 255, 0.2)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Readonly<Record<ColorName, string>>;

/** A text colour that has a matching `<variant>Container` fill. */
export type ColorVariant =
  'primary' | 'warning' | 'info' | 'accent' | 'active' | 'success' | 'neutral' | 'danger';

export const darkColors: Colors = {
  ...lightColors,
  background: '#0B1220',
  backgroundTop: '#10233F',
  surface: '#151E2E',
  surfaceRaised: '#22304A',
  surfaceInset: '#0F1828',
  tabIndicator: '#0F1828',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#E8EDF5',
  textMuted: '#9FB0C7',
  border: '#273449',
  inputBorder: '#64748B',
  primary: '#6CB2FF',
  onPrimary: '#06203F',
  primaryContainer: '#182F4E',
  warning: '#FBC55F',
  warningContainer: '#382C14',
  info: '#8CC2FF',
  infoContainer: '#182F4E',
  accent: '#C3ADFF',
  accentContainer: '#2B2450',
  active: '#5EE0CE',
  activeContainer: '#10373A',
  success: '#79DC9C',
  successContainer: '#143625',
  neutral: '#AAB8CB',
  neutralContainer: '#243044',
  danger: '#FF9BA3',
  dangerContainer: '#40202A',
};

export const gradients = {
  hero: {start: '#0A3A82', end: '#0A5AC0'},
  cancelled: {start: '#2A3850', end: '#475871'},
  giftCard: {start: '#08454B', end: '#0B665F'},
} as const;

export const artworkColors = {
  white: '#FFFFFF',
  outline: '#B6CBE4',
  grey100: '#CFDDEE',
  grey300: '#9DB3CF',
  grey400: '#7F97B6',
  grey500: '#5B7CA8',
  cyan50: '#DDF1FE',
  cyan100: '#BAE6FD',
  cyan300: '#7DD3FC',
  cyan400: '#38BDF8',
  cyan500: '#0E9BE6',
  blue500: '#1673E6',
  blue600: '#0B63CE',
  blue700: '#0B55B5',
  blue900: '#12335F',
  green: '#4ADE80',
  red: '#FB7185',
  yellow: '#FBBF24',
} as const;
