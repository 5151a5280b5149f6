import { escapeUTF8 as escape } from 'entities';
import type { InboxMessage } from './inbox';
import { TEST_LOGINS } from './logins';

// Reloading only when mail has come lets a code stay selected while it is copied.
const WATCH_SCRIPT = `setInterval(async () => {
  const [newest] = await (await fetch('inbox.json')).json();
  if ((newest?.receivedAt ?? '') !== document.body.dataset.newest) location.reload();
}, 1000);`;

export function inboxPage(messages: InboxMessage[]): string {
  const logins = TEST_LOGINS.map(({ email }) => `<strong>${email}</strong>`).join(', ');
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Inbox · Hashmark</title>
<link rel="icon" href="/site/mark.svg">
<link rel="stylesheet" href="/site/site.css">
<body data-newest="${messages[0]?.receivedAt ?? ''}">
<header class="masthead">
  <h1>Inbox</h1>
  <p>Everything that Hashmark mails lands here. Sign in as ${logins} or any other address.</p>
</header>
<main>${messages.map(card).join('') || '<section><p>No mail yet.</p></section>'}</main>
<script>${WATCH_SCRIPT}</script>`;
}

function card({ to, subject, text, receivedAt }: InboxMessage): string {
  return `<section>
  <h2>${escape(subject)}</h2>
  <p class="detail">To ${escape(to.join(', '))} at ${new Date(receivedAt).toLocaleTimeString()}</p>
  <p style="white-space: pre-wrap">${escape(text.trim())}</p>
</section>`;
}
