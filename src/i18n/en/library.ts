const day = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });

export const libraryStrings = {
  saved: 'Saved for later',
  alreadySaved: 'Already in Saved',
  removed: 'Removed from Saved',
  blocked: (name: string): string => `Blocked ${name}`,
  unblocked: (name: string): string => `Unblocked ${name}`,
  muted: (name: string): string => `Muted ${name}`,
  unmuted: (name: string): string => `Unmuted ${name}`,
  paused: (until: string): string => `Posting paused until ${day.format(new Date(until))}`,
  refused: 'The server didn’t accept it.',
  undone: (reason: string): string => `Your change was undone. ${reason}`,
  storageFailed: {
    write: 'Couldn’t store that on this device. Free up some space and try again.',
    read: 'Some of your data on this device couldn’t be read. Try restarting the app.',
  },
};
