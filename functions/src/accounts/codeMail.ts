import { CODE_LIFETIME_MS } from '@domain/accounts/signIn';
import { MINUTE } from '@domain/time';
import type { Mail } from '../shared/mailer';

const INSTRUCTION = `Enter it in the app within ${CODE_LIFETIME_MS / MINUTE} minutes. It works once.`;
const REASSURANCE = "If you didn't ask for it, ignore this message. Nobody can sign in without it.";

export function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Hashmark code`,
    text: `Your Hashmark sign-in code is ${code}\n\n${INSTRUCTION}\n\n${REASSURANCE}\n`,
    html: `<div style="max-width:440px;margin:auto;font:16px/1.5 system-ui,sans-serif;color:#0f172a">
  <p>Your Hashmark sign-in code is</p>
  <p style="padding:16px;border-radius:20px;background:#dbeafe;color:#1e40af;font-size:36px;font-weight:800;letter-spacing:6px;text-align:center">${code}</p>
  <p>${INSTRUCTION}</p>
  <p style="font-size:13px;color:#475569">${REASSURANCE}</p>
</div>`,
  };
}
