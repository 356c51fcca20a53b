// Turns one alert type on or off.

import { REPORT_TYPE_CONFIG, REPORT_TYPES } from '../../../config/reportTypes';
import type { ReportType } from '../../../services/api.generated';
import { preferencesChanged } from '../../preferencesSlice';
import type { AppThunk } from '../../types';

const CAMERA_TYPES = REPORT_TYPES.filter(
  type => REPORT_TYPE_CONFIG[type].feature === 'cameraAlerts'
);

export const setAlertTypeEnabled =
  (type: ReportType, isEnabled: boolean): AppThunk =>
  (dispatch, getState) => {
    const { cameraAlerts, disabledAlertTypes } = getState().preferences;
    // One camera type needs `cameraAlerts`, which must not enable the other.
    const enablesCameras =
      isEnabled && !cameraAlerts && CAMERA_TYPES.includes(type);
    const disabledTypes = new Set([
      ...disabledAlertTypes,
      ...(enablesCameras ? CAMERA_TYPES : []),
    ]);
    if (isEnabled) disabledTypes.delete(type);
    else disabledTypes.add(type);
    dispatch(
      preferencesChanged({
        disabledAlertTypes: [...disabledTypes],
        cameraAlerts: cameraAlerts || enablesCameras,
      })
    );
  };
