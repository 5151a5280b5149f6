import { create } from 'zustand';
import type { DeviceOwner, Registration } from '@domain/push/registration';
import { MINUTE } from '@domain/time';
import { pushStrings } from '@/i18n/en/push';
import { appServices } from '@/platform/appServices';
import { onForeground } from '@/services/foreground';
import {
  storedPushSettings,
  syncRegistration,
  type PushSettings,
} from '@/services/push/pushDevice';
import { useBlockStore } from './blockStore';
import { onReconnect } from './connectionStore';
import { useFollowStore } from './followStore';
import { useMuteStore } from './muteStore';
import { useSessionStore } from './sessionStore';
import { showError } from './toastStore';

const RETRY_MS = MINUTE;

interface NotificationState {
  settings: PushSettings;
  /** The server could not be told of the last change. */
  unsent: boolean;
}

export const useNotificationStore = create<NotificationState>(() => ({
  settings: { enabled: false, breaking: false, denied: false, token: null },
  unsent: false,
}));

/** False in a build with no push vendor. */
export function useNotificationsAvailable(): boolean {
  return appServices().push !== undefined;
}

/** No notify switch shows as on without this. */
export function useNotificationsOn(): boolean {
  return useNotificationStore(({ settings }) => settings.enabled);
}

const settingsNow = (): PushSettings => useNotificationStore.getState().settings;

function currentOwner(): DeviceOwner {
  const { user } = useSessionStore.getState();
  if (user) return { uid: user.id };
  const notified = [...useFollowStore.getState().follows.values()].filter(({ notify }) => notify);
  return {
    interests: {
      notifyTopicIds: notified.map(({ topicId }) => topicId).sort(),
      blockedSourceIds: [...useBlockStore.getState().sourceIds].sort(),
      mutes: useMuteStore.getState().mutes,
    },
  };
}

function wantedRegistration(): Registration | null {
  const { enabled, token, breaking } = settingsNow();
  return enabled && token ? { token, breaking, owner: currentOwner() } : null;
}

let retry: ReturnType<typeof setTimeout> | undefined;

async function tellServer(): Promise<void> {
  if (useSessionStore.getState().status === 'loading') return;
  const told = await syncRegistration(wantedRegistration);
  useNotificationStore.setState({ unsent: !told });
  clearTimeout(retry);
  if (!told) retry = setTimeout(() => void tellServer(), RETRY_MS);
}

function changeSettings(change: Partial<PushSettings>): void {
  const settings = { ...settingsNow(), ...change };
  useNotificationStore.setState({ settings });
  void storedPushSettings.write(settings);
  void tellServer();
}

/** Resolves to whether the system allows notifications; if not, they go off. */
async function checkPermission(): Promise<boolean> {
  const permission = await appServices().push?.register();
  if (permission?.status === 'granted') changeSettings({ denied: false, token: permission.token });
  if (permission?.status === 'denied') changeSettings({ denied: true, enabled: false });
  return permission?.status === 'granted';
}

/** Turns the master switch on, asking for permission if need be. Resolves to whether it is on. */
export async function ensureNotificationsOn(): Promise<boolean> {
  if (settingsNow().enabled) return true;
  try {
    if (await checkPermission()) changeSettings({ enabled: true });
  } catch {
    showError(pushStrings.couldNotTurnOn);
  }
  return settingsNow().enabled;
}

export async function setNotificationsOn(on: boolean): Promise<void> {
  if (!on) return changeSettings({ enabled: false });
  // A fan who starts here, not from a topic's switch, would otherwise be notified of nothing.
  if (settingsNow().token === null) return setBreakingNewsOn(true);
  await ensureNotificationsOn();
}

export async function setBreakingNewsOn(breaking: boolean): Promise<void> {
  if (!breaking || (await ensureNotificationsOn())) changeSettings({ breaking });
}

/** The fan may have withdrawn permission, or the vendor replaced the token, while we were away. */
function catchUp(): void {
  if (settingsNow().enabled) checkPermission().catch(() => undefined);
  void tellServer();
}

/** Call it once follows, blocks and mutes have been read, or the server would be told of none. */
export async function startNotifications(): Promise<void> {
  if (!appServices().push) return;
  const settings = await storedPushSettings.read();
  if (settings) useNotificationStore.setState({ settings });

  for (const store of [useSessionStore, useFollowStore, useBlockStore, useMuteStore]) {
    store.subscribe(() => void tellServer());
  }
  onReconnect(catchUp);
  onForeground(catchUp);
  catchUp();
}
