/** Replaces the global WebSocket. A test plays the server through the `emit` methods. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly sentMessages: { type: string }[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static install(): void {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (socket === undefined) {
      throw new Error('No WebSocket was opened');
    }
    return socket;
  }

  send(text: string): void {
    this.sentMessages.push(JSON.parse(text));
  }

  close(): void {
    this.isClosed = true;
  }

  /** Accepts the connection and answers the client's first message, as the server does. */
  emitHandshake(): void {
    this.onopen?.();
    this.emitMessage({ type: this.sentMessages[0]?.type === 'authenticate' ? 'authenticated' : 'pong' });
  }

  emitMessage(message: object): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitClose(code = 1006): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
