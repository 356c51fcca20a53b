// Controls the simulated car.

import { useSyncExternalStore } from 'react';
import type { PreviewHandle } from '../browser/previewHandle';
import { DEMO_POSES } from '../device/demoPoses';
import { ToggleButton } from './ToggleButton';

const FAST_FORWARD_RATE = 10;
const OFF_ROUTE_DISTANCE_M = 80;

export function CarControls({ car }: PreviewHandle) {
  const speedKph = useSyncExternalStore(car.speedKph.watch, car.speedKph.get);
  return (
    <section>
      <h2>Car</h2>
      <label className="slider">
        Speed
        <input
          type="range"
          max={140}
          value={speedKph ?? 0}
          onChange={event => car.speedKph.set(event.target.valueAsNumber)}
        />
        <output>
          {speedKph === null ? 'At the limit' : `${speedKph} km/h`}
        </output>
      </label>
      <div className="buttons">
        <ToggleButton
          label="Follow the limit"
          observable={car.speedKph}
          on={null}
          off={50}
        />
        <ToggleButton
          label="Pause"
          observable={car.speedKph}
          on={0}
          off={null}
        />
        <ToggleButton
          label="Fast-forward"
          observable={car.timeRate}
          on={FAST_FORWARD_RATE}
          off={1}
        />
        <ToggleButton
          label="Leave the route"
          observable={car.offRouteM}
          on={OFF_ROUTE_DISTANCE_M}
          off={0}
        />
      </div>
      <h3>Move to</h3>
      <div className="buttons">
        {Object.values(DEMO_POSES).map(pose => (
          <button key={pose.name} onClick={() => car.moveTo(pose)}>
            {pose.name}
          </button>
        ))}
      </div>
    </section>
  );
}
