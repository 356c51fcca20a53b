// The TurboModule that reads Android's system-wide location setting. The
// geolocation library reports the same error for that setting as for a tunnel.
// Codegen leaves a module whose name ends in `Android` out of the iOS build.

import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  isEnabled(): boolean;
  readonly onEnabledChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('LocationSettingAndroid');
