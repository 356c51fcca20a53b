// Locates reports and mapped hazards on a path, and decides which of them to
// announce.

import type {
  HazardKind,
  LatLng,
  MappedHazard,
  Report,
  ReportType,
} from '../services/api.generated';
import {
  listProjections,
  measureAngleDeg,
  measureDistanceM,
  type Path,
  type Projection,
} from './geometry';
import { findIndexAfter } from './intervals';

export const ALERT_DISTANCE_M = { highway: 1000, other: 500 };
/** Anything nearer is beside the car, such as the driver's own new report. */
const MIN_ALERT_DISTANCE_M = 20;
const MAPPED_HAZARD_SPACING_M = 500;
/** The server moves a report to the centerline when it can name the road. */
const REPORT_RADIUS_M = { snapped: 10, unsnapped: 25 };
const HEADING_TOLERANCE_DEG = 45;
const MAX_ANNOUNCED_ALERT_COUNT = 50;
const MAX_ANNOUNCED_DISTANCE_M = 2000;

export interface PathAlert {
  id: string;
  kind: ReportType | HazardKind;
  position: LatLng;
  offsetM: number;
  /** Null for a mapped hazard. */
  report: Report | null;
}

function appliesToBearing(report: Report, bearingDeg: number): boolean {
  const angleDeg = measureAngleDeg(bearingDeg, report.headingDeg);
  if (!report.isBidirectional) return angleDeg <= HEADING_TOLERANCE_DEG;
  // On a named road, `headingDeg` is that road's bearing in one of its directions.
  return (
    !report.roadName ||
    Math.min(angleDeg, 180 - angleDeg) <= HEADING_TOLERANCE_DEG
  );
}

/** One offset for each time that `path` passes `report` in its direction. */
function findReportOffsets(path: Path, report: Report): number[] {
  const radiusM = REPORT_RADIUS_M[report.roadName ? 'snapped' : 'unsnapped'];
  const passages: Projection[] = [];
  for (const projection of listProjections(path, report)) {
    if (projection.distanceM > radiusM) continue;
    if (!appliesToBearing(report, projection.bearingDeg)) continue;
    const previous = passages.at(-1);
    if (!previous || projection.offsetM - previous.offsetM > 2 * radiusM) {
      passages.push(projection);
    } else if (projection.distanceM < previous.distanceM) {
      passages[passages.length - 1] = projection;
    }
  }
  return passages.map(({ offsetM }) => offsetM);
}

/**
 * Returns a function that lists the alerts on `path` in driving order. It
 * projects each report once, because a report never moves.
 */
export function createAlertLocator(path: Path) {
  const offsetsByReportId = new Map<string, number[]>();

  function locateReport(report: Report): PathAlert[] {
    const { id, type, lat, lng } = report;
    const offsetsM =
      offsetsByReportId.get(id) ?? findReportOffsets(path, report);
    offsetsByReportId.set(id, offsetsM);
    return offsetsM.map(offsetM => ({
      id,
      kind: type,
      position: { lat, lng },
      offsetM,
      report,
    }));
  }

  return (hazards: MappedHazard[], reports: Report[]): PathAlert[] =>
    [
      ...hazards.map(({ id, kind, lat, lng, offsetM }) => ({
        id,
        kind,
        position: { lat, lng },
        offsetM,
        report: null,
      })),
      ...reports.flatMap(locateReport),
    ].sort((first, second) => first.offsetM - second.offsetM);
}

/** The alerts after `fromM`, up to and including `toM`. */
export function listAlertsBetween(
  alerts: PathAlert[],
  fromM: number,
  toM: number
): PathAlert[] {
  return alerts.slice(
    findIndexAfter(alerts, fromM, alert => alert.offsetM),
    findIndexAfter(alerts, toM, alert => alert.offsetM)
  );
}

export const includesAlert = (alerts: PathAlert[], alert: PathAlert): boolean =>
  alerts.some(({ id }) => id === alert.id);

/** A dropped alert is announced again on a later pass, such as the next day's. */
export const dropDistantAlerts = (
  announced: PathAlert[],
  carPosition: LatLng
): PathAlert[] =>
  announced.filter(
    ({ position }) =>
      measureDistanceM(position, carPosition) <= MAX_ANNOUNCED_DISTANCE_M
  );

function isCoveredBy(alert: PathAlert, announced: PathAlert): boolean {
  if (alert.id === announced.id) return true;
  return (
    alert.report === null &&
    alert.kind === announced.kind &&
    measureDistanceM(alert.position, announced.position) <
      MAPPED_HAZARD_SPACING_M
  );
}

/** Returns the alerts to announce now, and `announced` extended by them. */
export function announceAlerts(
  alerts: PathAlert[],
  offsetM: number,
  rangeM: number,
  previouslyAnnounced: PathAlert[]
): { due: PathAlert[]; announced: PathAlert[] } {
  const due: PathAlert[] = [];
  let announced = previouslyAnnounced;
  const inRange = listAlertsBetween(
    alerts,
    offsetM + MIN_ALERT_DISTANCE_M,
    offsetM + rangeM
  );
  for (const alert of inRange.slice(0, MAX_ANNOUNCED_ALERT_COUNT)) {
    if (announced.some(other => isCoveredBy(alert, other))) continue;
    due.push(alert);
    announced = [...announced, alert].slice(-MAX_ANNOUNCED_ALERT_COUNT);
  }
  return { due, announced };
}
