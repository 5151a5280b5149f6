import { useEffect, useState } from 'react';
import type { SavedStory } from '@domain/library/savedStory';
import { SECOND } from '@domain/time';
import { appServices } from '@/platform/appServices';
import { Thumbnails } from '@/services/library/Thumbnails';
import { keepTrying } from '@/services/outbox/keepTrying';
import { deviceStorage } from '@/services/storage/deviceStorage';
import { onReconnect, useConnectionStore } from './connectionStore';
import { library } from './library';
import { listSaved } from './savedStore';

/** A device new to an account fetches the pictures of this many stories, not of thousands. */
const NEWEST_WITH_PICTURES = 200;

/** Longer than Undo is offered, since a picture can't be fetched again offline. */
const REMOVAL_DELAY = 15 * SECOND;

let instance: Thumbnails | undefined;

function thumbnails(): Thumbnails | undefined {
  const { media } = appServices();
  instance ??= media && new Thumbnails(media, deviceStorage);
  return instance;
}

/** Keeps saved stories' pictures on the device, if there is a MediaStore. */
export function startThumbnails(): void {
  const kept = thumbnails();
  if (!kept) return;
  const fetchMissing = keepTrying(async () => {
    if (!useConnectionStore.getState().online) return;
    await kept.keep(listSaved().slice(0, NEWEST_WITH_PICTURES));
  });
  let removal: ReturnType<typeof setTimeout> | undefined;
  library.savedStories.subscribe(() => {
    setTimeout(fetchMissing);
    clearTimeout(removal);
    removal = setTimeout(() => void kept.keepOnly(library.savedStories.entries), REMOVAL_DELAY);
  });
  onReconnect(() => {
    kept.forgetFailures();
    fetchMissing();
  });
}

/** The address of a story's picture: the kept copy, or else the publisher's. Null until known. */
export function useThumbnailUrl({ clusterId, imageUrl }: SavedStory): string | null {
  const kept = thumbnails();
  const [found, setFound] = useState<{ clusterId: string; url: string | undefined }>();
  useEffect(() => {
    let wanted = true;
    void kept?.urlFor(clusterId).then((url) => wanted && setFound({ clusterId, url }));
    return () => void (wanted = false);
  }, [kept, clusterId]);
  if (!kept) return imageUrl;
  return found?.clusterId === clusterId ? (found.url ?? imageUrl) : null;
}
