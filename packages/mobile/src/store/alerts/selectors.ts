// What other features read: the alerts that this driver sees, here and now.

import { createSelector } from '@reduxjs/toolkit';
import {
  getReportType,
  REPORT_TYPE_CONFIG,
  REPORT_TYPES,
  type AlertKind,
} from '../../config/reportTypes';
import type {
  Features,
  Report,
  ReportType,
} from '../../services/api.generated';
import type { RootState } from '../types';
import { hasEnded } from './live/reportsSlice';

export const selectFeatures = (state: RootState): Features => state.features;

export function selectIsTrafficLive({ realtime }: RootState): boolean {
  const { isInterrupted, hasFetchFailed } = realtime;
  return !isInterrupted && !hasFetchFailed.viewport && !hasFetchFailed.route;
}

/** The types that the country allows, in the order of the Report Sheet. */
export const selectAllowedReportTypes = createSelector(
  [selectFeatures],
  (features): ReportType[] =>
    REPORT_TYPES.filter(type => {
      const { feature } = REPORT_TYPE_CONFIG[type];
      return !feature || features[feature];
    })
);

/** Gives a predicate: whether both the country and the driver allow a kind. */
export const selectIsAlertEnabled = createSelector(
  [
    selectAllowedReportTypes,
    (state: RootState) => state.preferences.disabledAlertTypes,
    (state: RootState) => state.preferences.cameraAlerts,
  ],
  (allowedTypes, disabledTypes, areCamerasEnabled) =>
    (kind: AlertKind): boolean => {
      const type = getReportType(kind);
      const isCamera = REPORT_TYPE_CONFIG[type].feature === 'cameraAlerts';
      return (
        allowedTypes.includes(type) &&
        !disabledTypes.includes(type) &&
        (areCamerasEnabled || !isCamera)
      );
    }
);

export const selectVisibleReports = createSelector(
  [(state: RootState) => state.reports.byId, selectIsAlertEnabled],
  (reportsById, isAlertEnabled): Report[] =>
    Object.values(reportsById).filter(
      report => !hasEnded(report) && isAlertEnabled(report.type)
    )
);
