// Opens Drive above Map whenever a drive is active: after Go, after a restart,
// and when the drive was started from the car display.

import {
  StackActions,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { selectIsDriving } from '../../store/driving/driveSlice';
import { useAppSelector } from '../useStore';

/** Returns whether a drive is active. */
export function useDriveRedirect(): boolean {
  const navigation = useNavigation();
  const isDriving = useAppSelector(selectIsDriving);
  const isDriveOpen = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'Drive')
  );
  useEffect(() => {
    if (!isDriving || isDriveOpen) return;
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
    navigation.navigate('Drive');
  }, [isDriving, isDriveOpen, navigation]);
  return isDriving;
}
