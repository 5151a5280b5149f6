import { counted, formatCount } from './common';

export const staffStrings = {
  moderatorsOnly: 'For moderators only',
  moderatorsOnlyHint: 'Sign in with a moderator’s account to see this.',
  refresh: 'Refresh',
  loadFailed: 'This couldn’t be loaded',
  loadFailedHint: 'Check your connection and try again.',
  refreshFailed: 'Couldn’t refresh, so this may be out of date.',
  never: 'Never',
  lastSuccess: 'Last success',

  noSources: 'No sources yet',
  noSourcesHint: 'Load a team file with the load-team command.',
  healthy: (count: number, total: number): string => `${count} of ${total} healthy`,
  sourceStatus: {
    gone: 'Gone',
    failing: 'Failing',
    moved: 'Moved',
    quiet: 'Quiet',
    unpolled: 'Not polled yet',
    well: 'Healthy',
    inactive: 'Inactive',
  },
  lastNewItem: 'Last new item',
  failureRun: (count: number, nextTry: Date): string =>
    `Failed ${counted(count, 'time')} in a row. Next try after ${nextTry.toLocaleString(undefined, {
      weekday: 'short',
      hour: 'numeric',
      minute: '2-digit',
    })}.`,
  moved: 'Put its new address in the team file:',
  quiet: 'The feed answers, but has had nothing new lately.',
  hourly: 'While a source is healthy, its last success is noted once an hour.',

  jobNames: {
    pollNews: 'News',
    refreshScores: 'Scores',
    refreshVideos: 'Videos',
    revokeRefunds: 'Refunds',
  },
  jobSchedules: {
    pollNews: 'Every 10 minutes',
    refreshScores: 'Every 30 seconds in games, otherwise hourly',
    refreshVideos: 'Every 30 minutes',
    revokeRefunds: 'Every hour',
  },
  jobStatus: {
    neverRan: 'Never ran',
    overdue: 'Overdue',
    died: 'Didn’t finish',
    failed: 'Failed',
    running: 'Running',
    well: 'Healthy',
  },
  lastRun: 'Last run',
  notStarting: (name: string): string => `Check that ${name} is deployed and its schedule is on.`,
  died: (name: string): string => `Its last run timed out or crashed. See the logs of ${name}.`,
  /** A count that a job reported under a name such as `newArticles`. */
  jobCount: (name: string, count: number): string =>
    `${name.replace(/[A-Z]/g, ' $&').toLowerCase()}: ${formatCount(count)}`,
};
