// Home and Work with their live durations, or the prompt to add each.

import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLACE_KIND_ICONS } from '../../../config/account';
import { measureDistanceM } from '../../../guidance/geometry';
import {
  isRouteAllowed,
  isRouteSlow,
} from '../../../helpers/planning/routeComparison';
import { toDestination } from '../../../helpers/planning/savedPlaces';
import { useAddSavedPlace } from '../../../hooks/account/useAddSavedPlace';
import { useSavedPlaces } from '../../../hooks/account/useSavedPlaces';
import { useCoarsePosition } from '../../../hooks/planning/useCoarsePosition';
import { useOpenPreview } from '../../../hooks/planning/useOpenPreview';
import { useRouteRequest } from '../../../hooks/planning/useRouteRequest';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  useFindRoutesQuery,
  type SavedPlace,
} from '../../../services/api.generated';
import { REFRESH_INTERVAL_MS } from '../../../store/planning/routeListeners';
import { fonts, sizes, spacing } from '../../../theme';
import { mapSizes } from '../../../theme/map';
import { AppText } from '../../base/AppText';
import { IconBadge } from '../../base/IconBadge';
import { Touchable } from '../../controls/Touchable';

const ARRIVED_DISTANCE_M = 150;
const COMMUTE_KINDS = ['home', 'work'] as const;

export function CommuteShortcuts() {
  const { t } = useTranslation();
  const addPlace = useAddSavedPlace();
  const openPreview = useOpenPreview();
  const savedPlaces = useSavedPlaces();

  function renderShortcut(kind: (typeof COMMUTE_KINDS)[number]) {
    const place = savedPlaces[kind];
    return (
      <Shortcut
        key={kind}
        icon={PLACE_KIND_ICONS[kind]}
        title={place?.label ?? t(`places.add.${kind}`)}
        onPress={
          place ? () => openPreview(toDestination(place)) : () => addPlace(kind)
        }
      >
        {place ? (
          <LiveDuration key={place.id} place={place} />
        ) : (
          t('map.addHint')
        )}
      </Shortcut>
    );
  }

  return <View style={styles.row}>{COMMUTE_KINDS.map(renderShortcut)}</View>;
}

interface ShortcutProps {
  icon: string;
  title: string;
  onPress(): void;
}

function Shortcut({
  icon,
  title,
  onPress,
  children,
}: PropsWithChildren<ShortcutProps>) {
  return (
    <Touchable onPress={onPress} style={styles.shortcut}>
      <IconBadge icon={icon} />
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" color="secondaryText" numberOfLines={2}>
          {children}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Shows the address instead while the duration is unknown or out of date. */
function LiveDuration({ place }: { place: SavedPlace }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const isFocused = useIsFocused();
  const position = useCoarsePosition();
  const routeRequest = useRouteRequest({
    origin: null,
    destination: toDestination(place),
    stops: [],
    plannedTime: null,
  });
  const hasArrived =
    position !== null && measureDistanceM(position, place) < ARRIVED_DISTANCE_M;
  const { data, isError } = useFindRoutesQuery(
    routeRequest && isFocused && !hasArrived ? { routeRequest } : skipToken,
    { pollingInterval: REFRESH_INTERVAL_MS, refetchOnMountOrArgChange: true }
  );
  const route = data?.routes.find(isRouteAllowed);

  if (hasArrived) return t('map.youAreHere');
  if (!route || isError) return place.address;
  const isSlow = isRouteSlow(route);
  return (
    <>
      <AppText
        variant="detail"
        color={isSlow ? 'warning' : 'success'}
        style={styles.duration}
      >
        {formatDuration(route.durationS)}
      </AppText>
      {isSlow && ` · ${t('map.slow')}`}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    flexBasis: mapSizes.shortcutMinWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
  },
  text: { flex: 1 },
  duration: { fontFamily: fonts.semiBold },
});
