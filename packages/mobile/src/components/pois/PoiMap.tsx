// The trip on the map, with a label for each stop that shows its price or power.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { measureDistanceM } from '../../guidance/geometry';
import { formatPoiFigure } from '../../helpers/pois/poiText';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import type { MapPadding } from '../../platform/map/types';
import type { LatLng, Poi, Report } from '../../services/api.generated';
import { selectFix } from '../../store/driving/locationSlice';
import { selectPoiFilters } from '../../store/pois/poiFiltersSlice';
import {
  selectTripItinerary,
  selectTripOffsetM,
  selectTripRoute,
} from '../../store/pois/tripChanges';
import { computeBounds } from '../map/camera';
import { LiveMap } from '../map/LiveMap';

const SELECTED_POI_ZOOM = 14.5;
/** The area that the destination's pin needs, relative to the fitted bounds. */
const PIN_RADIUS_RATIO = 0.2;
const NO_REPORTS: Report[] = [];

interface PoiMapProps {
  /** In the list's order. The first is highlighted unless one is selected. */
  pois: Poi[];
  selectedPoi?: Poi;
  /** Stay in view together with `pois`. Must not be empty. */
  contextPoints: LatLng[];
  padding: Partial<MapPadding>;
  onPressPoi(poiId: string): void;
}

export function PoiMap({
  pois,
  selectedPoi,
  contextPoints,
  padding,
  onPressPoi,
}: PoiMapProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const filters = useAppSelector(selectPoiFilters);
  const route = useAppSelector(selectTripRoute);
  const { stops, destination } = useAppSelector(selectTripItinerary);
  const drivenM = useAppSelector(selectTripOffsetM);
  const fix = useAppSelector(selectFix);

  const bounds = useMemo(
    () => computeBounds([...contextPoints, ...pois]),
    [contextPoints, pois]
  );
  const labels = useMemo(() => {
    const [west, south, east, north] = bounds;
    const pinRadiusM =
      PIN_RADIUS_RATIO *
      measureDistanceM({ lat: south, lng: west }, { lat: north, lng: east });
    const wouldCoverPin = (poi: Poi) =>
      destination !== null &&
      poi.lat < destination.lat &&
      measureDistanceM(poi, destination) < pinRadiusM;
    return (
      pois
        .map(poi => ({ poi, figure: formatPoiFigure(poi, filters, formatter) }))
        // Where labels collide the earlier one stays, so a figure comes first.
        .sort((first, second) => Number(!first.figure) - Number(!second.figure))
        .map(({ poi, figure }) => ({
          id: poi.id,
          position: poi,
          text: figure ?? t(`pois.kinds.${poi.kind}`),
          isSelected: poi === (selectedPoi ?? pois[0]),
          isBelow: wouldCoverPin(poi),
        }))
    );
  }, [bounds, destination, pois, selectedPoi, filters, formatter, t]);

  return (
    <LiveMap
      camera={
        selectedPoi
          ? { center: selectedPoi, zoom: SELECTED_POI_ZOOM }
          : { bounds }
      }
      padding={padding}
      route={route}
      drivenM={drivenM}
      stops={stops}
      destination={destination}
      labels={labels}
      reports={NO_REPORTS}
      puck={fix && { position: fix, variant: 'dot' }}
      onPressLabel={onPressPoi}
    />
  );
}
