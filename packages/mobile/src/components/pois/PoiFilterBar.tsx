// The sort order, and the fuel type or connector, which opens as a row of chips.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import {
  FAST_CHARGING_KW,
  FUEL_TYPES,
  SORT_ORDERS,
  type PoiFilters,
} from '../../config/pois';
import { useTheme } from '../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Poi } from '../../services/api.generated';
import {
  poiFiltersChanged,
  selectPoiFilters,
} from '../../store/pois/poiFiltersSlice';
import { icons, iconSizes, radii, sizes, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Chip } from '../controls/Chip';
import { Touchable } from '../controls/Touchable';

/** `pois` is the unfiltered list, whose connectors are offered. */
export function PoiFilterBar({ pois }: { pois: Poi[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { kind, sortOrder, fuelType, connectorType, isFastChargingOnly } =
    useAppSelector(selectPoiFilters);
  const [isExpanded, setIsExpanded] = useState(false);

  const offeredTypes = pois
    .flatMap(poi => poi.connectors ?? [])
    .map(({ type }) => type)
    .sort();
  const connectorTypes = [...new Set([null, ...offeredTypes, connectorType])];
  const fastLabel = t('pois.fastCharging', { kw: FAST_CHARGING_KW });
  const chargerLabel =
    [connectorType, isFastChargingOnly && fastLabel]
      .filter(Boolean)
      .join(' · ') || t('pois.anyConnector');

  function chooseFilter(change: Partial<PoiFilters>) {
    dispatch(poiFiltersChanged(change));
    setIsExpanded(false);
  }

  const fuelChips = FUEL_TYPES.map(type => (
    <Chip
      key={type}
      role="radio"
      label={t(`pois.fuelTypes.${type}`)}
      isSelected={type === fuelType}
      onPress={() => chooseFilter({ fuelType: type })}
    />
  ));
  const chargerChips = (
    <>
      {connectorTypes.map(type => (
        <Chip
          key={type}
          role="radio"
          label={type ?? t('pois.anyConnector')}
          isSelected={type === connectorType}
          onPress={() => chooseFilter({ connectorType: type })}
        />
      ))}
      <Chip
        icon={icons.flash}
        label={fastLabel}
        isSelected={isFastChargingOnly}
        onPress={() =>
          chooseFilter({ isFastChargingOnly: !isFastChargingOnly })
        }
      />
    </>
  );

  return (
    <View>
      <View style={styles.chips}>
        {SORT_ORDERS[kind].map(order => (
          <Chip
            key={order}
            role="radio"
            label={t(`pois.sortOrders.${order}`)}
            isSelected={order === sortOrder}
            onPress={() => chooseFilter({ sortOrder: order })}
          />
        ))}
        {kind !== 'parking' && (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.selector}
          >
            <AppText variant="label" color="primaryText">
              {kind === 'fuel' ? t(`pois.fuelTypes.${fuelType}`) : chargerLabel}
            </AppText>
            <Icon
              path={isExpanded ? icons.chevronUp : icons.chevronDown}
              size={iconSizes.sm}
              color={colors.primaryText}
            />
          </Touchable>
        )}
      </View>
      {isExpanded && kind !== 'parking' && (
        <Animated.View
          entering={FadeIn}
          style={[
            styles.chips,
            styles.choices,
            { backgroundColor: colors.surface },
          ]}
        >
          {kind === 'fuel' ? fuelChips : chargerChips}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginLeft: 'auto',
  },
  choices: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
});
