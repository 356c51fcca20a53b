// Uploads a consenting driver's fixes, which become live traffic for others.

import { measureDistanceM } from '../../../guidance/geometry';
import { SECOND_MS } from '../../../helpers/units';
import type { Fix } from '../../../platform/types';
import { api, type LatLng } from '../../../services/api.generated';
import { selectUser } from '../../account/sessionSlice';
import { selectIsOnline } from '../../device/deviceSlice';
import type { AppThunk, RootState, StartListening } from '../../types';
import { selectActiveDrive, type ActiveDrive } from '../driveSlice';
import { fixReceived } from '../locationSlice';

const PRIVACY_RADIUS_M = 300;
const BATCH_DURATION_MS = 30 * SECOND_MS;
const MIN_BATCH_FIX_COUNT = 2;
const MAX_ACCURACY_M = 30;

const selectSharedDrive = (state: RootState): ActiveDrive | null =>
  selectUser(state)?.shareLocation ? selectActiveDrive(state) : null;

const isPrivate = (fix: Fix, privatePlaces: LatLng[]): boolean =>
  privatePlaces.some(place => measureDistanceM(fix, place) <= PRIVACY_RADIUS_M);

/** A failed batch is not retried, because it describes traffic only briefly. */
const uploadBatch =
  (batch: Fix[], privatePlaces: LatLng[]): AppThunk =>
  (dispatch, getState) => {
    const fixes = batch
      .filter(fix => !isPrivate(fix, privatePlaces))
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
  // It only grows during a drive, because a reroute drops the stops already reached.
  const privatePlaces = new Set<LatLng>();

  startListening({
    predicate: (_, state, previousState) =>
      selectSharedDrive(state) !== selectSharedDrive(previousState),
    effect(_, { getOriginalState, getState }) {
      const drive = selectSharedDrive(getState());
      if (drive?.id !== selectSharedDrive(getOriginalState())?.id) {
        batch = [];
        privatePlaces.clear();
      }
      if (!drive) return;
      const { origin, startPosition, plan } = drive;
      [origin, startPosition, plan.destination, ...plan.stops].forEach(place =>
        privatePlaces.add(place)
      );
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
      dispatch(uploadBatch(batch, [...privatePlaces]));
      // Consecutive batches share a fix, so that no stretch lies between them.
      batch = [fix];
    },
  });
}
