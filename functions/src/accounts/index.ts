import { getAuth } from 'firebase-admin/auth';
import { onDocumentDeleted } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import * as v from 'valibot';
import { CodeSchema, EmailSchema } from '@domain/accounts/signIn';
import { getCallerAddress, parseRequest, requireUid } from '../shared/callers';
import { adminApp, database } from '../shared/db';
import type { Mailer } from '../shared/mailer';
import type { UsesSecrets } from '../shared/settings';
import { completeProfile } from './completeProfile';
import { deleteAccount } from './deleteAccount';
import type { AccountsDeps } from './deps';
import { eraseAccount } from './eraseAccount';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export interface AccountsServices extends UsesSecrets {
  mailer: Mailer;
  /** The key under which codes and addresses are hashed. */
  hashKey: () => string;
}

const RequestCodeSchema = v.object({ email: EmailSchema });
const VerifyCodeSchema = v.object({ email: EmailSchema, code: CodeSchema });
const ProfileSchema = v.object({
  displayName: v.pipe(v.string(), v.maxLength(200)),
  acceptsTerms: v.literal(true),
});

export function accountsFunctions({ secrets = [], mailer, hashKey }: AccountsServices): object {
  const deps = (): AccountsDeps => ({
    db: database(),
    auth: getAuth(adminApp()),
    mailer,
    hashKey: hashKey(),
  });

  return {
    requestCode: onCall({ secrets }, (request) => {
      const { email } = parseRequest(RequestCodeSchema, request);
      return requestCode(deps(), { email, caller: getCallerAddress(request) }, new Date());
    }),
    verifyCode: onCall({ secrets }, (request) =>
      verifyCode(deps(), parseRequest(VerifyCodeSchema, request), new Date()),
    ),
    completeProfile: onCall((request) => {
      const uid = requireUid(request);
      const { displayName } = parseRequest(ProfileSchema, request);
      return completeProfile(database(), uid, displayName, new Date());
    }),
    deleteAccount: onCall({ secrets }, (request) =>
      deleteAccount(deps(), requireUid(request), new Date()),
    ),
    eraseAccount: onDocumentDeleted(
      { document: 'users/{uid}', retry: true, timeoutSeconds: 540 },
      ({ params }) => eraseAccount(database(), getAuth(adminApp()), params.uid),
    ),
  };
}
