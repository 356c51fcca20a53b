// Whether the app is in the foreground, and only sheets cover the calling screen.

import { useNavigationState, useRoute } from '@react-navigation/native';
import type { RootRoutes } from '../../navigation/types';
import { selectIsForeground } from '../../store/device/deviceSlice';
import { useAppSelector } from '../useStore';

/** The routes that `RootStack` presents as transparent modals. */
const SHEET_ROUTES: string[] = [
  'Menu',
  'DepartureTime',
  'DroppedPin',
  'Report',
  'AlertDetail',
] satisfies (keyof RootRoutes)[];

export function useIsScreenVisible(): boolean {
  const { key } = useRoute();
  const isForeground = useAppSelector(selectIsForeground);
  const topScreenKey = useNavigationState(
    state =>
      state.routes.filter(({ name }) => !SHEET_ROUTES.includes(name)).at(-1)
        ?.key
  );
  return isForeground && topScreenKey === key;
}
