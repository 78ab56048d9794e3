import type { TokenSource } from './authentication';
import type { Session } from './types';

const HEARTBEAT_INTERVAL_MS = 25_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export type LiveEvent =
  { type: 'session_changed'; session: Session } | { type: 'member_changed' } | { type: 'notification_created' };

type ServerMessage = LiveEvent | { type: 'authenticated' } | { type: 'pong' };

interface LiveSocketOptions {
  apiUrl: string;
  tokenSource: TokenSource | null;
  onEvent: (event: LiveEvent) => void;
  /** Called when the connection is back after an interruption, during which events may have been missed. */
  onReconnected: () => void;
}

/** The connection to /ws/updates. It reconnects with backoff until `close` is called. */
export class LiveSocket {
  private socket: WebSocket | undefined;
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isAwaitingReply = false;
  private isClosed = false;

  constructor(private readonly options: LiveSocketOptions) {
    this.openConnection();
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    this.closeConnection();
  }

  private openConnection(): void {
    const { apiUrl, tokenSource } = this.options;
    const accessToken = tokenSource?.getAccessToken();
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws/updates`);

    socket.onopen = () => this.sendMessage(accessToken ? { type: 'authenticate', accessToken } : { type: 'ping' });
    socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(String(data)) as ServerMessage);
    socket.onclose = ({ code }) => {
      this.closeConnection();
      const isTokenRejected = code === UNAUTHORIZED_CLOSE_CODE && accessToken !== undefined;
      // A refresh that fails in transport is repeated when the next connection is rejected.
      const refresh = isTokenRejected ? tokenSource?.refreshAccessToken(accessToken) : undefined;
      void Promise.allSettled([refresh]).then(() => this.scheduleReconnect());
    };

    this.socket = socket;
    this.isAwaitingReply = true;
    this.heartbeatTimer = setInterval(() => this.checkHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  private closeConnection(): void {
    clearInterval(this.heartbeatTimer);
    if (this.socket !== undefined) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
    }
  }

  private sendMessage(message: Record<string, string>): void {
    this.socket?.send(JSON.stringify(message));
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type !== 'authenticated' && message.type !== 'pong') {
      this.options.onEvent(message);
      return;
    }
    this.isAwaitingReply = false;
    if (this.failureCount > 0) {
      this.failureCount = 0;
      this.options.onReconnected();
    }
  }

  /** A connection that is lost in a tunnel emits no close event, so a missing reply counts as one. */
  private checkHeartbeat(): void {
    if (this.isAwaitingReply) {
      this.closeConnection();
      this.scheduleReconnect();
    } else {
      this.isAwaitingReply = true;
      this.sendMessage({ type: 'ping' });
    }
  }

  private scheduleReconnect(): void {
    if (this.isClosed) {
      return;
    }
    const maxDelay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount, MAX_RECONNECT_DELAY_MS);
    this.failureCount += 1;
    // The jitter spreads the reconnections after a server restart.
    this.reconnectTimer = setTimeout(() => this.openConnection(), maxDelay * (0.5 + Math.random() / 2));
  }
}
