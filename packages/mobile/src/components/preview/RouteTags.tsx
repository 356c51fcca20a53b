// The small facts on a route's card: toll, passes, delay and alerts.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PASS_KIND_BADGES, PASS_KINDS } from '../../config/account';
import { getAlertLabel } from '../../helpers/reportLabels';
import { hasNoticeableDelay } from '../../helpers/planning/routeComparison';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import type { Route } from '../../services/api.generated';
import { selectIsAlertEnabled } from '../../store/alerts/selectors';
import { selectPlannedTime } from '../../store/planning/planSlice';
import { spacing } from '../../theme';
import { mapSizes } from '../../theme/map';
import { AppText } from '../base/AppText';
import { Tag } from '../base/Tag';
import { ReportBadge } from '../reports/ReportBadge';

const MAX_ALERT_ICON_COUNT = 3;

const getDelayCause = (route: Route) => route.delayCause?.type ?? 'traffic_jam';

export function TollTag({ route }: { route: Route }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { hasToll, tollCost, tollCurrency } = route;
  if (!hasToll) return <Tag tone="success" label={t('preview.noTolls')} />;
  if (tollCost === null || tollCurrency === null) {
    return <Tag label={t('preview.tollUnknown')} />;
  }
  const price = formatMoney(String(tollCost), tollCurrency);
  return <Tag label={t('preview.toll', { price })} />;
}

export function PassTags({ route }: { route: Route }) {
  const { t } = useTranslation();
  const kinds = PASS_KINDS.filter(kind =>
    route.requiresPassTypes.some(type => type.startsWith(`${kind}:`))
  );
  if (kinds.length === 0) return null;
  return (
    <View style={styles.row}>
      {kinds.map(kind => (
        <Tag
          key={kind}
          tone={kind === 'zone' ? 'warning' : 'neutral'}
          icon={PASS_KIND_BADGES[kind].icon}
          label={t(`preview.passBadges.${kind}`)}
        />
      ))}
    </View>
  );
}

export function DelayLine({ route }: { route: Route }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const plannedTime = useAppSelector(selectPlannedTime);
  if (!hasNoticeableDelay(route)) return null;
  const road = route.delayCause?.roadName;
  const isUsual = plannedTime && getDelayCause(route) === 'traffic_jam';
  const liveKey = road ? 'preview.delayOnRoad' : 'preview.delay';
  return (
    <AppText variant="detail" color="warning" numberOfLines={1}>
      {t(isUsual ? 'preview.usualDelay' : liveKey, {
        duration: formatDuration(route.trafficDelayS),
        cause: getAlertLabel(getDelayCause(route)),
        road,
      })}
    </AppText>
  );
}

/** The delay without words. The first of the alert icons gives its cause. */
export function DelayFigure({ route }: { route: Route }) {
  const { formatDuration } = useFormatter();
  if (!hasNoticeableDelay(route)) return null;
  return (
    <AppText variant="detail" color="warning">
      +{formatDuration(route.trafficDelayS)}
    </AppText>
  );
}

export function AlertIcons({ route }: { route: Route }) {
  const isAlertEnabled = useAppSelector(selectIsAlertEnabled);
  const types = [
    ...new Set([
      ...(hasNoticeableDelay(route) ? [getDelayCause(route)] : []),
      ...route.reports.map(({ type }) => type).filter(isAlertEnabled),
    ]),
  ].slice(0, MAX_ALERT_ICON_COUNT);
  if (types.length === 0) return null;
  return (
    <View
      role="img"
      aria-label={types.map(type => getAlertLabel(type)).join(', ')}
      style={styles.row}
    >
      {types.map(type => (
        <ReportBadge key={type} kind={type} size={mapSizes.routeAlertBadge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
