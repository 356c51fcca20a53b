// Gives the system's status bar icons that contrast with the current theme.

import { StatusBar } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

export function ThemedStatusBar() {
  const isDark = useTheme().colorScheme === 'dark';
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}
