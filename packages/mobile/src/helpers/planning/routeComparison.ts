// Compares route options with each other.

import type { Route } from '../../services/api.generated';

const MIN_NOTICEABLE_DURATION_S = 60;
const SLOW_DELAY_RATIO = 0.15;

export const isRouteAllowed = (route: Route): boolean =>
  route.missingPassTypes.length === 0;

export const hasNoticeableDelay = (route: Route): boolean =>
  route.trafficDelayS >= MIN_NOTICEABLE_DURATION_S;

export const isRouteSlow = (route: Route): boolean =>
  hasNoticeableDelay(route) &&
  route.trafficDelayS >= SLOW_DELAY_RATIO * route.durationS;

/** `routes` is sorted by duration. */
export function findRouteAdvantage(
  route: Route,
  routes: Route[]
): 'fastest' | 'shortest' | null {
  if (routes.length < 2) return null;
  if (route === routes[0]) return 'fastest';
  const isShortest = routes.every(
    other => other === route || other.distanceM > route.distanceM
  );
  return isShortest ? 'shortest' : null;
}

export interface HiddenRoute {
  missingPassTypes: string[];
  /** Null when it saves no noticeable time or no other route exists. */
  savingS: number | null;
  hasAlternative: boolean;
}

/** Describes the fastest route that lacks a pass. `routes` is sorted by duration. */
export function findHiddenRoute(routes: Route[]): HiddenRoute | null {
  const hidden = routes.find(route => !isRouteAllowed(route));
  if (!hidden) return null;
  const allowed = routes.find(isRouteAllowed);
  const savingS = allowed ? allowed.durationS - hidden.durationS : 0;
  return {
    missingPassTypes: hidden.missingPassTypes,
    savingS: savingS >= MIN_NOTICEABLE_DURATION_S ? savingS : null,
    hasAlternative: allowed !== undefined,
  };
}
