import { SECOND } from '@domain/time';

const SMTP_TIMEOUT_MS = 10 * SECOND;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  replyTo?: string;
}

export interface Mailer {
  /** Resolves once the server has taken the message, and otherwise throws a `MailError`. */
  send(mail: Mail): Promise<void>;
}

interface SmtpSettings {
  host: string;
  port: number;
  from: string;
  /** With a login, the connection must be encrypted. */
  login?: { user: string; pass: string };
}

interface SmtpFault {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** Safe to log, unlike an SMTP server's own words, which often quote the address. */
export class MailError extends Error {
  /** The server says that there is no such mailbox, so trying again won't help. */
  readonly badAddress: boolean;

  constructor({ code = 'unknown', command, response = '', responseCode }: SmtpFault) {
    super(`The mail was not sent (${[code, responseCode].filter(Boolean).join(' ')}).`);
    // Statuses 5.1.1 to 5.1.3 are about the address. Other refusals are about our set-up.
    this.badAddress = command === 'RCPT TO' && /\b5\.1\.[1-3]\b/.test(response);
  }
}

export function smtpMailer(readSettings: () => SmtpSettings): Mailer {
  return {
    async send({ to, replyTo, ...content }) {
      const { host, port, from, login } = readSettings();
      // Loaded here, so that the functions that send no mail start sooner.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        host,
        port,
        auth: login,
        requireTLS: login !== undefined,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      try {
        await transport.sendMail({
          ...content,
          from,
          to: mailbox(to),
          replyTo: replyTo && mailbox(replyTo),
        });
      } catch (error) {
        throw new MailError(error as SmtpFault);
      }
    },
  };
}

/** Given as a plain string, an address would be parsed as a list of them. */
function mailbox(address: string): { name: string; address: string } {
  return { name: '', address };
}
