// Everything that the app needs from the device. The phone entry hands in
// native implementations; the preview and the tests hand in stand-ins.

import type { ComponentType } from 'react';
import type { Storage } from 'redux-persist';
import type { PushGateway } from '../services/pushGateway';
import type { CarDisplayAdapter } from './car/types';
import type { MapViewProps } from './map/types';

export type Unsubscribe = () => void;

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Fix {
  lat: number;
  lng: number;
  timestampMs: number;
  accuracyM: number;
  /** Null when the receiver does not know it. */
  speedMps: number | null;
  /** Null when the receiver does not know it. */
  headingDeg: number | null;
}

export interface Clock {
  getTimeMs(): number;
}

export interface LocationAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The system-wide setting. Calls `onChange` with the current value first. */
  watchEnabled(onChange: (isEnabled: boolean) => void): Unsubscribe;
  /** Opens the system-wide setting while it is off, and otherwise the app's permissions. */
  openSettings(): void;
  watchPosition(onFix: (fix: Fix) => void): Unsubscribe;
}

export interface InstalledVoice {
  id: string;
  name: string;
  /** BCP 47 tag, such as `en-GB`. */
  language: string;
}

export interface SpeechOptions {
  language: string;
  voiceId: string | null;
  /** Multiples of the voice's normal rate and pitch. */
  rate: number;
  pitch: number;
}

export interface SpeechAdapter {
  listVoices(): Promise<InstalledVoice[]>;
  /** Ducks other audio. Resolves when the utterance ends or is stopped. */
  speak(text: string, options: SpeechOptions): Promise<void>;
  stop(): void;
}

/** Recorded clips, stored on the device under a directory and a file name. */
export interface ClipAdapter {
  download(url: string, directory: string, fileName: string): Promise<void>;
  removeDirectory(directory: string): Promise<void>;
  /** Resolves when the clip ends or is stopped; rejects if it cannot play. */
  play(directory: string, fileName: string): Promise<void>;
  stop(): void;
}

export interface SecureStorageAdapter {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationAdapter {
  requestPermission(): Promise<PermissionStatus>;
  show(id: string, text: NotificationText): Promise<void>;
  /** Replaces a scheduled notification with the same `id`. */
  schedule(id: string, text: NotificationText, timeMs: number): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
}

/** Keeps the screen awake, and guidance running in the background. */
export interface BackgroundDriveAdapter {
  start(nextTurn: NotificationText): Promise<void>;
  update(nextTurn: NotificationText): Promise<void>;
  stop(): Promise<void>;
}

export interface NowPlaying {
  title: string | null;
  artist: string | null;
  isPlaying: boolean;
}

export type MediaCommand = 'play' | 'pause' | 'next' | 'previous';

export interface MediaControlAdapter {
  /** Android controls any audio app; iOS controls only the Music app. */
  scope: 'anyApp' | 'musicApp';
  hasAccess(): Promise<boolean>;
  requestAccess(): Promise<boolean>;
  /** Calls `onChange` with the current value first. */
  watchNowPlaying(onChange: (item: NowPlaying | null) => void): Unsubscribe;
  sendCommand(command: MediaCommand): void;
}

/** A field that shows `value` and opens the platform's picker. */
export interface DatePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  onChange(value: Date): void;
}

export interface PickedFile {
  name: string;
  /** Adds the file to a multipart body. */
  appendTo(form: FormData, fieldName: string): void;
}

export interface DeviceLocale {
  languageTag: string;
  usesMiles: boolean;
  uses24HourClock: boolean;
}

export interface SystemAdapter {
  getLocale(): DeviceLocale;
  /** Both watchers call `onChange` with the current value first. */
  watchConnectivity(onChange: (isOnline: boolean) => void): Unsubscribe;
  watchForeground(onChange: (isForeground: boolean) => void): Unsubscribe;
  openSettings(): void;
  playHaptic(kind: 'selection' | 'success' | 'warning'): void;
  shareText(text: string): Promise<void>;
  /** Lets the user save `content` as a file. Resolves false on cancel. */
  saveFile(fileName: string, content: string): Promise<boolean>;
  /** Resolves with an empty list on cancel. */
  pickFiles(kind: 'csv' | 'audio'): Promise<PickedFile[]>;
}

export interface DeviceAdapters {
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  clock: Clock;
  location: LocationAdapter;
  speech: SpeechAdapter;
  clips: ClipAdapter;
  storage: Storage;
  secureStorage: SecureStorageAdapter;
  notifications: NotificationAdapter;
  pushGateway: PushGateway;
  backgroundDrive: BackgroundDriveAdapter;
  mediaControl: MediaControlAdapter;
  carDisplay: CarDisplayAdapter;
  system: SystemAdapter;
}
