// Uploads a consenting driver's fixes, which become live traffic for others.

import { measureDistanceM } from '../../../guidance/geometry';
import { SECOND_MS } from '../../../helpers/units';
import type { Fix } from '../../../platform/types';
import { api, type LatLng } from '../../../services/api.generated';
import { selectUser } from '../../account/sessionSlice';
import { selectIsOnline } from '../../device/deviceSlice';
import type { AppThunk, RootState, StartListening } from '../../types';
import {
  listWaypoints,
  selectActiveDrive,
  type ActiveDrive,
} from '../driveSlice';
import { fixReceived } from '../locationSlice';

const PRIVACY_RADIUS_M = 300;
const BATCH_DURATION_MS = 30 * SECOND_MS;
const MIN_BATCH_FIX_COUNT = 2;
const MAX_ACCURACY_M = 30;

const selectSharedDrive = (state: RootState): ActiveDrive | null =>
  selectUser(state)?.shareLocation ? selectActiveDrive(state) : null;

function selectPrivatePositions(state: RootState): LatLng[] {
  const { active, formerWaypoints } = state.drive;
  if (!active) return [];
  return [
    active.origin,
    active.startPosition,
    ...listWaypoints(active.plan),
    ...formerWaypoints,
  ];
}

const isPrivate = (fix: Fix, privatePositions: LatLng[]): boolean =>
  privatePositions.some(
    position => measureDistanceM(fix, position) <= PRIVACY_RADIUS_M
  );

/** A failed batch is not retried, because it describes traffic only briefly. */
const uploadBatch =
  (batch: Fix[]): AppThunk =>
  (dispatch, getState) => {
    const privatePositions = selectPrivatePositions(getState());
    const fixes = batch
      .filter(fix => !isPrivate(fix, privatePositions))
      .map(({ lat, lng, timestampMs }) => ({
        lat,
        lng,
        recordedAt: new Date(timestampMs).toISOString(),
      }));
    if (fixes.length < MIN_BATCH_FIX_COUNT || !selectIsOnline(getState()))
      return;
    void dispatch(
      api.endpoints.uploadProbes.initiate(
        { probeBatch: { fixes } },
        { track: false }
      )
    );
  };

export function addProbeListeners(startListening: StartListening): void {
  let batch: Fix[] = [];

  startListening({
    predicate: (_, state, previousState) =>
      selectSharedDrive(state)?.id !== selectSharedDrive(previousState)?.id,
    effect() {
      batch = [];
    },
  });

  startListening({
    actionCreator: fixReceived,
    effect({ payload: fix }, { dispatch, getState }) {
      if (!selectSharedDrive(getState()) || fix.accuracyM > MAX_ACCURACY_M)
        return;
      batch.push(fix);
      const [firstFix = fix] = batch;
      if (fix.timestampMs - firstFix.timestampMs < BATCH_DURATION_MS) return;
      dispatch(uploadBatch(batch));
      // Consecutive batches share a fix, so that no stretch lies between them.
      batch = [fix];
    },
  });
}
