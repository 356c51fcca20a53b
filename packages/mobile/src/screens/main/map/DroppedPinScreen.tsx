// The sheet for a long press on the map: drive to that point, or start from it.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../../components/base/IconBadge';
import { Button } from '../../../components/controls/Button';
import { ModalSheet } from '../../../components/layout/ModalSheet';
import { SheetHeader } from '../../../components/layout/SheetHeader';
import { SavePlaceButton } from '../../../components/search/SavePlaceButton';
import { measureDistanceM } from '../../../guidance/geometry';
import { useCoarsePosition } from '../../../hooks/planning/useCoarsePosition';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import {
  useFindNearestAddressQuery,
  type SearchResult,
} from '../../../services/api.generated';
import {
  manualPositionSet,
  selectHasFix,
} from '../../../store/driving/locationSlice';
import { destinationChosen } from '../../../store/planning/planSlice';
import { recentPlaceAdded } from '../../../store/planning/recentPlacesSlice';
import { icons, palette, sizes, spacing } from '../../../theme';

export function DroppedPinScreen({
  navigation,
  route: { params },
}: ScreenProps<'DroppedPin'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDistance } = useFormatter();
  const driverPosition = useCoarsePosition();
  const hasFix = useAppSelector(selectHasFix);
  const { data: nearest } = useFindNearestAddressQuery(params.position);
  const place: SearchResult = {
    name: t('map.droppedPin'),
    address: '',
    category: 'coordinates',
    ...nearest,
    ...params.position,
  };
  const distance =
    driverPosition && formatDistance(measureDistanceM(driverPosition, place));

  function previewRoutes() {
    dispatch(recentPlaceAdded(place));
    dispatch(destinationChosen(place));
    navigation.replace('RoutePreview');
  }

  function setStartPoint() {
    dispatch(manualPositionSet(place));
    navigation.goBack();
  }

  return (
    <ModalSheet label={t('map.droppedPin')} hasScrim={false}>
      <SheetHeader
        leading={
          <IconBadge
            icon={icons.mapMarker}
            color={palette.red}
            size={sizes.badgeLarge}
          />
        }
        title={place.name}
        subtitle={[place.address, distance].filter(Boolean).join(' · ')}
        onClose={navigation.goBack}
      />
      <View style={styles.actions}>
        <Button
          label={t('map.driveHere')}
          icon={icons.navigation}
          onPress={previewRoutes}
          style={styles.primaryAction}
        />
        <SavePlaceButton place={place} />
      </View>
      {!hasFix && (
        <Button
          label={t('map.startHere')}
          variant="secondary"
          onPress={setStartPoint}
        />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  primaryAction: { flex: 1 },
});
