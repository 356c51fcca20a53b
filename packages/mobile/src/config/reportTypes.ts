// How each kind of alert looks, and what a driver can add when reporting it.

import type {
  Features,
  HazardKind,
  ReportLane,
  ReportSubtype,
  ReportType,
} from '../services/api.generated';
import { icons, palette, reportColors } from '../theme';
import { roadProfileIcons } from '../theme/reports';

/** A community report's type, or the kind of a hazard from the map data. */
export type AlertKind = ReportType | HazardKind;

export interface AlertAppearance {
  icon: string;
  color: string;
  iconColor: string;
}

interface ReportTypeConfig {
  icon: string;
  subtypes: ReportSubtype[];
  lanes: ReportLane[];
  /** The country feature without which the type is hidden. */
  feature?: Exclude<keyof Features, 'country'>;
}

const ALL_LANES: ReportLane[] = [
  'left',
  'center',
  'right',
  'shoulder',
  'opposite',
];

export const REPORT_TYPE_CONFIG: Record<ReportType, ReportTypeConfig> = {
  traffic_jam: {
    icon: icons.carMultiple,
    subtypes: ['moderate', 'heavy', 'standstill'],
    lanes: ['opposite'],
  },
  police: {
    icon: icons.policeBadge,
    subtypes: ['visible', 'hidden'],
    lanes: ['opposite'],
    feature: 'policeAlerts',
  },
  accident: {
    icon: icons.carEmergency,
    subtypes: ['minor', 'major'],
    lanes: ALL_LANES,
  },
  hazard: {
    icon: icons.alert,
    subtypes: [
      'pothole',
      'object',
      'stopped_vehicle',
      'animal',
      'speed_bump',
      'sharp_curve',
    ],
    lanes: ALL_LANES,
  },
  roadworks: { icon: icons.trafficCone, subtypes: [], lanes: ALL_LANES },
  closure: { icon: icons.minusCircle, subtypes: [], lanes: ['opposite'] },
  camera_speed: {
    icon: icons.cctv,
    subtypes: [],
    lanes: ['opposite'],
    feature: 'cameraAlerts',
  },
  camera_redlight: {
    icon: icons.trafficLight,
    subtypes: [],
    lanes: ['opposite'],
    feature: 'cameraAlerts',
  },
  weather: {
    icon: icons.weatherPouring,
    subtypes: ['fog', 'flood', 'ice', 'hail'],
    lanes: [],
  },
  emergency_vehicle: { icon: icons.ambulance, subtypes: [], lanes: ALL_LANES },
  railway_crossing: { icon: icons.railroadLight, subtypes: [], lanes: [] },
};

/** In the order of the Report Sheet. */
export const REPORT_TYPES = Object.keys(REPORT_TYPE_CONFIG) as ReportType[];

const SUBTYPE_ICONS: Record<ReportSubtype, string> = {
  minor: icons.carWrench,
  major: icons.carEmergency,
  pothole: roadProfileIcons.pothole,
  object: icons.packageVariantClosed,
  stopped_vehicle: icons.hazardLights,
  animal: icons.paw,
  speed_bump: roadProfileIcons.speedBump,
  sharp_curve: icons.arrowURightBottomBold,
  visible: icons.eye,
  hidden: icons.eyeOff,
  moderate: icons.car,
  heavy: icons.carMultiple,
  standstill: icons.carClock,
  fog: icons.weatherFog,
  flood: icons.waves,
  ice: icons.snowflake,
  hail: icons.weatherHail,
};

const isHazardSubtype = (kind: AlertKind) =>
  kind === 'speed_bump' || kind === 'sharp_curve';

/** Returns the report type whose color and alert setting apply to `kind`. */
export function getReportType(kind: AlertKind): ReportType {
  return isHazardSubtype(kind) ? 'hazard' : kind;
}

export function getAlertAppearance(
  kind: AlertKind,
  subtype: ReportSubtype | null = null
): AlertAppearance {
  if (isHazardSubtype(kind)) return getAlertAppearance('hazard', kind);
  return {
    icon: subtype ? SUBTYPE_ICONS[subtype] : REPORT_TYPE_CONFIG[kind].icon,
    color: reportColors[kind],
    iconColor: kind === 'hazard' ? palette.ink : palette.white,
  };
}
