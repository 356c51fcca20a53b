// Wraps the app's car map as a template's root component, and passes it the
// car's size, covered edges and day or night mode.

import {
  useSafeAreaInsets,
  type ColorScheme,
  type RootComponentInitialProps,
} from '@iternio/react-native-auto-play';
import { useSyncExternalStore, type ComponentType } from 'react';
import type { CarMapProps } from './types';

export function createMapSurface(CarMap: ComponentType<CarMapProps>) {
  // The library reports a change to the template, and never updates the prop.
  let changedScheme: ColorScheme | null = null;
  const listeners = new Set<() => void>();

  function setColorScheme(colorScheme: ColorScheme): void {
    changedScheme = colorScheme;
    listeners.forEach(listener => listener());
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function MapSurface(props: RootComponentInitialProps) {
    const insets = useSafeAreaInsets();
    const colorScheme = useSyncExternalStore(
      subscribe,
      () => changedScheme ?? props.colorScheme
    );
    return (
      <CarMap
        colorScheme={colorScheme}
        width={props.window.width}
        height={props.window.height}
        insets={insets}
      />
    );
  }

  return { MapSurface, setColorScheme };
}
