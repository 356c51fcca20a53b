// The next maneuver: its arrow, distance and road, above its lanes or the
// maneuver that follows it.

import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import { useTheme } from '../../../context/ThemeContext';
import { isArrivalStep } from '../../../guidance/course';
import { roundDistance } from '../../../helpers/units';
import { useDriveLayout } from '../../../hooks/drive/useDriveLayout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppSelector } from '../../../hooks/useStore';
import type { DrivingSide } from '../../../services/api.generated';
import {
  selectActiveRoute,
  selectDriveItinerary,
} from '../../../store/driving/driveSlice';
import {
  selectFollowUp,
  selectIsOffRoute,
  selectLanes,
  selectManeuverDistanceM,
  selectNextManeuver,
} from '../../../store/driving/selectors';
import { palette, radii, shadows, sizes, spacing } from '../../../theme';
import { driveColors, driveSizes, driveTypography } from '../../../theme/drive';
import { getManeuverShape } from '../../../theme/maneuverShapes';
import { AppText } from '../../base/AppText';
import { ArrowIcon } from './ArrowIcon';
import { LaneArrows } from './LaneArrows';

export function ManeuverBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact } = useDriveLayout();
  const step = useAppSelector(selectNextManeuver);
  const itinerary = useAppSelector(selectDriveItinerary);
  const drivingSide = useAppSelector(
    state => selectActiveRoute(state)?.drivingSide
  );
  const isOffRoute = useAppSelector(selectIsOffRoute);
  useAnnouncement(step?.spokenText ?? null);
  if (!step || !itinerary || !drivingSide) return null;

  const nextPlace = itinerary.stops[0] ?? itinerary.destination;
  const name = isArrivalStep(step)
    ? nextPlace.name
    : step.roadName || step.instruction;
  return (
    <View
      role="region"
      aria-label={t('drive.nextManeuver')}
      style={[
        styles.banner,
        { backgroundColor: isOffRoute ? palette.slate : colors.maneuverBanner },
      ]}
    >
      <Animated.View
        key={step.startM}
        entering={FadeIn}
        style={[styles.main, isCompact && styles.compactMain]}
      >
        <View
          accessible
          role="img"
          aria-label={step.spokenText ?? step.instruction}
        >
          <ArrowIcon
            shape={getManeuverShape(step, drivingSide)}
            size={
              isCompact
                ? driveSizes.maneuverIconCompact
                : driveSizes.maneuverIcon
            }
          />
        </View>
        <View style={styles.text}>
          <ManeuverDistance isCompact={isCompact} />
          <AppText
            variant={isCompact ? 'button' : 'driveStreet'}
            color="onPrimary"
            numberOfLines={2}
          >
            {name}
          </AppText>
        </View>
      </Animated.View>
      <ManeuverHint drivingSide={drivingSide} />
    </View>
  );
}

function ManeuverDistance({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const { formatNumber, units } = useFormatter();
  const { value, unit } = useAppSelector(
    state => roundDistance(selectManeuverDistanceM(state), units),
    shallowEqual
  );
  const variant = isCompact ? 'screenTitle' : 'driveDistance';
  return (
    <AppText variant={variant} color="onPrimary" tabular numberOfLines={1}>
      {value === 0 ? t('drive.now') : formatNumber(value)}
      {value > 0 && (
        <AppText
          variant={variant}
          color="onPrimary"
          style={driveTypography.distanceUnit}
        >
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}

function ManeuverHint({ drivingSide }: { drivingSide: DrivingSide }) {
  const { t } = useTranslation();
  const lanes = useAppSelector(selectLanes);
  const followUp = useAppSelector(selectFollowUp);
  if (lanes) {
    return (
      <Strip>
        <LaneArrows lanes={lanes} drivingSide={drivingSide} />
      </Strip>
    );
  }
  if (!followUp) return null;
  return (
    <Strip>
      <View
        accessible
        role="img"
        aria-label={t('drive.thenInstruction', {
          instruction: followUp.spokenText,
        })}
        style={styles.followUp}
      >
        <AppText variant="button" color="onPrimary">
          {t('drive.then')}
        </AppText>
        <ArrowIcon
          shape={getManeuverShape(followUp, drivingSide)}
          size={driveSizes.hintIcon}
        />
        <AppText color="onPrimary" numberOfLines={1} style={styles.text}>
          {followUp.roadName}
        </AppText>
      </View>
    </Strip>
  );
}

function Strip({ children }: PropsWithChildren) {
  return (
    <Animated.View entering={FadeIn} style={styles.strip}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: { ...shadows.floating, borderRadius: radii.sheet },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  compactMain: { gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1 },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: driveColors.bannerStrip,
  },
  followUp: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
