import { MAX_NAME_LENGTH, MIN_NAME_LENGTH, type NameFault } from '@domain/accounts/displayName';
import { CODE_DIGITS, CODE_LIFETIME_MS } from '@domain/accounts/signIn';
import { MINUTE, SECOND } from '@domain/time';
import { counted } from './common';

const tryAgainIn = (seconds: number): string =>
  `Try again in ${counted(Math.ceil((seconds * SECOND) / MINUTE), 'minute')}.`;

export const signInStrings = {
  emailTitle: 'Join the huddle',
  defaultReason: 'Sign in to comment, tag stories and keep your follows on every device.',
  emailLabel: 'E-mail',
  emailPlaceholder: 'you@example.com',
  emailHint: 'We’ll send you a code. There’s no password.',
  sendCode: 'Send code',
  privacy: 'Privacy policy',

  codeTitle: 'Check your inbox',
  codeSentTo: (email: string): string => `We sent a ${CODE_DIGITS}-digit code to ${email}`,
  codeLabel: 'Code',
  codeHint: `It works for ${CODE_LIFETIME_MS / MINUTE} minutes. Not there? Look in spam.`,
  verify: 'Continue',
  resend: 'Send a new code',
  resendIn: (seconds: number): string => `Send a new code in ${seconds}s`,
  resent: 'New code sent. It replaces the last one.',
  changeEmail: 'Use a different e-mail',

  nameTitle: 'Pick your name',
  nameReason: 'Fans see it beside your comments. They never see your e-mail.',
  acceptTerms: 'I accept the community terms',
  termsRequired: 'Accept the community terms to create your account.',
  read: 'Read',
  readTerms: 'Read the community terms',
  finish: 'Create account',
};

export const accountStrings = {
  invitation: 'Comment, tag stories and keep your follows on every device.',
  signIn: 'Sign in',
  roles: { fan: 'Signed in', moderator: 'Signed in as a moderator' },
  nameLabel: 'Display name',
  nameHint: `${MIN_NAME_LENGTH} to ${MAX_NAME_LENGTH} characters. You can change it later.`,
  rename: 'Change display name',
  renameHint: 'Earlier comments keep your old name.',
  save: 'Save',
  renamed: 'Name changed',

  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your follows, saves and blocks leave this device. They stay in your account.',
  unsentWarning: (count: number): string =>
    `${counted(count, 'change hasn’t', 'changes haven’t')} been sent yet and will be lost. Go online first to keep everything.`,
  signOutAnyway: 'Sign out anyway',
  signedOut: 'Signed out',
  sessionExpired: 'You’ve been signed out. Sign in again to keep anything you hadn’t sent.',

  delete: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'Your name, comments, tags, follows, saved stories and blocks will be erased from every device. This can’t be undone.',
  deleteForGood: 'Delete for good',
  deleted: 'Your account has been deleted',
};

export const accountErrorStrings = {
  malformedEmail: 'Enter an address like you@example.com.',
  malformedCode: `Enter the ${CODE_DIGITS} digits from the e-mail.`,
  badAddress: 'That address can’t receive mail. Check it for typos.',
  mailDown: 'We couldn’t send the e-mail just now. Try again in a moment.',
  expiredCode: 'That code has expired or was already used. Ask for a new one.',
  wrongCode: (triesLeft: number): string =>
    `That code isn’t right. ${counted(triesLeft, 'try', 'tries')} left.`,
  locked: (seconds: number): string => `Too many wrong codes. ${tryAgainIn(seconds)}`,
  tooManyCodes: (seconds: number): string => `Too many codes requested. ${tryAgainIn(seconds)}`,
  badName: 'That name isn’t allowed here. Please pick another.',
  noAnswer: 'We couldn’t reach Hashmark. Check your connection and try again.',
};

export const nameFaultStrings: Record<NameFault, string> = {
  tooShort: `Use at least ${MIN_NAME_LENGTH} characters.`,
  tooLong: `Use at most ${MAX_NAME_LENGTH} characters.`,
  noLetters: 'Include a letter or a number.',
  prohibited: accountErrorStrings.badName,
};
