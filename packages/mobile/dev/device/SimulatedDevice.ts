// The state of a phone that does not exist: inputs that the control panel and
// the tests set, and a record of what the app made the phone do.

import type {
  DeviceLocale,
  Fix,
  NotificationText,
  NowPlaying,
  PermissionStatus,
  PickedFile,
} from '../../src/platform/types';
import type { PushPayload } from '../../src/services/pushGateway';
import { Observable } from './Observable';

export class SimulatedDevice {
  timeMs = Date.now();
  locale: DeviceLocale = {
    languageTag: 'en-GB',
    usesMiles: false,
    uses24HourClock: true,
  };
  readonly isOnline = new Observable(true);
  readonly isForeground = new Observable(true);
  readonly hasGps = new Observable(true);
  /** Android's system-wide location setting. */
  readonly isLocationEnabled = new Observable(true);
  /** A request turns `undetermined` into `granted`; `denied` stays. */
  readonly locationPermission = new Observable<PermissionStatus>(
    'undetermined'
  );
  readonly nowPlaying = new Observable<NowPlaying | null>(null);
  filesToPick: PickedFile[] = [];

  readonly storedItems = new Map<string, string>();
  readonly positionWatchers = new Set<(fix: Fix) => void>();

  readonly spokenTexts: string[] = [];
  /** Maps `directory/fileName` to the URL that it was downloaded from. */
  readonly downloadedClips = new Map<string, string>();
  readonly playedClips: string[] = [];
  readonly notifications: NotificationText[] = [];
  readonly scheduledNotifications = new Map<
    string,
    NotificationText & { timeMs: number }
  >();
  /** Null while no background drive is running. */
  driveNotification: NotificationText | null = null;
  readonly pushTokens: string[] = [];
  readonly pushes: { userId: string; payload: PushPayload }[] = [];
  readonly haptics: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly savedFiles: { fileName: string; content: string }[] = [];
  settingsOpenCount = 0;

  /** Advances the clock by one second, then delivers a fix if GPS works. */
  emitFix(fix: Pick<Fix, 'lat' | 'lng'> & Partial<Fix>): void {
    this.timeMs += 1000;
    if (
      !this.hasGps.get() ||
      !this.isLocationEnabled.get() ||
      this.locationPermission.get() !== 'granted'
    )
      return;
    const completeFix = {
      timestampMs: this.timeMs,
      accuracyM: 5,
      speedMps: 0,
      headingDeg: null,
      ...fix,
    };
    [...this.positionWatchers].forEach(watcher => watcher(completeFix));
  }

  /** Changes the permission as a user does: in Settings, outside the app. */
  changeLocationPermission(status: PermissionStatus): void {
    this.isForeground.set(false);
    this.locationPermission.set(status);
    this.isForeground.set(true);
  }
}
