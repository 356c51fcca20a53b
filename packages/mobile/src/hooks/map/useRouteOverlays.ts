// The route lines. The part ahead is split in two, so that a GPS fix rebuilds
// only a short section, however long the route is.

import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import {
  buildAlternativesOverlay,
  buildDrivenOverlay,
  buildRouteSectionOverlay,
} from '../../components/map/overlays/routeOverlays';
import { buildTurnArrowOverlay } from '../../components/map/overlays/turnArrowOverlay';
import { useTheme } from '../../context/ThemeContext';
import { decodePath, type Path } from '../../guidance/geometry';
import type { MapOverlay } from '../../platform/map/types';
import type { Route, TrafficInterval } from '../../services/api.generated';
import { usePressableOverlay } from './usePressableOverlay';

const NEAR_SECTION_M = 1000;

export interface RouteLineProps {
  route?: Route | null;
  /** The offset up to which `route` is faded. */
  drivenM?: number;
  /** The offset of the turn that an arrow marks on `route`. */
  turnOffsetM?: number | null;
  alternatives?: Route[];
  onPressRoute?(routeId: string): void;
}

/**
 * The puck animates from the previous offset to `drivenM`, so the line starts at
 * the previous one. Otherwise a gap would open in front of the puck.
 */
function useLineStartM(path: Path | null, drivenM: number): number {
  const isMotionReduced = useReducedMotion();
  const [animation, setAnimation] = useState({
    path,
    fromM: drivenM,
    toM: drivenM,
  });
  if (animation.path !== path || animation.toM !== drivenM) {
    const fromM = animation.path === path ? animation.toM : drivenM;
    setAnimation({ path, fromM, toM: drivenM });
  }
  return isMotionReduced ? drivenM : animation.fromM;
}

function useSectionOverlay(
  id: string,
  path: Path | null,
  traffic: TrafficInterval[] | undefined,
  startM: number,
  endM: number
): MapOverlay {
  const theme = useTheme();
  return useMemo(() => {
    const section = { startM, endM };
    return buildRouteSectionOverlay(id, path, traffic ?? [], section, theme);
  }, [id, path, traffic, startM, endM, theme]);
}

export function useRouteOverlays({
  route,
  drivenM = 0,
  turnOffsetM = null,
  alternatives,
  onPressRoute,
}: RouteLineProps): MapOverlay[] {
  const theme = useTheme();
  const geometry = route?.geometry;
  const traffic = route?.traffic;
  const path = useMemo(
    () => (geometry ? decodePath(geometry) : null),
    [geometry]
  );

  const startM = useLineStartM(path, drivenM);
  const splitM = Math.ceil(startM / NEAR_SECTION_M) * NEAR_SECTION_M;
  const near = useSectionOverlay('route-near', path, traffic, startM, splitM);
  const far = useSectionOverlay('route', path, traffic, splitM, Infinity);
  const drivenPath = startM > 0 ? path : null;
  const driven = useMemo(
    () => buildDrivenOverlay(drivenPath, theme),
    [drivenPath, theme]
  );
  const turnArrow = useMemo(
    () => buildTurnArrowOverlay(path, turnOffsetM),
    [path, turnOffsetM]
  );

  const alternativeLines = useMemo(() => {
    const lines = (alternatives ?? []).map(alternative => ({
      id: alternative.id,
      path: decodePath(alternative.geometry),
    }));
    return buildAlternativesOverlay(lines, theme);
  }, [alternatives, theme]);
  const pressableAlternatives = usePressableOverlay(
    alternativeLines,
    ({ id }) => onPressRoute?.(id)
  );

  return useMemo(
    () => [pressableAlternatives, driven, far, near, turnArrow],
    [pressableAlternatives, driven, far, near, turnArrow]
  );
}
