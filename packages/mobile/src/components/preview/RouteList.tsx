// The route options that the driver may take, or their skeleton.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSchedule } from '../../helpers/planning/plannedTime';
import { findRouteAdvantage } from '../../helpers/planning/routeComparison';
import { SECOND_MS } from '../../helpers/units';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Route } from '../../services/api.generated';
import {
  routeSelected,
  selectIsLoadingRoutes,
  selectPlannedTime,
  selectRoutes,
  selectSelectedRoute,
} from '../../store/planning/planSlice';
import { opacities, spacing } from '../../theme';
import { ListSkeleton } from '../lists/ListSkeleton';
import { RouteCard } from './RouteCard';

export function RouteList() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatTime } = useFormatter();
  const nowMs = useCurrentTime();
  const routes = useAppSelector(selectRoutes);
  const selectedRoute = useAppSelector(selectSelectedRoute);
  const plannedTime = useAppSelector(selectPlannedTime);
  const isLoading = useAppSelector(selectIsLoadingRoutes);

  function formatRouteTime(route: Route): string {
    if (!plannedTime) return formatTime(nowMs + route.durationS * SECOND_MS);
    const { departAtMs, arriveAtMs } = getSchedule(route);
    return plannedTime.kind === 'arriveBy'
      ? t('preview.leaveAtTime', { time: formatTime(departAtMs) })
      : formatTime(arriveAtMs);
  }

  if (routes.length === 0) return isLoading ? <ListSkeleton /> : null;
  return (
    <View
      role="radiogroup"
      aria-label={t('preview.routeOptions')}
      aria-busy={isLoading}
      style={[styles.list, isLoading && styles.outdated]}
    >
      {routes.map(route => (
        <RouteCard
          key={route.id}
          route={route}
          timeText={formatRouteTime(route)}
          advantage={findRouteAdvantage(route, routes)}
          isSelected={route === selectedRoute}
          onPress={() => dispatch(routeSelected(route.id))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  outdated: { opacity: opacities.pressed },
});
