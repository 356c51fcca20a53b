// The floating card with the origin, the stops and the destination.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectHasFix,
  selectManualPosition,
} from '../../store/driving/locationSlice';
import { selectItinerary, stopsChanged } from '../../store/planning/planSlice';
import { selectIsTripFull } from '../../store/pois/tripChanges';
import { icons, palette, radii, shadows, sizes, spacing } from '../../theme';
import { mapHeightRatios, mapSizes } from '../../theme/map';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { BackButton } from '../controls/BackButton';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { StopList } from './StopList';

function useOriginName(): string {
  const { t } = useTranslation();
  const { origin } = useAppSelector(selectItinerary);
  const hasFix = useAppSelector(selectHasFix);
  const manualPosition = useAppSelector(selectManualPosition);
  if (origin) return origin.name;
  if (hasFix) return t('preview.yourLocation');
  return manualPosition?.name ?? t('map.setStartPoint');
}

export function ItineraryCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const frame = useSafeAreaFrame();
  const { destination, stops } = useAppSelector(selectItinerary);
  const originName = useOriginName();
  const isTripFull = useAppSelector(selectIsTripFull);

  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <BackButton />
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight: frame.height * mapHeightRatios.itineraryCard }}
      >
        <Touchable
          aria-label={t('preview.changeOrigin', { name: originName })}
          onPress={() => navigation.navigate('Search', { purpose: 'origin' })}
          style={[
            styles.place,
            styles.separated,
            { borderBottomColor: colors.border },
          ]}
        >
          <Icon
            path={icons.recordCircle}
            size={mapSizes.itineraryMarker}
            color={colors.primary}
          />
          <AppText variant="row" numberOfLines={1} style={styles.name}>
            {originName}
          </AppText>
        </Touchable>
        <StopList
          stops={stops}
          onChange={changed => dispatch(stopsChanged(changed))}
        />
        <Touchable
          aria-label={t('preview.changeDestination', {
            name: destination?.name,
          })}
          onPress={() =>
            navigation.navigate('Search', { purpose: 'destination' })
          }
          style={styles.place}
        >
          <Icon
            path={icons.mapMarker}
            size={mapSizes.itineraryMarker}
            color={palette.red}
          />
          <AppText variant="row" numberOfLines={1} style={styles.name}>
            {destination?.name}
          </AppText>
        </Touchable>
      </ScrollView>
      <IconButton
        icon={icons.plus}
        label={t('preview.addStop')}
        disabled={isTripFull}
        onPress={() =>
          navigation.navigate('Search', { purpose: 'stop', source: 'preview' })
        }
        style={[styles.addStop, { backgroundColor: colors.control }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.lg,
  },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  separated: { borderBottomWidth: StyleSheet.hairlineWidth },
  name: { flex: 1 },
  addStop: { marginHorizontal: spacing.sm },
});
