// Controls the simulated phone.

import type { PreviewHandle } from '../browser/previewHandle';
import { ToggleButton } from './ToggleButton';

function reinstallApp(): void {
  localStorage.clear();
  location.reload();
}

export function DeviceControls({ device }: PreviewHandle) {
  return (
    <section>
      <h2>Phone</h2>
      <div className="buttons">
        <ToggleButton
          label="Lose GPS"
          observable={device.hasGps}
          on={false}
          off={true}
        />
        <ToggleButton
          label="Go offline"
          observable={device.isOnline}
          on={false}
          off={true}
        />
        <ToggleButton
          label="Deny permission"
          observable={device.locationPermission}
          on="denied"
          off="granted"
          onChange={status => device.changeLocationPermission(status)}
        />
        <ToggleButton
          label="In the background"
          observable={device.isForeground}
          on={false}
          off={true}
        />
        <button onClick={reinstallApp}>Reinstall</button>
      </div>
    </section>
  );
}
