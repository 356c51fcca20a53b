// A button that switches an observable between two values.

import { useSyncExternalStore } from 'react';
import type { Observable } from '../device/Observable';

interface ToggleButtonProps<Value> {
  label: string;
  observable: Observable<Value>;
  on: NoInfer<Value>;
  off: NoInfer<Value>;
  onChange?(value: Value): void;
}

export function ToggleButton<Value>({
  label,
  observable,
  on,
  off,
  onChange = observable.set,
}: ToggleButtonProps<Value>) {
  const isOn = useSyncExternalStore(observable.watch, observable.get) === on;
  return (
    <button aria-pressed={isOn} onClick={() => onChange(isOn ? off : on)}>
      {label}
    </button>
  );
}
