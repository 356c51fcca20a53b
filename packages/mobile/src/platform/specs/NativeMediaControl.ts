// The TurboModule that observes, controls and ducks other audio apps. Codegen
// derives its Java and Objective-C++ interfaces from this file.

import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

// Codegen cannot follow imports, so this repeats the adapter's `NowPlaying`.
type NowPlaying = {
  title: string | null;
  artist: string | null;
  isPlaying: boolean;
};

export interface Spec extends TurboModule {
  hasAccess(): Promise<boolean>;
  /** Android opens a system settings page and resolves without waiting for it. */
  requestAccess(): Promise<boolean>;
  getNowPlaying(): Promise<NowPlaying | null>;
  /** Starts `onNowPlayingChange` events. Does nothing without access. */
  startObserving(): void;
  stopObserving(): void;
  /** `command` is `play`, `pause`, `next` or `previous`. */
  sendCommand(command: string): void;
  setDucking(isDucking: boolean): Promise<void>;
  readonly onNowPlayingChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('MediaControl');
