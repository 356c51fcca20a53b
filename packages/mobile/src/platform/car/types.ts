// The car's built-in display. The store describes what to show, and the adapter
// turns that into CarPlay or Android Auto templates.

import type { RoundedDistance } from '../../helpers/units';
import type {
  DrivingSide,
  Lane,
  LatLng,
  SearchResult,
  Step,
} from '../../services/api.generated';
import type { MapPadding } from '../map/types';
import type { NotificationText, Unsubscribe } from '../types';

export interface CarEstimate {
  distance: RoundedDistance;
  durationS: number;
}

export interface CarManeuver {
  step: Step;
  /** From the car to the maneuver. */
  estimate: CarEstimate;
  lanes: Lane[] | null;
}

export type CarGuidance =
  | { status: 'onRoute'; next: CarManeuver; followUp: CarManeuver | null }
  | { status: 'offRoute' | 'gpsLost' | 'locationOff' };

export interface CarDrive {
  routeId: string;
  drivingSide: DrivingSide;
  origin: LatLng;
  destination: SearchResult;
  /** From the car to the destination. */
  estimate: CarEstimate;
  guidance: CarGuidance;
}

export interface CarContent {
  savedPlaces: SearchResult[];
  recentPlaces: SearchResult[];
  drive: CarDrive | null;
}

export type CarEvent =
  | { type: 'connected' | 'disconnected' | 'endRequested' }
  | { type: 'destinationChosen'; destination: SearchResult };

export interface CarAlert extends NotificationText {
  action?: { label: string; onPress(): void };
}

export interface CarMapProps {
  /** The car's own day or night mode. */
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  /** The edges that the car's cards and buttons cover. */
  insets: MapPadding;
}

export interface CarDisplayAdapter {
  watchEvents(onEvent: (event: CarEvent) => void): Unsubscribe;
  /** Null removes every control, for a driver who turned the display off. */
  showContent(content: CarContent | null): void;
  showAlert(alert: CarAlert): void;
}
