// One route option.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { Route } from '../../services/api.generated';
import { borderWidths, radii, spacing } from '../../theme';
import { mapColors } from '../../theme/map';
import { AppText } from '../base/AppText';
import { Touchable } from '../controls/Touchable';
import {
  AlertIcons,
  DelayFigure,
  DelayLine,
  PassTags,
  TollTag,
} from './RouteTags';

interface RouteCardProps {
  route: Route;
  /** The arrival time, or the departure time when the arrival is fixed. */
  timeText: string;
  advantage: 'fastest' | 'shortest' | null;
  isSelected: boolean;
  onPress(): void;
}

export function RouteCard({
  route,
  timeText,
  advantage,
  isSelected,
  onPress,
}: RouteCardProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { formatDistance, formatDuration } = useFormatter();
  const description = [
    advantage && t(`preview.${advantage}`),
    route.via && t('preview.via', { road: route.via }),
  ]
    .filter(Boolean)
    .join(' · ');
  const cardColors = isSelected
    ? {
        backgroundColor: mapColors[colorScheme].selectedRouteCard,
        borderColor: colors.primary,
      }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard, cardColors]}
    >
      <View style={styles.headline}>
        <View style={styles.figures}>
          <AppText variant="figure" color={isSelected ? 'primaryText' : 'text'}>
            {formatDuration(route.durationS)}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {timeText} · {formatDistance(route.distanceM)}
          </AppText>
        </View>
        <View>
          <TollTag route={route} />
        </View>
      </View>
      <View style={styles.details}>
        <AppText
          variant="detail"
          color="secondaryText"
          numberOfLines={1}
          style={styles.description}
        >
          {description}
        </AppText>
        {!isSelected && <DelayFigure route={route} />}
        <AlertIcons route={route} />
      </View>
      {isSelected && <DelayLine route={route} />}
      <PassTags route={route} />
    </Touchable>
  );
}

// The padding compensates for the border, so that selecting a card moves nothing.
const createFrame = (borderWidth: number) => ({
  borderWidth,
  paddingHorizontal: spacing.lg - borderWidth,
  paddingVertical: spacing.md - borderWidth,
});

const styles = StyleSheet.create({
  card: {
    ...createFrame(borderWidths.thin),
    gap: spacing.xxs,
    borderRadius: radii.lg,
  },
  selectedCard: createFrame(borderWidths.thick),
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  figures: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1 },
});
