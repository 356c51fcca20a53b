// Steps on the rendered map screens. They need Jest's fake timers.

import { act, fireEvent, screen } from '@testing-library/react-native';
import type { MapViewProps } from '../../src/platform/map/types';

/** Runs the search debounce, and the responses and renders that follow it. */
export async function advanceTimers(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(200));
  await act(() => jest.advanceTimersByTimeAsync(200));
}

export async function typeQuery(query: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Search for a place'), query);
  await advanceTimers();
}

/** On Search, where the server's results must include `name`. */
export async function choosePlace(name: string): Promise<void> {
  await typeQuery(name);
  fireEvent.press(screen.getByText(name));
  await advanceTimers();
}

/** The map view mounts once its container has a size. */
export function layOutMap(): void {
  fireEvent(screen.getByTestId('map-container'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
}

export const getMapProps = () =>
  screen.getByTestId('map').props as MapViewProps;

export const getOverlay = (overlayId: string) =>
  getMapProps().overlays.find(({ id }) => id === overlayId)!;
