// A value that notifies its watchers when it changes.

import type { Unsubscribe } from '../../src/platform/types';

export class Observable<Value> {
  private readonly watchers = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  get = (): Value => this.value;

  set = (value: Value): void => {
    if (value === this.value) return;
    this.value = value;
    [...this.watchers].forEach(watcher => watcher(value));
  };

  /** Calls `watcher` with the current value first. */
  watch = (watcher: (value: Value) => void): Unsubscribe => {
    this.watchers.add(watcher);
    watcher(this.value);
    return () => this.watchers.delete(watcher);
  };
}
