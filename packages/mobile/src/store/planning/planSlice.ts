// The trip that Route Preview shows: its places, its time and its options.

import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { PlannedTime } from '../../helpers/planning/plannedTime';
import { isRouteAllowed } from '../../helpers/planning/routeComparison';
import type {
  LatLng,
  Route,
  RouteOptions,
  SearchResult,
} from '../../services/api.generated';
import type { ApiError } from '../../services/apiError';
import { plannedTripRemoved } from './plannedTripsSlice';

export const MAX_STOP_COUNT = 8;

export interface Itinerary {
  /** Null is the driver's position. */
  origin: SearchResult | null;
  /** Null while no trip is being planned. */
  destination: SearchResult | null;
  stops: SearchResult[];
}

interface PlanState {
  itinerary: Itinerary;
  /** Null is "Leave now". */
  plannedTime: PlannedTime | null;
  /** The planned Trip that this plan was opened from or saved as. */
  tripId: string | null;
  /** The last result for this itinerary. It stays when a request fails. */
  options: RouteOptions | null;
  /** The origin of the request that gave `options`. */
  requestedOrigin: LatLng | null;
  /** Null is the fastest route. */
  selectedRouteId: string | null;
  isLoading: boolean;
  error: ApiError | null;
}

export type Plan = Pick<PlanState, 'itinerary' | 'plannedTime' | 'tripId'>;

const initialState: PlanState = {
  itinerary: { origin: null, destination: null, stops: [] },
  plannedTime: null,
  tripId: null,
  options: null,
  requestedOrigin: null,
  selectedRouteId: null,
  isLoading: false,
  error: null,
};

const selectAllowedRoutes = createSelector(
  (state: PlanState) => state.options,
  options => options?.routes.filter(isRouteAllowed) ?? []
);

function findSelectedRoute(state: PlanState): Route | null {
  const routes = selectAllowedRoutes(state);
  const selected = routes.find(({ id }) => id === state.selectedRouteId);
  return selected ?? routes[0] ?? null;
}

function changeItinerary(state: PlanState, change: Partial<Itinerary>): void {
  state.itinerary = { ...state.itinerary, ...change };
  state.options = null;
  state.selectedRouteId = null;
}

export const planSlice = createSlice({
  name: 'plan',
  initialState,
  reducers: {
    /** Starts a new plan. */
    destinationChosen: (_, action: PayloadAction<SearchResult>) => ({
      ...initialState,
      itinerary: { ...initialState.itinerary, destination: action.payload },
    }),
    planOpened: (_, action: PayloadAction<Plan>) => ({
      ...initialState,
      ...action.payload,
    }),
    planClosed: () => initialState,
    planSaved(state, action: PayloadAction<{ tripId: string }>) {
      state.tripId = action.payload.tripId;
    },
    originChosen(state, action: PayloadAction<SearchResult | null>) {
      changeItinerary(state, { origin: action.payload });
    },
    destinationReplaced(state, action: PayloadAction<SearchResult>) {
      changeItinerary(state, { destination: action.payload });
    },
    stopAdded(state, action: PayloadAction<SearchResult>) {
      const stops = [...state.itinerary.stops, action.payload];
      if (stops.length <= MAX_STOP_COUNT) changeItinerary(state, { stops });
    },
    stopsChanged(state, action: PayloadAction<SearchResult[]>) {
      changeItinerary(state, { stops: action.payload });
    },
    plannedTimeChosen(state, action: PayloadAction<PlannedTime | null>) {
      state.plannedTime = action.payload;
    },
    routeSelected(state, action: PayloadAction<string>) {
      state.selectedRouteId = action.payload;
    },
    routesRequested(state) {
      state.isLoading = true;
      state.error = null;
    },
    routesReceived(
      state,
      action: PayloadAction<{ options: RouteOptions; origin: LatLng }>
    ) {
      const { options, origin } = action.payload;
      // Each response has new ids, so the driver's choice follows its road.
      const selectedVia = state.options?.routes.find(
        route => route.id === state.selectedRouteId
      )?.via;
      state.selectedRouteId =
        options.routes.find(route => route.via === selectedVia)?.id ?? null;
      state.options = options;
      state.requestedOrigin = origin;
      state.isLoading = false;
      state.error = null;
    },
    routesFailed(state, action: PayloadAction<ApiError>) {
      state.isLoading = false;
      state.error = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(plannedTripRemoved, (state, action) => {
      if (state.tripId === action.payload) state.tripId = null;
    }),
  selectors: {
    selectHasPlan: state => state.itinerary.destination !== null,
    selectItinerary: state => state.itinerary,
    selectPlannedTime: state => state.plannedTime,
    selectRouteOptions: state => state.options,
    /** The options for which the driver holds every pass. */
    selectRoutes: selectAllowedRoutes,
    selectSelectedRoute: findSelectedRoute,
    /** The selected route, unless it answers an earlier request. */
    selectCurrentRoute: state =>
      state.isLoading || state.error ? null : findSelectedRoute(state),
    selectIsLoadingRoutes: state => state.isLoading,
    selectRoutesError: state => state.error,
  },
});

export const {
  destinationChosen,
  planOpened,
  planClosed,
  planSaved,
  originChosen,
  destinationReplaced,
  stopAdded,
  stopsChanged,
  plannedTimeChosen,
  routeSelected,
  routesRequested,
  routesReceived,
  routesFailed,
} = planSlice.actions;

export const {
  selectHasPlan,
  selectItinerary,
  selectPlannedTime,
  selectRouteOptions,
  selectRoutes,
  selectSelectedRoute,
  selectCurrentRoute,
  selectIsLoadingRoutes,
  selectRoutesError,
} = planSlice.selectors;
