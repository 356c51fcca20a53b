// The car's speed beside the limit, red while the warning lasts, under a notice
// of the next limit. It works with and without a route.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { convertSpeed } from '../../helpers/units';
import { useDistanceAhead } from '../../hooks/drive/useDistanceAhead';
import { useDriveLayout } from '../../hooks/drive/useDriveLayout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import type { SpeedLimitInterval } from '../../services/api.generated';
import { selectFix } from '../../store/driving/locationSlice';
import {
  selectIsGpsLost,
  selectIsSpeeding,
  selectLimitChange,
  selectRoadPath,
  selectSpeedLimit,
} from '../../store/driving/selectors';
import { radii, shadows, spacing } from '../../theme';
import { driveColors, driveSizes, driveTypography } from '../../theme/drive';
import { AppText } from '../base/AppText';
import { hasRectangularSigns, LimitSign } from './LimitSign';

export function Speedometer() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { units, speedUnit } = useFormatter();
  const size = useDriveLayout().isCompact
    ? driveSizes.limitSignCompact
    : driveSizes.limitSign;
  const country = useAppSelector(state => selectRoadPath(state)?.country ?? '');
  const limit = useAppSelector(selectSpeedLimit);
  const nextLimit = useAppSelector(selectLimitChange);
  const isSpeeding = useAppSelector(selectIsSpeeding);
  const speed = useAppSelector(state => {
    const fix = selectIsGpsLost(state) ? null : selectFix(state);
    return fix && Math.round(convertSpeed(fix.speedMps ?? 0, units));
  });
  const warning = isSpeeding ? t('drive.speed.warning') : null;
  useAnnouncement(warning);

  const labels = [
    speed === null
      ? t('drive.speed.unknown')
      : t('drive.speed.current', { speed, unit: speedUnit }),
    limit && t('drive.speed.limit', { limit: limit.value }),
    warning,
  ];
  return (
    <View style={styles.column}>
      {nextLimit && <LimitChangeNotice limit={nextLimit} country={country} />}
      <View
        accessible
        role="img"
        aria-label={labels.filter(Boolean).join('. ')}
        style={[
          styles.pill,
          styles.gauge,
          hasRectangularSigns(country) && styles.squared,
          { backgroundColor: isSpeeding ? driveColors.speeding : colors.card },
        ]}
      >
        {limit && (
          <LimitSign
            limit={limit}
            country={country}
            units={units}
            size={size}
          />
        )}
        <View style={[styles.readout, { minWidth: size, minHeight: size }]}>
          <AppText
            tabular
            color={isSpeeding ? 'onPrimary' : 'text'}
            style={driveTypography.figure}
          >
            {speed ?? '–'}
          </AppText>
          <AppText
            variant="badge"
            color={isSpeeding ? 'onPrimary' : 'secondaryText'}
          >
            {speedUnit}
          </AppText>
        </View>
      </View>
    </View>
  );
}

function LimitChangeNotice({
  limit,
  country,
}: {
  limit: SpeedLimitInterval;
  country: string;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { units } = useFormatter();
  const distance = useDistanceAhead(limit.startM);
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('drive.speed.limitAhead', { limit: limit.value, distance })}
      entering={FadeIn}
      style={[
        styles.pill,
        styles.notice,
        hasRectangularSigns(country) && styles.squared,
        { backgroundColor: colors.card },
      ]}
    >
      <LimitSign
        limit={limit}
        country={country}
        units={units}
        size={driveSizes.limitSignSmall}
      />
      <AppText variant="label" tabular>
        {t('drive.speed.inDistance', { distance })}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'none' },
  pill: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
  },
  squared: { borderRadius: radii.md },
  gauge: { gap: spacing.xs, padding: driveSizes.gaugePadding },
  notice: { gap: spacing.sm, padding: spacing.xs, paddingRight: spacing.md },
  readout: {
    alignItems: 'center',
    justifyContent: 'center',
  },
});
