// The routes of the root stack and their parameters.

import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LatLng, PlaceKind, Poi } from '../services/api.generated';

/** The trip that a screen changes: the one in Route Preview or in Drive. */
type TripSource = 'preview' | 'drive';

export type SignInReason =
  'report' | 'vote' | 'flag' | 'place' | 'pass' | 'price';

export type RootRoutes = {
  Onboarding: undefined;
  SignIn: { reason?: SignInReason } | undefined;

  Map: undefined;
  Menu: undefined;
  Search:
    | { purpose: 'destination' | 'origin' }
    | { purpose: 'stop'; source: TripSource }
    | { purpose: 'savedPlace'; kind: PlaceKind };
  DroppedPin: { position: LatLng };
  RoutePreview: undefined;
  DepartureTime: undefined;
  Drive: undefined;

  Report: undefined;
  AlertDetail: { reportId: string };

  AlongRoute: { source: TripSource };
  ZoneParking: { near: LatLng };
  FuelPriceEditor: { station: Poi };

  SavedPlaces: undefined;
  Passes: undefined;
  PassEditor: { passId?: string; passType?: string } | undefined;

  Settings: undefined;
  VoiceSettings: undefined;
  AlertSettings: undefined;
  SpeedWarningSettings: undefined;
  ChoiceSettings: { setting: 'units' | 'appearance' | 'language' };
  CountrySettings: undefined;
  AudioAppSettings: undefined;
  Privacy: undefined;
  TripHistory: undefined;
  Credits: undefined;

  ModerationQueue: undefined;
  PriceImport: undefined;
  VoicePacks: undefined;
  VoicePackUpload: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
