import type { AddressInfo } from 'node:net';
import { stripVTControlCharacters } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { deliver } from './inbox';

interface SmtpOptions {
  /** 0 takes any free port. */
  port: number;
  /** Whether to announce each message in the terminal. */
  print?: boolean;
}

interface RunningSmtpServer {
  port: number;
  close(): Promise<void>;
}

/** A mail server on loopback that puts every message in the inbox and forwards none. */
export async function startSmtpServer({ port, print }: SmtpOptions): Promise<RunningSmtpServer> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ from, replyTo, subject = '', text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address);
        deliver({
          to,
          from: from?.text ?? '',
          replyTo: replyTo?.text ?? null,
          subject,
          text,
          receivedAt: new Date().toISOString(),
        });
        if (print) console.log(stripVTControlCharacters(`Mail to ${to.join(', ')}: ${subject}`));
        done();
      }, done);
    },
  });

  // The listener stays, since a client that hangs up is also reported as an error.
  await new Promise<void>((resolve, reject) => {
    smtp.on('error', reject).listen(port, '127.0.0.1', resolve);
  });
  return {
    port: (smtp.server.address() as AddressInfo).port,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
