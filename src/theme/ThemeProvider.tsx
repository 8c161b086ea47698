import type {ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useSettingsStore} from '../store/settingsStore';
import {ThemeContext, themes} from './theme';

type Props = {children: ReactNode};

export function ThemeProvider({children}: Props) {
  const appearance = useSettingsStore(state => state.appearance);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  return (
    <ThemeContext value={themes[colorScheme]}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
