// A car display that records what it shows. It starts disconnected.

import type {
  CarAlert,
  CarContent,
  CarDisplayAdapter,
  CarEvent,
} from '../../src/platform/car/types';

export interface SimulatedCarDisplay extends CarDisplayAdapter {
  content: CarContent | null;
  readonly alerts: CarAlert[];
  emitEvent(event: CarEvent): void;
}

export function createSimulatedCarDisplay(): SimulatedCarDisplay {
  const watchers = new Set<(event: CarEvent) => void>();
  const display: SimulatedCarDisplay = {
    content: null,
    alerts: [],
    emitEvent: event => watchers.forEach(watcher => watcher(event)),
    watchEvents(onEvent) {
      watchers.add(onEvent);
      return () => watchers.delete(onEvent);
    },
    showContent(content) {
      display.content = content;
    },
    showAlert: alert => display.alerts.push(alert),
  };
  return display;
}
