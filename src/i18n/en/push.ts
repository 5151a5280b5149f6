import { counted } from './common';

export const pushStrings = {
  master: 'Allow notifications',
  masterDetail: 'On this device',
  notifyMeOf: 'Notify me of',
  breaking: 'Breaking news',
  breakingDetail: 'Only the biggest stories',
  topics: 'Players and subjects',
  topicsDetail: (count: number): string =>
    count === 0 ? 'Choose them in Topics' : `New stories about ${counted(count, 'topic')}`,
  promise: (max: number): string =>
    `Never more than ${max} a day, and nothing from sources you’ve blocked or about things you’ve muted.`,
  unsent: 'Your change will apply when Hashmark can connect.',
  couldNotTurnOn: 'Notifications couldn’t be turned on. Check your connection and try again.',

  deniedTitle: 'Notifications are blocked',
  deniedOnPhone:
    'Open Settings, choose Notifications and allow them for Hashmark. Then switch them on here.',
  deniedInBrowser:
    'Allow notifications in your browser’s settings for this site. Then switch them on here.',
  openSettings: 'Open Settings',
  unavailableTitle: 'Notifications aren’t available',
  unavailable: 'This version of Hashmark can’t send them. Topics you follow still fill My Feed.',

  dismiss: 'Dismiss',

  flag: 'Flag as breaking',
  flagAgain: 'Push this breaking story',
  flagDetail: 'Moderators only',
  flagQuestion: 'Flag as breaking?',
  flagWarning: (headline: string): string =>
    `“${headline}” will be marked as breaking for everyone, and pushed to any fan who has breaking news on. This can’t be undone.`,
  flagConfirm: 'Flag story',
  flagged: {
    pushed: 'Flagged as breaking. The push is on its way.',
    alreadyPushed: 'This story has already been pushed.',
    noSender: 'Flagged as breaking. Push isn’t set up, so nobody was notified.',
  },
};
