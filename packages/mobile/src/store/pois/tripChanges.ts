// Adds a POI to the previewed or the driven trip, or starts a drive to it.

import { decodePath, projectOnPath } from '../../guidance/geometry';
import { getPoiName } from '../../helpers/pois/poiText';
import { pickPosition } from '../../helpers/positions';
import { i18n } from '../../locales/i18n';
import type {
  LatLng,
  Poi,
  Route,
  SearchResult,
} from '../../services/api.generated';
import {
  selectActiveRoute,
  selectDriveItinerary,
  selectIsDriving,
} from '../driving/driveSlice';
import { changeDriveItinerary, startDrive } from '../driving/driveThunks';
import { selectTripSummary } from '../driving/guidanceSlice';
import { selectRouteOffsetM } from '../driving/selectors';
import { planDirectDrive } from '../planning/planDirectDrive';
import {
  destinationReplaced,
  MAX_STOP_COUNT,
  selectItinerary,
  selectSelectedRoute,
  stopsChanged,
} from '../planning/planSlice';
import { toastShown } from '../toastSlice';
import type { AppThunk, RootState } from '../types';

export const selectTripRoute = (state: RootState): Route | null =>
  selectActiveRoute(state) ?? selectSelectedRoute(state);

export const selectTripItinerary = (state: RootState) =>
  selectDriveItinerary(state) ?? selectItinerary(state);

export const selectIsTripFull = (state: RootState): boolean =>
  selectTripItinerary(state).stops.length >= MAX_STOP_COUNT;

export const selectTripOffsetM = (state: RootState): number =>
  selectIsDriving(state) ? selectRouteOffsetM(state) : 0;

const toPlace = (poi: Poi): SearchResult => ({
  ...pickPosition(poi),
  name: getPoiName(poi),
  address: poi.address,
  category: poi.kind,
});

/** Inserts the stop where the route passes it. Resolves with whether it did. */
export const addPoiAsStop =
  (poi: Poi): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const state = getState();
    const route = selectTripRoute(state);
    if (!route) return false;
    const path = decodePath(route.geometry);
    const getOffsetM = (position: LatLng) =>
      projectOnPath(path, position, selectTripOffsetM(state)).offsetM;

    const stops = [...selectTripItinerary(state).stops];
    const index = stops.findIndex(stop => getOffsetM(stop) > getOffsetM(poi));
    stops.splice(index === -1 ? stops.length : index, 0, toPlace(poi));
    if (selectIsDriving(state))
      return dispatch(changeDriveItinerary({ stops }));
    dispatch(stopsChanged(stops));
    return true;
  };

/** Resolves with whether the destination changed. */
export const setPoiAsDestination =
  (poi: Poi): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const destination = toPlace(poi);
    if (selectIsDriving(getState())) {
      return dispatch(changeDriveItinerary({ destination }));
    }
    dispatch(destinationReplaced(destination));
    return true;
  };

/** Continues from the arrival summary. Rejects when the route request fails. */
export const driveToParking =
  (lot: Poi): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const result = await dispatch(planDirectDrive(toPlace(lot)));
    const isDismissed = selectTripSummary(getState()) === null;
    if (isDismissed) return;
    switch (result.status) {
      case 'planned':
        dispatch(startDrive(result.drive));
        break;
      case 'noFix':
        dispatch(toastShown(i18n.t('drive.gpsLost.title'), 'error'));
        break;
      case 'passRequired':
        dispatch(toastShown(i18n.t('preview.passNeeded'), 'error'));
        break;
      case 'failed':
        throw result.error;
    }
  };
