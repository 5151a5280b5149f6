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

export async function startStores(): Promise<void> {
  startConnection();
  startCatalogue();
  startSession();
  void startDrafts();
  void startTags();
  await Promise.all([
    startLibrary(),
    startNews(),
    startFeedView(),
    startVisit(),
    startPurchases(),
    startFeedback(),
  ]);
  useStoresReady.setState(true);
  await startNotifications();
}
