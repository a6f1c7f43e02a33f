export interface BusListener {
  onMessage(text: string): void;
  /** The subscription is active again after an interruption that may have dropped messages. */
  onReconnect(): void;
}

/** Carries text of any length to every listening process, in the order that one sender sent it. */
export interface BusTransport {
  listen(listener: BusListener): Promise<void>;
  send(text: string): Promise<void>;
  close(): Promise<void>;
}
