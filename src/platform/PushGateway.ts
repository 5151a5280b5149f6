import type { PushMessage } from '@domain/push/message';

export type PushPermission = { status: 'granted'; token: string } | { status: 'denied' };

/** `articleId` is the version whose headline the push showed. */
export type OpenHandler = (clusterId: string, articleId?: string) => void;

/** The device's half of push; the server's is `PushSender`. */
export interface PushGateway {
  /**
   * Asks for permission if it was never asked, and gives this device's address. While notifications
   * are on it is called again whenever the app comes to the front, since both can change.
   */
  register(): Promise<PushPermission>;
  /** A push arrived while the app is open. Returns a function that stops listening. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  /** A push was tapped, including the one that started the app. */
  onOpen(handler: OpenHandler): () => void;
}
