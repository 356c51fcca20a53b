// Keeps one WebSocket to the server open, and subscribed to the given areas.

import { SECOND_MS } from '../helpers/units';
import type {
  BoundingBox,
  ClientMessage,
  ServerMessage,
  SubscriptionArea,
} from './api.generated';
import { REQUEST_TIMEOUT_MS } from './serverConnection';

export const PING_INTERVAL_MS = 15 * SECOND_MS;
export const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
const SESSION_EXPIRED_CLOSE_CODE = 4401;

export interface RealtimeHandlers {
  onMessage(message: ServerMessage): void;
  /** The server has answered on a new socket. */
  onConnected(): void;
  /** The socket failed or timed out, and a retry is scheduled. */
  onInterrupted(): void;
  onTokenRejected(): void;
}

/** Jitter keeps clients from reconnecting together after a server restart. */
export function computeRetryDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(
    MAX_RETRY_DELAY_MS,
    FIRST_RETRY_DELAY_MS * 2 ** failureCount
  );
  return (ceilingMs * (1 + Math.random())) / 2;
}

export class RealtimeClient {
  private readonly bboxByArea = new Map<SubscriptionArea, BoundingBox>();
  private socket: WebSocket | null = null;
  private phase: 'closed' | 'connecting' | 'open' | 'connected' = 'closed';
  private token: string | null = null;
  private failureCount = 0;
  /** The one pending step: a ping, a response timeout or a retry. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly createSocket: () => WebSocket,
    private readonly handlers: RealtimeHandlers
  ) {}

  /** Replaces any current socket. A guest has no `token`. */
  connect(token: string | null): void {
    this.disconnect();
    this.token = token;
    this.failureCount = 0;
    this.openSocket();
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.phase = 'closed';
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  /** The subscription is renewed on every new socket. */
  subscribeToArea(area: SubscriptionArea, bbox: BoundingBox): void {
    this.bboxByArea.set(area, bbox);
    this.sendMessage({ type: 'subscribe', area, bbox });
  }

  private openSocket(): void {
    this.phase = 'connecting';
    this.socket = this.createSocket();
    this.socket.onopen = () => this.handleOpen();
    this.socket.onmessage = event =>
      this.handleMessage(JSON.parse(event.data) as ServerMessage);
    // A socket error is always followed by `close`.
    this.socket.onclose = event => this.handleFailure(event.code);
    this.scheduleStep(() => this.handleFailure(), REQUEST_TIMEOUT_MS);
  }

  private handleOpen(): void {
    this.phase = 'open';
    if (this.token)
      this.sendMessage({ type: 'authenticate', token: this.token });
    for (const [area, bbox] of this.bboxByArea) {
      this.sendMessage({ type: 'subscribe', area, bbox });
    }
    this.sendPing();
  }

  private handleMessage(message: ServerMessage): void {
    this.scheduleStep(() => this.sendPing(), PING_INTERVAL_MS);
    if (this.phase === 'open') {
      this.phase = 'connected';
      this.failureCount = 0;
      this.handlers.onConnected();
    }
    this.handlers.onMessage(message);
  }

  private handleFailure(closeCode?: number): void {
    this.disconnect();
    this.scheduleStep(
      () => this.openSocket(),
      computeRetryDelayMs(this.failureCount)
    );
    this.failureCount += 1;
    if (closeCode === SESSION_EXPIRED_CLOSE_CODE) {
      this.token = null;
      this.handlers.onTokenRejected();
    } else {
      this.handlers.onInterrupted();
    }
  }

  /** A half-open connection emits no `close`; only a timeout detects it. */
  private sendPing(): void {
    this.sendMessage({ type: 'ping' });
    this.scheduleStep(() => this.handleFailure(), REQUEST_TIMEOUT_MS);
  }

  private sendMessage(message: ClientMessage): void {
    if (this.phase === 'open' || this.phase === 'connected') {
      this.socket?.send(JSON.stringify(message));
    }
  }

  private scheduleStep(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }
}
