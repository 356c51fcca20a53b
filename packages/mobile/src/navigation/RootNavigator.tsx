// The navigation container, with its theme and the first screen.

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../context/ThemeContext';
import { useAppSelector } from '../hooks/useStore';
import { selectHasStarted } from '../store/device/deviceSlice';
import { RootStack } from './RootStack';

export function RootNavigator() {
  const { colorScheme, colors } = useTheme();
  const hasStarted = useAppSelector(selectHasStarted);
  const hasCompletedOnboarding = useAppSelector(
    state => state.preferences.hasCompletedOnboarding
  );
  const isDark = colorScheme === 'dark';
  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: colors.background },
    };
  }, [isDark, colors]);

  if (!hasStarted) return null;
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <RootStack initialRoute={hasCompletedOnboarding ? 'Map' : 'Onboarding'} />
    </NavigationContainer>
  );
}
