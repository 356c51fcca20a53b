// Names alerts and their positions in the interface language.

import type { AlertKind } from '../config/reportTypes';
import { i18n } from '../locales/i18n';
import type { Report, ReportSubtype } from '../services/api.generated';

const DIRECTIONS = ['north', 'east', 'south', 'west'] as const;

/** Gives the most specific name: "Pothole" with a subtype, else "Hazard". */
export function getAlertLabel(
  kind: AlertKind,
  subtype: ReportSubtype | null = null
): string {
  return i18n.t(`reports.names.${subtype ?? kind}`);
}

/** Gives "Avenida Italia, eastbound", or as much of it as is known. */
export function describeRoad(
  roadName: string | null,
  headingDeg: number | null
): string | null {
  if (headingDeg === null) return roadName;
  const directionIndex = Math.round(headingDeg / 90) % DIRECTIONS.length;
  const direction = i18n.t(
    `reports.directions.${DIRECTIONS[directionIndex] ?? 'north'}`
  );
  return roadName
    ? i18n.t('reports.roadWithDirection', { roadName, direction })
    : i18n.t('reports.directionOnly', { direction });
}

/** Gives "Right lane · Avenida Brasil, eastbound". */
export function describeReportPosition(report: Report): string {
  const { lane, roadName, headingDeg, isBidirectional } = report;
  // "Other side" is relative to the reporter; the heading already reflects it.
  const laneLabel =
    lane && lane !== 'opposite' && i18n.t(`reports.lanes.${lane}`);
  return [
    laneLabel,
    describeRoad(roadName, isBidirectional ? null : headingDeg),
  ]
    .filter(Boolean)
    .join(' · ');
}
