export interface PushMessage {
  clusterId: string;
  title: string;
  body: string;
}

export type PushRegistration = { status: 'granted'; token: string } | { status: 'denied' };

export interface PushGateway {
  /** Asks for permission if it was never asked, and gives this device's address. */
  register(): Promise<PushRegistration>;
  /** A push arrived while the app is open. Returns a function that stops listening. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  /** A push was tapped, including the one that started the app. */
  onOpen(handler: (clusterId: string) => void): () => void;
}
