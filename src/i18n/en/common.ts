// `toLocaleString` constructs a formatter on each call, which is too slow for list rows.
const countFormatter = new Intl.NumberFormat('en-US');

export function formatCount(count: number): string {
  return countFormatter.format(count);
}

/** "1 story", "2 stories". */
export function counted(count: number, one: string, many: string = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

export const commonStrings = {
  appName: 'Hashmark',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  clear: 'Clear',
  retry: 'Retry',
  undo: 'Undo',
  loading: 'Loading',
  offline: 'Offline',
  needsConnection: 'You’re offline. Try again when you’re connected.',
  failed: 'That didn’t work. Please try again.',
  linkFailed: 'Couldn’t open this link.',
  justNow: 'Just now',
  minutesAgo: (count: number): string => `${count}m ago`,
  hoursAgo: (count: number): string => `${count}h ago`,
  daysAgo: (count: number): string => `${count}d ago`,
  crashTitle: 'This screen hit a snag',
  crashHint: 'Your saved stories and settings are safe.',
  tryAgain: 'Try again',
  notSetUp: 'This build is not set up',
  missingSettings: (names: string[]): string =>
    `Set ${names.join(', ')} and build again; see .env.example.`,
};
