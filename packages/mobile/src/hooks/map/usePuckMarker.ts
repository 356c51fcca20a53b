// The marker of the driver's own position.

import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { FIX_ANIMATION_MS, type MapCamera } from '../../components/map/camera';
import { MARKER_SCALE } from '../../components/map/overlays/features';
import type { AnimatedMarker } from '../../platform/map/types';
import type { LatLng } from '../../services/api.generated';

/** Seen from above, the arrow is smaller than under a pitched camera. */
const OVERHEAD_ARROW_SCALE = 0.6;

export interface Puck {
  position: LatLng;
  headingDeg?: number | null;
  variant: 'dot' | 'arrow';
}

export function usePuckMarker(
  puck: Puck | null,
  camera: MapCamera | null
): AnimatedMarker | null {
  const isMotionReduced = useReducedMotion();
  const { lat, lng } = puck?.position ?? {};
  const variant = puck?.variant;
  const isHeadingUp =
    camera !== null &&
    'center' in camera &&
    camera.isFollowing === true &&
    camera.headingDeg !== undefined;
  // A heading-up camera turns under the arrow, which keeps pointing up.
  const headingDeg = isHeadingUp ? null : (puck?.headingDeg ?? null);

  return useMemo(() => {
    if (lat === undefined || lng === undefined) return null;
    const isOverheadArrow = variant === 'arrow' && !isHeadingUp;
    return {
      position: { lat, lng },
      imageName: `puck_${variant}`,
      scale: MARKER_SCALE * (isOverheadArrow ? OVERHEAD_ARROW_SCALE : 1),
      headingDeg,
      durationMs: isMotionReduced ? 0 : FIX_ANIMATION_MS,
    };
  }, [lat, lng, variant, headingDeg, isHeadingUp, isMotionReduced]);
}
