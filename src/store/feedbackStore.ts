import * as v from 'valibot';
import { create } from 'zustand';
import { FeedbackFormSchema, type Feedback } from '@domain/feedback';
import { feedbackStrings as strings } from '@/i18n/en/feedback';
import { appServices } from '@/platform/appServices';
import { errorCode } from '@/services/connection';
import {
  fetchFeedback,
  pickScreenshot,
  storedFeedbackDraft,
  submitFeedback,
  type FeedbackDraft,
} from '@/services/feedback';
import { appVersion } from '@/utils/appVersion';
import { beforeSignOut } from './sessionStore';
import { useStaffData, type StaffData } from './staffStore';
import { showError } from './toastStore';

export type FeedbackResult = 'sent' | 'badText' | 'tooMany' | 'failed';

const BLANK: FeedbackDraft = { text: '', contact: '', screenshotId: null };

/** The draft outlasts leaving the form, a failure and a restart. */
export const useFeedbackStore = create<FeedbackDraft>(() => BLANK);

export async function startFeedback(): Promise<void> {
  beforeSignOut(() => useFeedbackStore.setState(BLANK));
  useFeedbackStore.setState((await storedFeedbackDraft.read()) ?? BLANK);
}

export function editFeedback(change: Partial<FeedbackDraft>): void {
  useFeedbackStore.setState(change);
  void storedFeedbackDraft.write(useFeedbackStore.getState());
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

export function detachScreenshot(): void {
  const { screenshotId } = useFeedbackStore.getState();
  editFeedback({ screenshotId: null });
  if (screenshotId)
    appServices()
      .media?.remove(screenshotId)
      .catch(() => undefined);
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
