// The latest camera move. It is a new object only when the camera should move.

import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import {
  computeCameraMove,
  type MapCamera,
  type MapSize,
} from '../../components/map/camera';
import type { CameraMove, MapPadding } from '../../platform/map/types';
import type { LatLng } from '../../services/api.generated';

export function useCameraMove(
  camera: MapCamera | null,
  padding: MapPadding,
  size: MapSize | null
) {
  const isMotionReduced = useReducedMotion();
  const [cameraMove, setCameraMove] = useState<CameraMove | null>(null);
  const [appliedKey, setAppliedKey] = useState<string | null>(null);

  function createMove(target: MapCamera | null): CameraMove | null {
    if (!target || !size) return null;
    const move = computeCameraMove(target, padding, size);
    return isMotionReduced ? { ...move, durationMs: 0 } : move;
  }

  const requestedMove = createMove(camera);
  const requestedKey = requestedMove && JSON.stringify(requestedMove);
  if (requestedKey !== appliedKey) {
    setAppliedKey(requestedKey);
    if (requestedMove) setCameraMove(requestedMove);
  }

  return {
    cameraMove,
    moveCamera: (center: LatLng, zoom: number) =>
      setCameraMove(createMove({ center, zoom })),
  };
}
