import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import * as v from 'valibot';
import { FeedbackFormSchema } from '@domain/feedback';
import { deviceCaller, InstallSecretSchema, parseRequest } from '../shared/callers';
import { database } from '../shared/db';
import type { UsesSecrets } from '../shared/settings';
import { mailFeedback, type FeedbackMail } from './mailFeedback';
import { storeFeedback } from './storeFeedback';

export interface FeedbackServices extends UsesSecrets, FeedbackMail {}

const RequestSchema = v.object({
  ...FeedbackFormSchema.entries,
  installSecret: InstallSecretSchema,
});

export function feedbackFunctions({ secrets = [], ...mail }: FeedbackServices): object {
  return {
    sendFeedback: onCall((request) => {
      const { installSecret, ...form } = parseRequest(RequestSchema, request);
      return storeFeedback(database(), deviceCaller(request, installSecret), form, new Date());
    }),
    mailFeedback: onDocumentCreated(
      { document: 'feedback/{id}', retry: true, secrets },
      ({ params }) => mailFeedback(database(), mail, params.id, new Date()),
    ),
  };
}
