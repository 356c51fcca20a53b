// The map of a screen: it shows the live alerts of its viewport, opens Alert
// Detail, and stops updating while another screen covers it.

import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEnabledHazards } from '../../hooks/map/useEnabledHazards';
import { useIsScreenVisible } from '../../hooks/map/useIsScreenVisible';
import { useOpenRouteParams } from '../../hooks/map/useOpenRouteParams';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { BoundingBox } from '../../services/api.generated';
import { viewportChanged } from '../../store/alerts/live/realtimeSlice';
import { selectVisibleReports } from '../../store/alerts/selectors';
import { mapSizes } from '../../theme/map';
import { RoadMap, type RoadMapProps } from './RoadMap';

const SELECTED_REPORT_ZOOM = 16;

const PausableRoadMap = memo<RoadMapProps & { isPaused: boolean }>(
  RoadMap,
  (previous, next) => previous.isPaused && next.isPaused
);

/** `reports` defaults to every alert that the driver's settings allow. */
export function LiveMap(props: RoadMapProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isVisible = useIsScreenVisible();
  const openReportId = useOpenRouteParams('AlertDetail')?.reportId;
  const visibleReports = useAppSelector(selectVisibleReports);
  const reports = props.reports ?? visibleReports;
  const openReport = reports.find(({ id }) => id === openReportId);
  const hazards = useEnabledHazards(props.hazards ?? props.route?.hazards);
  const subscribeToArea = useCallback(
    (bounds: BoundingBox) => dispatch(viewportChanged(bounds)),
    [dispatch]
  );

  return (
    <PausableRoadMap
      {...props}
      isPaused={!isVisible}
      showsTraffic={props.showsTraffic && isVisible}
      hazards={hazards}
      reports={reports}
      selectedReportId={openReportId}
      onAreaChange={isVisible ? subscribeToArea : undefined}
      onPressReport={reportId =>
        navigation.navigate('AlertDetail', { reportId })
      }
      {...(openReport && {
        camera: { center: openReport, zoom: SELECTED_REPORT_ZOOM },
        padding: {
          top: insets.top + mapSizes.boundsMargin.top,
          bottom: insets.bottom + mapSizes.alertSheetHeight,
        },
      })}
    />
  );
}
