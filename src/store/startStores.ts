import { create } from 'zustand';
import { startCatalogue } from './catalogueStore';
import { startConnection } from './connectionStore';
import { startDrafts } from './draftStore';
import { startFeedback } from './feedbackStore';
import { startFeedView } from './feedViewStore';
import { startLibrary } from './libraryStartup';
import { startNews } from './newsStore';
import { startNotifications } from './notificationStore';
import { startPurchases } from './purchaseStore';
import { startSession } from './sessionStore';
import { startTags } from './tagStore';
import { startVisit } from './visitStore';

/** True once the device's own data has been read, so the first cards already honour its blocks. */
export const useStoresReady = create<boolean>(() => false);

/**
 * The library wipes personal storage when the session changes, and at launch completes a wipe that
 * was interrupted. The other personal stores must therefore read and subscribe after it.
 */
async function startPersonalStores(): Promise<void> {
  await startSession();
  await startLibrary();
  await Promise.all([startDrafts(), startTags(), startVisit(), startFeedback()]);
}

export async function startStores(): Promise<void> {
  startConnection();
  startCatalogue();
  try {
    await Promise.all([startPersonalStores(), startNews(), startFeedView(), startPurchases()]);
  } finally {
    // The splash screen stays visible until this is set.
    useStoresReady.setState(true);
  }
  await startNotifications();
}
