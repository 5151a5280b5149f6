/** One notification, as the functions send it and the app receives it. */
export interface PushMessage {
  /** The same on every attempt to deliver it. */
  id: string;
  clusterId: string;
  /** The version that the headline is from. */
  articleId: string;
  breaking: boolean;
  title: string;
  body: string;
}

export interface Delivery {
  token: string;
  message: PushMessage;
}

/** A `dead` token is dropped for good; a `failed` delivery is tried again. */
export type DeliveryOutcome = 'sent' | 'dead' | 'failed';

/** The server's half of the push gateway. */
export interface PushSender {
  /**
   * Resolves to one outcome for each delivery, in order. If it rejects, or the function dies before
   * it has stored the outcomes, the same deliveries come again: give the vendor `message.id` as its
   * idempotency or collapse key, so that a device shows each once. A rejection is logged, so its
   * message must not contain a key or a device token.
   */
  send(deliveries: Delivery[]): Promise<DeliveryOutcome[]>;
}

/** What came of a staff flag. The story is marked as breaking in every case. */
export type FlagOutcome = 'pushed' | 'alreadyPushed' | 'noSender';
