// Opens Drive above Map whenever a drive is active: after Go, after a restart,
// and when the drive was started from the car display.

import {
  StackActions,
  useNavigation,
  useNavigationState,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { selectIsDriving } from '../../store/driving/driveSlice';
import { useAppSelector } from '../useStore';

const closeScreensAction = StackActions.popToTop();

/** Whether `action` closes a screen because Drive is about to open. */
export const isDriveRedirect = (action: NavigationAction): boolean =>
  action.type === closeScreensAction.type;

/** Returns whether a drive is active. */
export function useDriveRedirect(): boolean {
  const navigation = useNavigation();
  const isDriving = useAppSelector(selectIsDriving);
  const isDriveOpen = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'Drive')
  );
  useEffect(() => {
    if (!isDriving || isDriveOpen) return;
    if (!navigation.isFocused()) navigation.dispatch(closeScreensAction);
    navigation.navigate('Drive');
  }, [isDriving, isDriveOpen, navigation]);
  return isDriving;
}
