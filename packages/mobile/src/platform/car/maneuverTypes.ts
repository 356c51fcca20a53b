// The car's classification of each maneuver, which its head-up display draws from.

import {
  KeepType,
  ManeuverType,
  OffRampType,
  OnRampType,
  TurnType,
} from '@iternio/react-native-auto-play';
import type { Maneuver } from '../../services/api.generated';

const { Keep, OffRamp, OnRamp, Turn } = ManeuverType;

export const MANEUVER_TYPES = {
  depart: { maneuverType: ManeuverType.Depart },
  straight: { maneuverType: ManeuverType.Straight },
  slight_left: { maneuverType: Turn, turnType: TurnType.SlightLeft },
  left: { maneuverType: Turn, turnType: TurnType.NormalLeft },
  sharp_left: { maneuverType: Turn, turnType: TurnType.SharpLeft },
  slight_right: { maneuverType: Turn, turnType: TurnType.SlightRight },
  right: { maneuverType: Turn, turnType: TurnType.NormalRight },
  sharp_right: { maneuverType: Turn, turnType: TurnType.SharpRight },
  uturn_left: { maneuverType: Turn, turnType: TurnType.UTurnLeft },
  uturn_right: { maneuverType: Turn, turnType: TurnType.UTurnRight },
  keep_left: { maneuverType: Keep, keepType: KeepType.Left },
  keep_right: { maneuverType: Keep, keepType: KeepType.Right },
  exit_left: { maneuverType: OffRamp, offRampType: OffRampType.SlightLeft },
  exit_right: { maneuverType: OffRamp, offRampType: OffRampType.SlightRight },
  merge_left: { maneuverType: OnRamp, onRampType: OnRampType.SlightLeft },
  merge_right: { maneuverType: OnRamp, onRampType: OnRampType.SlightRight },
  roundabout: { maneuverType: ManeuverType.Roundabout },
  ferry: { maneuverType: ManeuverType.EnterFerry },
  arrive_stop: { maneuverType: ManeuverType.Arrive },
  arrive: { maneuverType: ManeuverType.Arrive },
} as const satisfies Record<Maneuver, object>;
