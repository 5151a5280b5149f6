import { launchImageLibraryAsync } from 'expo-image-picker';
import { collection, getDocsFromServer, limit, orderBy, query } from 'firebase/firestore';
import * as v from 'valibot';
import { FeedbackSchema, type Feedback, type FeedbackForm } from '@domain/feedback';
import { appServices } from '@/platform/appServices';
import type { MediaFile } from '@/platform/MediaStore';
import { callFunction } from './callFunction';
import { reachBackend } from './connection';
import { parseDocuments } from './documents';
import { installSecret } from './installSecret';
import { storedCollection } from './storage/storedCollection';
import { storedValue } from './storage/storedValue';
import { UNSENT_DATA_NAMES } from './storage/unsentData';

const INBOX_SIZE = 100;

const DraftSchema = v.object({
  text: v.string(),
  contact: v.string(),
  screenshotId: v.nullable(v.string()),
});
export type FeedbackDraft = v.InferOutput<typeof DraftSchema>;

export const storedSignedOutDraft = storedValue({
  name: 'feedbackDraft',
  schema: DraftSchema,
  kind: 'personal',
});

/** Keyed by uid, so that only its author can read the draft of an expired session. */
export const storedAccountDrafts = storedCollection({
  name: UNSENT_DATA_NAMES.feedbackDrafts,
  schema: DraftSchema,
  kind: 'personal',
});

export async function pickScreenshot(): Promise<MediaFile | undefined> {
  return (await launchImageLibraryAsync({ mediaTypes: 'images', quality: 0.8 })).assets?.[0];
}

export async function submitFeedback(form: FeedbackForm): Promise<void> {
  await callFunction('sendFeedback', { ...form, installSecret: await installSecret() });
}

export async function fetchFeedback(): Promise<Feedback[]> {
  const { db } = appServices().firebase;
  const newest = query(collection(db, 'feedback'), orderBy('createdAt', 'desc'), limit(INBOX_SIZE));
  return parseDocuments(FeedbackSchema, (await reachBackend(getDocsFromServer(newest))).docs);
}
