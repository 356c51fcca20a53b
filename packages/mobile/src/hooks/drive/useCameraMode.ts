// Whether Drive's camera follows the car, shows the route or stays where the
// driver moved it. While the car moves, `free` reverts to `following` after
// `RECENTER_DELAY_MS`.

import { useEffect, useState } from 'react';
import { STOPPED_SPEED_MPS } from '../../guidance/tracking';
import { SECOND_MS } from '../../helpers/units';
import { selectGuidance } from '../../store/driving/guidanceSlice';
import { useAppSelector } from '../useStore';

const RECENTER_DELAY_MS = 15 * SECOND_MS;

export type CameraMode = 'following' | 'overview' | 'free';

export function useCameraMode(): [CameraMode, (mode: CameraMode) => void] {
  // Each choice is a new object, so that another pan restarts the delay.
  const [choice, setChoice] = useState<{ mode: CameraMode }>({
    mode: 'following',
  });
  const isMoving = useAppSelector(
    state => selectGuidance(state).tracking.speedMps >= STOPPED_SPEED_MPS
  );
  useEffect(() => {
    if (choice.mode !== 'free' || !isMoving) return;
    const timer = setTimeout(
      () => setChoice({ mode: 'following' }),
      RECENTER_DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [choice, isMoving]);
  return [choice.mode, mode => setChoice({ mode })];
}
