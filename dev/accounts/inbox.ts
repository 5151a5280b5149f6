const KEPT_MESSAGES = 500;

export interface InboxMessage {
  to: string[];
  from: string;
  replyTo: string | null;
  subject: string;
  text: string;
  receivedAt: string;
}

let messages: InboxMessage[] = [];

export function deliver(message: InboxMessage): void {
  messages = [message, ...messages].slice(0, KEPT_MESSAGES);
}

/** Newest first; with an address, only what was sent to it. */
export function readInbox(address?: string): InboxMessage[] {
  return messages.filter(({ to }) => !address || to.includes(address));
}

export function emptyInbox(): void {
  messages = [];
}
