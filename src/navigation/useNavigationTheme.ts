import {DefaultTheme, type Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTheme} from '../theme/theme';

/** Gives the area behind a screen transition the app's background colour. */
export function useNavigationTheme(): Theme {
  const {colors, colorScheme} = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, colorScheme],
  );
}
