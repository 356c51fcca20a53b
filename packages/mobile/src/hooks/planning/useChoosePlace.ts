// What choosing a place on Search does, for each purpose of that screen.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { RootRoutes } from '../../navigation/types';
import type { SearchResult } from '../../services/api.generated';
import { savePlace } from '../../store/account/savePlace';
import { selectDriveItinerary } from '../../store/driving/driveSlice';
import { changeDriveItinerary } from '../../store/driving/driveThunks';
import { manualPositionSet } from '../../store/driving/locationSlice';
import {
  destinationReplaced,
  originChosen,
  selectHasPlan,
  stopAdded,
} from '../../store/planning/planSlice';
import { useAppDispatch, useAppSelector } from '../useStore';
import { useOpenPreview } from './useOpenPreview';

export function useChoosePlace(params: RootRoutes['Search']) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openPreview = useOpenPreview();
  const hasPlan = useAppSelector(selectHasPlan);
  const drive = useAppSelector(selectDriveItinerary);
  const [isChoosing, setIsChoosing] = useState(false);

  async function closeOnSuccess(outcome: Promise<boolean>) {
    setIsChoosing(true);
    const hasSucceeded = await outcome;
    setIsChoosing(false);
    if (hasSucceeded && navigation.isFocused()) navigation.goBack();
  }

  function dispatchAndClose(action: { type: string }) {
    dispatch(action);
    navigation.goBack();
  }

  function choosePlace(place: SearchResult) {
    if (isChoosing) return;
    switch (params.purpose) {
      case 'savedPlace':
        return closeOnSuccess(dispatch(savePlace(place, params.kind)));
      case 'origin':
        return dispatchAndClose(
          hasPlan ? originChosen(place) : manualPositionSet(place)
        );
      case 'stop': {
        if (params.source === 'preview') {
          return dispatchAndClose(stopAdded(place));
        }
        const stops = [place, ...(drive?.stops ?? [])];
        return closeOnSuccess(dispatch(changeDriveItinerary({ stops })));
      }
      case 'destination':
        return hasPlan
          ? dispatchAndClose(destinationReplaced(place))
          : openPreview(place);
    }
  }

  return { choosePlace, isChoosing };
}
