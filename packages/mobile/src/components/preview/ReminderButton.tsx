// Saves the plan as a trip with a "time to leave" reminder, or cancels it.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  savePlannedTrip,
  selectSavedTripOfPlan,
} from '../../store/planning/plannedTrips';
import { selectCurrentRoute } from '../../store/planning/planSlice';
import { icons } from '../../theme';
import { Button } from '../controls/Button';
import { CancelTripDialog } from './CancelTripDialog';

export function ReminderButton({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const route = useAppSelector(selectCurrentRoute);
  const savedTrip = useAppSelector(selectSavedTripOfPlan);
  const saving = useAsyncAction(() => dispatch(savePlannedTrip()));
  const [isConfirming, setIsConfirming] = useState(false);

  if (!savedTrip) {
    return (
      <Button
        label={t('preview.remindMe')}
        icon={icons.bell}
        disabled={!route}
        isLoading={saving.isRunning}
        onPress={saving.run}
        style={style}
      />
    );
  }
  return (
    <>
      <Button
        label={t('preview.reminderOn')}
        icon={icons.bellCheck}
        variant="tinted"
        onPress={() => setIsConfirming(true)}
        style={style}
      />
      {isConfirming && (
        <CancelTripDialog
          tripId={savedTrip.id}
          destinationName={savedTrip.itinerary.destination.name}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
