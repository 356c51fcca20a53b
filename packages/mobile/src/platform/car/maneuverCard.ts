// Converts guidance to the car's maneuver card: arrows, text and lanes.

import {
  TrafficSide,
  type AutoManeuver,
  type ImageLane,
  type ManeuverImage,
  type PreferredImageLane,
  type RoutingManeuver,
} from '@iternio/react-native-auto-play';
import { Image, Platform, type ImageSourcePropType } from 'react-native';
import { arrowImages } from '../../assets/carArrows/arrowImages.generated';
import { i18n } from '../../locales/i18n';
import type {
  DrivingSide,
  Lane,
  LaneIndication,
} from '../../services/api.generated';
import { darkColors, lightColors } from '../../theme';
import { carSizes } from '../../theme/car';
import {
  getLaneArrowName,
  getMainIndication,
  getManeuverArrowName,
  LANE_ANGLES_DEG,
} from './arrowNames';
import { convertEstimate } from './estimates';
import { MANEUVER_TYPES } from './maneuverTypes';
import type { CarDrive, CarManeuver } from './types';

const CARD_COLOR = {
  lightColor: lightColors.maneuverBanner,
  darkColor: darkColors.maneuverBanner,
};

const imagesByName: Record<string, ImageSourcePropType> = arrowImages;

/** CarPlay takes an image's size in points from its `scale`. */
function getArrowImage(name: string, size: number): ManeuverImage {
  const source = Image.resolveAssetSource(
    imagesByName[name] ?? arrowImages.straight
  );
  const scale = carSizes.arrowImagePixels / size;
  return {
    type: 'asset',
    image: { ...source, width: size, height: size, scale },
  };
}

function convertLane(
  lane: Lane,
  drivingSide: DrivingSide
): ImageLane | PreferredImageLane {
  const getAngleDeg = (indication: LaneIndication): number =>
    indication === 'uturn' && drivingSide === 'left'
      ? -LANE_ANGLES_DEG.uturn
      : LANE_ANGLES_DEG[indication];
  const image = getArrowImage(
    getLaneArrowName(lane, drivingSide),
    carSizes.laneArrow
  );
  const angles = lane.indications.map(getAngleDeg);
  // CarPlay counts a lane with `highlightedAngle` as usable; Android drops one without it.
  if (!lane.valid && Platform.OS === 'ios') return { image, angles };

  const highlightedAngle = getAngleDeg(getMainIndication(lane));
  return {
    image,
    highlightedAngle,
    angles: angles.filter(angle => angle !== highlightedAngle),
    isPreferred: lane.valid,
  };
}

function convertManeuver(
  id: string,
  { step, estimate, lanes }: CarManeuver,
  drivingSide: DrivingSide
): RoutingManeuver {
  return {
    ...MANEUVER_TYPES[step.maneuver],
    ...(step.roundabout && { exitNumber: step.roundabout.exitNumber }),
    id,
    type: 'routing',
    trafficSide: drivingSide === 'left' ? TrafficSide.Left : TrafficSide.Right,
    attributedInstructionVariants: [{ text: step.instruction }],
    roadName: step.roadName ? [step.roadName] : undefined,
    travelEstimates: convertEstimate(estimate),
    symbolImage: getArrowImage(
      getManeuverArrowName(step, drivingSide),
      carSizes.maneuverArrow
    ),
    cardBackgroundColor: CARD_COLOR,
    linkedLaneGuidance: lanes
      ? {
          instructionVariants: [step.instruction],
          lanes: lanes.map(lane => convertLane(lane, drivingSide)),
        }
      : undefined,
  };
}

export function buildManeuverCard({
  routeId,
  drivingSide,
  guidance,
}: CarDrive): AutoManeuver {
  if (guidance.status !== 'onRoute') {
    return {
      type: 'message',
      title: i18n.t(`drive.${guidance.status}.title`),
      cardBackgroundColor: CARD_COLOR,
    };
  }
  const { next, followUp } = guidance;
  // For a known id CarPlay updates only the distance, and it loses a known
  // maneuver that is sent with a new one. So both ids change with the lanes.
  const laneNames =
    next.lanes?.map(lane => getLaneArrowName(lane, drivingSide)) ?? [];
  const id = [routeId, next.step.startM, ...laneNames].join(':');
  const first = convertManeuver(id, next, drivingSide);
  const maneuvers: [RoutingManeuver] | [RoutingManeuver, RoutingManeuver] =
    followUp
      ? [first, convertManeuver(`${id}:follow-up`, followUp, drivingSide)]
      : [first];
  return maneuvers;
}
