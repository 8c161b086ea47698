import {createContext, use} from 'react';
import type {ViewStyle} from 'react-native';
import {darkColors, lightColors, type Colors} from './colors';

export type Theme = {
  colorScheme: 'light' | 'dark';
  colors: Colors;
  /** Separates a card from the background: a shadow in the light theme, a border in the dark one. */
  cardElevation: ViewStyle;
  /** The same for what floats above cards: the tab bar and toasts. */
  overlayElevation: ViewStyle;
};

export const themes: Record<Theme['colorScheme'], Theme> = {
  light: {
    colorScheme: 'light',
    colors: lightColors,
    cardElevation: {boxShadow: '0 6px 20px rgba(30, 60, 90, 0.07)'},
    overlayElevation: {boxShadow: '0 8px 28px rgba(30, 60, 90, 0.18)'},
  },
  dark: {
    colorScheme: 'dark',
    colors: darkColors,
    cardElevation: {borderWidth: 1, borderColor: darkColors.border},
    overlayElevation: {boxShadow: '0 8px 28px rgba(0, 0, 0, 0.45)'},
  },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
