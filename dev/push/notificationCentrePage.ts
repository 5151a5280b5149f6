import { escapeUTF8 as escape } from 'entities';
import type { PushMessage } from '@domain/push/message';
import type { LocalDevice } from './relay';

const STYLE = `
  body { font: 16px system-ui; max-width: 30rem; margin: 2rem auto; padding: 0 1rem }
  h2 { font-size: 1rem; margin: 2rem 0 .5rem }
  button { font: inherit; cursor: pointer; padding: .5rem 1rem; border: 0; border-radius: 1rem; background: #8883 }
  .push { width: 100%; margin-top: .5rem; padding: 1rem; text-align: left }
  .push b { display: block; margin-bottom: .25rem }`;

function form(action: string, fields: Record<string, string>, button: string): string {
  const inputs = Object.entries(fields).map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${escape(value)}">`,
  );
  return `<form method="post" action="${escape(action)}">${inputs.join('')}${button}</form>`;
}

function notification(path: string, { clusterId, articleId, title, body }: PushMessage): string {
  const button = `<button class="push"><b>${escape(title)}</b>${escape(body)}</button>`;
  return form(`${path}/open`, { clusterId, articleId }, button);
}

function deviceSection({ id, allowed, messages }: LocalDevice): string {
  const path = `/push/devices/${encodeURIComponent(id)}`;
  const permission = form(
    `${path}/permission`,
    { permission: allowed ? 'denied' : 'granted' },
    `<button>${allowed ? 'Deny' : 'Grant'} permission</button>`,
  );
  const list = messages.map((message) => notification(path, message)).reverse();
  return `<h2>Device ${escape(id)}</h2>${permission}${list.join('') || '<p>No pushes yet.</p>'}`;
}

/** What a phone's lock screen and notification settings would be. */
export function notificationCentrePage(devices: LocalDevice[]): string {
  const empty = '<p>No devices yet. In the app, turn on More › Notifications.</p>';
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark">
<link rel="icon" href="data:,"><title>Hashmark pushes</title><style>${STYLE}</style>
<h1>Pushes</h1><p>Tap one to open its story on that device, even if the app is closed.</p>
${devices.map(deviceSection).join('') || empty}</html>`;
}
