// A WebSocket server on loopback that speaks the `/realtime` protocol. It
// confirms subscriptions and pings by itself, and emits what a test scripts.

import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import NodeWebSocket, { WebSocketServer } from 'ws';
import type {
  ClientMessage,
  ServerMessage,
} from '../../src/services/api.generated';

/** The real server's `CloseCode.SESSION_EXPIRED`. */
export const SESSION_EXPIRED_CLOSE_CODE = 4401;

export class ScriptedSocketServer {
  /** What each connection sent, in the order in which they were opened. */
  readonly messagesByConnection: ClientMessage[][] = [];
  /** While true, nothing is answered, as on a dead connection. */
  isSilent = false;
  private readonly server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  private readonly changes = new EventEmitter();

  static async start(): Promise<ScriptedSocketServer> {
    const instance = new ScriptedSocketServer();
    instance.server.on('connection', socket => instance.acceptSocket(socket));
    await once(instance.server, 'listening');
    return instance;
  }

  /** The `openSocket` of a server connection that leads here. */
  readonly openSocket = (): WebSocket => {
    const { port } = this.server.address() as AddressInfo;
    const socket = new NodeWebSocket(`ws://127.0.0.1:${port}/realtime`);
    // Unlike a phone's socket, this one throws an error that has no listener.
    socket.on('error', () => {});
    return socket as unknown as WebSocket;
  };

  countOpenSockets(): number {
    return this.server.clients.size;
  }

  emitMessages(...messages: ServerMessage[]): void {
    for (const socket of this.server.clients) {
      for (const message of messages) socket.send(JSON.stringify(message));
    }
  }

  /** Without a `code`, the connections break without a closing handshake. */
  closeSockets(code?: number): void {
    for (const socket of this.server.clients) {
      if (code === undefined) socket.terminate();
      else socket.close(code);
    }
  }

  /** Checks `condition` after each connection, message and disconnection. */
  async waitUntil(condition: () => unknown): Promise<void> {
    while (!condition()) await once(this.changes, 'change');
  }

  async stop(): Promise<void> {
    this.closeSockets();
    await new Promise(resolve => this.server.close(resolve));
  }

  private acceptSocket(socket: NodeWebSocket): void {
    const messages: ClientMessage[] = [];
    this.messagesByConnection.push(messages);
    socket.on('message', text => {
      const message = JSON.parse(String(text)) as ClientMessage;
      const reply = buildReply(message);
      messages.push(message);
      if (reply && !this.isSilent) socket.send(JSON.stringify(reply));
      this.changes.emit('change');
    });
    socket.on('close', () => this.changes.emit('change'));
    this.changes.emit('change');
  }
}

function buildReply(message: ClientMessage): ServerMessage | null {
  if (message.type === 'ping') return { type: 'pong' };
  if (message.type !== 'subscribe') return null;
  return { type: 'subscribed', area: message.area ?? 'viewport' };
}
