// Resolves the appearance setting to the light or the dark colors.

import { createContext, useContext, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useAppSelector } from '../hooks/useStore';
import { darkColors, lightColors, type Colors } from '../theme';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

const LIGHT_THEME: Theme = { colorScheme: 'light', colors: lightColors };
const DARK_THEME: Theme = { colorScheme: 'dark', colors: darkColors };

const ThemeContext = createContext(LIGHT_THEME);

/** `colorScheme` overrides the setting: a car decides its own day and night. */
export function AppearanceProvider({
  colorScheme,
  children,
}: PropsWithChildren<{ colorScheme?: Theme['colorScheme'] }>) {
  const systemScheme = useColorScheme();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const scheme =
    colorScheme ?? (appearance === 'system' ? systemScheme : appearance);
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
