// Each of these resolves to null when it is done, and otherwise to what the fan should be told.
import * as v from 'valibot';
import { nameFault, tidyName } from '@domain/accounts/displayName';
import { CodeSchema, EmailSchema } from '@domain/accounts/signIn';
import { accountErrorStrings, nameFaultStrings } from '@/i18n/en/accounts';
import { failureOf } from '@/services/accountErrors';
import {
  completeProfile,
  requestCode,
  requestDeletion,
  saveDisplayName,
  signInWithCode,
} from '@/services/accountService';
import { signOut, useSessionStore } from './sessionStore';

export type Outcome = Promise<string | null>;

export async function sendCode(email: string): Outcome {
  if (!v.is(EmailSchema, email)) return accountErrorStrings.malformedEmail;
  return failureOf(requestCode(email));
}

export async function submitCode(email: string, code: string): Outcome {
  if (!v.is(CodeSchema, code)) return accountErrorStrings.malformedCode;
  return failureOf(signInWithCode(email, code));
}

export function chooseName(typed: string): Outcome {
  return saveName(typed, completeProfile);
}

export function changeName(uid: string, typed: string): Outcome {
  return saveName(typed, (name) => saveDisplayName(uid, name));
}

async function saveName(typed: string, save: (name: string) => Promise<void>): Outcome {
  const name = tidyName(typed);
  const fault = nameFault(name);
  return fault ? nameFaultStrings[fault] : failureOf(save(name));
}

export async function deleteAccount(): Outcome {
  const failure = await failureOf(requestDeletion());
  // If only the response was lost, the user listener has already reported the deletion.
  if (failure && useSessionStore.getState().endReason !== 'deleted') return failure;
  await signOut('deleted');
  return null;
}
