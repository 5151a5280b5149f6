import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readInbox } from '../../../dev/accounts/inbox';
import { inboxPage } from '../../../dev/accounts/inboxPage';
import { startSmtpServer } from '../../../dev/accounts/smtpServer';
import { productionMailer } from '../../../functions/src/accounts/production';
import { MailError, smtpMailer } from '../../../functions/src/shared/mailer';

const MAIL = { to: 'fan@example.com', subject: 'Hello', text: 'Hail' };
const mailerOn = (port, login?) =>
  smtpMailer(() => ({ host: '127.0.0.1', port, from: 'Hashmark <app@hashmark.test>', login }));

async function serverThat(options: SMTPServerOptions) {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...options,
  });
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => smtp.close());
  return (smtp.server.address() as AddressInfo).port;
}

test('text stays text in the headers, the body and the inbox page', async () => {
  const { port, close } = await startSmtpServer({ port: 0 });
  onTestFinished(close);
  const text = 'Héllo <script>alert(1)</script>\n.\nRCPT TO:<other@example.com>';
  await mailerOn(port).send({ ...MAIL, subject: 'Hi\r\nBcc: other@example.com', text });

  const [message] = readInbox();
  expect(message).toMatchObject({ to: [MAIL.to], subject: 'Hi Bcc: other@example.com' });
  expect(message.text.trim()).toBe(text);
  expect(inboxPage([message])).toContain('&lt;script&gt;alert(1)');
});

test('a server that is down is not blamed on the address', async () => {
  const { port, close } = await startSmtpServer({ port: 0 });
  await close();
  await expect(mailerOn(port).send(MAIL)).rejects.toMatchObject({ badAddress: false });
});

test.each([
  ['5.1.1 <fan@example.com> is unknown', true],
  ['5.1.8 The sender of mail to <fan@example.com> is unknown', false],
  ['5.7.1 Relaying to <fan@example.com> is denied', false],
])('"%s" blames the address: %s, and the error never quotes it', async (reply, badAddress) => {
  const port = await serverThat({ onRcptTo: (_to, _session, done) => done(new Error(reply)) });
  const error = await mailerOn(port)
    .send(MAIL)
    .catch((thrown) => thrown);
  expect(error).toMatchObject({ badAddress, message: 'The mail was not sent (EENVELOPE 550).' });
  expect(JSON.stringify([error, error.stack, error.cause])).not.toContain(MAIL.to);
});

test('a password is never sent without encryption', async () => {
  const onAuth = vi.fn((_auth, _session, done) => done(null, { user: 'app' }));
  const port = await serverThat({ allowInsecureAuth: true, onAuth });
  const sending = mailerOn(port, { user: 'app', pass: 'secret' }).send(MAIL);
  await expect(sending).rejects.toThrow(MailError);
  expect(onAuth).not.toHaveBeenCalled();
});

test('the production mailer names the setting that it lacks', async () => {
  vi.stubEnv('SMTP_HOST', '');
  await expect(productionMailer.send(MAIL)).rejects.toThrow('SMTP_HOST is missing');
});
