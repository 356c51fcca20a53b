// The whole route as one bar: driven in gray, and ahead in its traffic colors.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { useAppSelector } from '../../../hooks/useStore';
import { selectActiveDrive } from '../../../store/driving/driveSlice';
import { selectRouteOffsetM } from '../../../store/driving/selectors';
import {
  borderWidths,
  palette,
  radii,
  shadows,
  trafficColors,
} from '../../../theme';
import { driveSizes } from '../../../theme/drive';

export function TripBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const drive = useAppSelector(selectActiveDrive);
  const previousM = drive?.previousDistanceM ?? 0;
  const totalM = Math.max(1, previousM + (drive?.plan.route.distanceM ?? 0));
  const toPercent = (offsetM: number) => (100 * (previousM + offsetM)) / totalM;
  const drivenPercent = useAppSelector(state =>
    Math.round(toPercent(selectRouteOffsetM(state)))
  );
  const delays = drive?.plan.route.traffic.filter(
    ({ level }) => level !== 'free'
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('drive.trip.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={drivenPercent}
      style={styles.container}
    >
      <View style={[styles.track, { backgroundColor: colors.route }]}>
        {delays?.map(({ startM, endM, level }) => (
          <View
            key={startM}
            style={[
              styles.section,
              {
                left: `${toPercent(startM)}%`,
                right: `${100 - toPercent(endM)}%`,
                backgroundColor: trafficColors[level],
              },
            ]}
          />
        ))}
        <View
          style={[
            styles.section,
            { width: `${drivenPercent}%`, backgroundColor: colors.border },
          ]}
        />
      </View>
      <View
        style={[
          styles.marker,
          { left: `${drivenPercent}%`, backgroundColor: colors.route },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    height: driveSizes.tripBarMarker,
    justifyContent: 'center',
    marginHorizontal: driveSizes.tripBarMarker / 2,
  },
  track: {
    height: driveSizes.tripBarHeight,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  section: { position: 'absolute', top: 0, bottom: 0 },
  marker: {
    ...shadows.raised,
    position: 'absolute',
    width: driveSizes.tripBarMarker,
    height: driveSizes.tripBarMarker,
    marginLeft: -driveSizes.tripBarMarker / 2,
    borderRadius: radii.pill,
    borderWidth: borderWidths.thick,
    borderColor: palette.white,
  },
});
