// What the expanded sheet holds: trip actions, the stops and the step list.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../../context/AdaptersContext';
import { useTheme } from '../../../context/ThemeContext';
import { useEtaText } from '../../../hooks/drive/useEtaText';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectDriveItinerary } from '../../../store/driving/driveSlice';
import { changeDriveItinerary } from '../../../store/driving/driveThunks';
import { selectIsItineraryChanging } from '../../../store/driving/rerouting/reroutingSlice';
import { selectIsTripFull } from '../../../store/pois/tripChanges';
import { icons, iconSizes, palette, radii, spacing } from '../../../theme';
import { AppText } from '../../base/AppText';
import { Icon } from '../../base/Icon';
import { Touchable } from '../../controls/Touchable';
import { Notice } from '../../feedback/Notice';
import { ListRow } from '../../lists/ListRow';
import { StopList } from '../../preview/StopList';
import { StepList } from './StepList';

interface TripDetailsProps {
  onShowOverview(): void;
  onAddStop(): void;
}

export function TripDetails({ onShowOverview, onAddStop }: TripDetailsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useAdapters();
  const time = useEtaText();
  const itinerary = useAppSelector(selectDriveItinerary);
  const isChanging = useAppSelector(selectIsItineraryChanging);
  const isTripFull = useAppSelector(selectIsTripFull);
  if (!itinerary) return null;

  const { destination, stops } = itinerary;
  return (
    <>
      <View style={styles.actions}>
        <ActionTile
          icon={icons.mapMarkerPath}
          label={t('drive.overview')}
          onPress={onShowOverview}
        />
        <ActionTile
          icon={icons.mapMarkerPlus}
          label={t('drive.trip.addStop')}
          disabled={isTripFull}
          onPress={onAddStop}
        />
        <ActionTile
          icon={icons.shareVariant}
          label={t('drive.trip.shareEta')}
          onPress={() =>
            system.shareText(
              t('drive.trip.shareText', { destination: destination.name, time })
            )
          }
        />
      </View>
      <View aria-busy={isChanging} style={isChanging && styles.inert}>
        <StopList
          stops={stops}
          onChange={changed =>
            dispatch(changeDriveItinerary({ stops: changed }))
          }
        />
        <ListRow
          title={destination.name}
          detail={destination.address}
          leading={<Icon path={icons.mapMarker} color={palette.red} />}
        />
      </View>
      {isChanging && (
        <Notice text={t('drive.trip.updating')} icon={icons.autorenew} />
      )}
      <StepList />
    </>
  );
}

interface ActionTileProps {
  icon: string;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

function ActionTile({ icon, label, disabled, onPress }: ActionTileProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <Icon path={icon} size={iconSizes.lg} color={colors.primaryText} />
      <AppText variant="label" centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
  inert: { pointerEvents: 'none' },
});
