import * as v from 'valibot';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { FeedbackFormSchema, type Feedback } from '@domain/feedback';
import { feedbackStrings as strings } from '@/i18n/en/feedback';
import { appServices } from '@/platform/appServices';
import { errorCode } from '@/services/connection';
import {
  fetchFeedback,
  pickScreenshot,
  storedAccountDrafts,
  storedSignedOutDraft,
  submitFeedback,
  type FeedbackDraft,
} from '@/services/feedback';
import { appVersion } from '@/utils/appVersion';
import { afterSignIn, afterSignOut } from './sessionEvents';
import { useSessionStore } from './sessionStore';
import { useStaffData, type StaffData } from './staffStore';
import { showError } from './toastStore';

export type FeedbackResult = 'sent' | 'badText' | 'tooMany' | 'failed';

const BLANK: FeedbackDraft = { text: '', contact: '', screenshotId: null };

/** The draft outlasts leaving the form, a failure and a restart. */
export const useFeedbackStore = create<FeedbackDraft>(() => BLANK);

export async function startFeedback(): Promise<void> {
  useFeedbackStore.setState((await storedSignedOutDraft.read()) ?? BLANK);
  afterSignOut((endReason) => {
    if (endReason !== 'expired') deleteScreenshotFile();
    useFeedbackStore.setState(BLANK);
  });
  afterSignIn((uid) => void loadAccountDraft(uid));
}

/** Restores the draft of `uid`, and moves anything typed while signed out into it. */
async function loadAccountDraft(uid: string): Promise<void> {
  const accountDraft = (await storedAccountDrafts.read(uid)) ?? BLANK;
  if (useSessionStore.getState().user?.id !== uid) return;
  const signedOutDraft = useFeedbackStore.getState();
  const draft = {
    text: [accountDraft.text, signedOutDraft.text].filter(Boolean).join('\n\n'),
    contact: signedOutDraft.contact || accountDraft.contact,
    screenshotId: signedOutDraft.screenshotId ?? accountDraft.screenshotId,
  };
  useFeedbackStore.setState(draft);
  if (shallow(signedOutDraft, BLANK)) return;
  if (await storedAccountDrafts.write([[uid, draft]])) await storedSignedOutDraft.remove();
}

export function editFeedback(change: Partial<FeedbackDraft>): void {
  useFeedbackStore.setState(change);
  const draft = useFeedbackStore.getState();
  const { user } = useSessionStore.getState();
  if (user) void storedAccountDrafts.write([[user.id, draft]]);
  else void storedSignedOutDraft.write(draft);
}

export function canAttachScreenshot(): boolean {
  return appServices().media !== undefined;
}

export async function attachScreenshot(): Promise<void> {
  try {
    const file = await pickScreenshot();
    if (file) editFeedback({ screenshotId: (await appServices().media?.put(file)) ?? null });
  } catch {
    showError(strings.attachFailed);
  }
}

function deleteScreenshotFile(): void {
  const { media } = appServices();
  const { screenshotId } = useFeedbackStore.getState();
  if (screenshotId) media?.remove(screenshotId).catch(() => undefined);
}

export function detachScreenshot(): void {
  deleteScreenshotFile();
  editFeedback({ screenshotId: null });
}

export async function sendFeedback(): Promise<FeedbackResult> {
  const draft = useFeedbackStore.getState();
  const form = v.safeParse(FeedbackFormSchema, {
    ...draft,
    contact: draft.contact.trim() || null,
    appVersion,
  });
  if (!form.success) return 'badText';
  try {
    await submitFeedback(form.output);
  } catch (error) {
    return errorCode(error) === 'functions/resource-exhausted' ? 'tooMany' : 'failed';
  }
  editFeedback(BLANK);
  return 'sent';
}

export function useFeedbackInbox(): StaffData<Feedback[]> {
  return useStaffData(fetchFeedback);
}
