// Stops as rows that compare by price or power.

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { findCheapestId } from '../../helpers/pois/poiComparison';
import { getPoiName } from '../../helpers/pois/poiText';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppSelector } from '../../hooks/useStore';
import type { Poi } from '../../services/api.generated';
import { selectPoiFilters } from '../../store/pois/poiFiltersSlice';
import { sizes, spacing } from '../../theme';
import { NARROW_SCREEN_WIDTH } from '../../theme/pois';
import { AppText } from '../base/AppText';
import { IconBadge } from '../base/IconBadge';
import { Tag } from '../base/Tag';
import { Touchable } from '../controls/Touchable';
import { ListSection } from '../lists/ListSection';
import { CATEGORY_ICONS } from '../search/placeCategories';
import { PoiFigure } from './PoiFigure';

interface PoiListProps<Item extends Poi> {
  /** Read by screen readers. */
  label: string;
  pois: Item[];
  maxRowCount?: number;
  /** The stop whose action is in progress. */
  pendingId?: string | null;
  describePoi(poi: Item): string;
  onPressPoi(poi: Item): void;
}

export function PoiList<Item extends Poi>({
  label,
  pois,
  maxRowCount,
  pendingId,
  describePoi,
  onPressPoi,
}: PoiListProps<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const timeMs = useCurrentTime();
  const filters = useAppSelector(selectPoiFilters);
  const isNarrow = useSafeAreaFrame().width < NARROW_SCREEN_WIDTH;
  const cheapestId = findCheapestId(pois, filters, timeMs);

  function renderRow(poi: Item) {
    const tagLabels = (poi.connectors ?? []).map(({ type }) => type);
    if (poi.isCustomersOnly) tagLabels.push(t('pois.customersOnly'));
    return (
      <Touchable
        key={poi.id}
        aria-busy={poi.id === pendingId}
        onPress={() => onPressPoi(poi)}
        style={styles.row}
      >
        {poi.id === pendingId ? (
          <ActivityIndicator
            aria-hidden
            color={colors.primaryText}
            style={styles.spinner}
          />
        ) : (
          !isNarrow && <IconBadge icon={CATEGORY_ICONS[poi.kind]} />
        )}
        <View style={styles.text}>
          <View style={[styles.title, isNarrow && styles.wrapped]}>
            <AppText variant="row" numberOfLines={1} style={styles.name}>
              {getPoiName(poi)}
            </AppText>
            {poi.id === cheapestId && (
              <View>
                <Tag label={t('pois.cheapest')} tone="success" />
              </View>
            )}
          </View>
          <AppText variant="detail" color="secondaryText">
            {describePoi(poi)}
          </AppText>
          {tagLabels.length > 0 && (
            <View style={styles.tags}>
              {tagLabels.map(tagLabel => (
                <Tag key={tagLabel} label={tagLabel} />
              ))}
            </View>
          )}
        </View>
        <PoiFigure poi={poi} timeMs={timeMs} />
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={label}>
      <ListSection variant="plain">
        {pois.slice(0, maxRowCount).map(renderRow)}
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.driveTouchTarget,
    paddingVertical: spacing.md,
  },
  spinner: { width: sizes.badgeMedium },
  text: { flex: 1, gap: spacing.xxs },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapped: { flexWrap: 'wrap', rowGap: spacing.xxs },
  name: { flexShrink: 1 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xxs,
  },
});
