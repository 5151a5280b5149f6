import * as v from 'valibot';
import type { SavedStory } from '@domain/library/savedStory';
import type { MediaStore } from '@/platform/MediaStore';
import type { LineStorage } from '../storage/LineStorage';
import { storedCollection, type StoredCollection } from '../storage/storedCollection';

const SHARDS = 16;

/** The copies of saved stories' pictures that this device has put in the MediaStore. */
export class Thumbnails {
  private readonly stored: StoredCollection<string>;
  private readonly failed = new Set<string>();
  private loading?: Promise<Map<string, string>>;

  constructor(
    private readonly media: MediaStore,
    storage: LineStorage,
  ) {
    this.stored = storedCollection(
      { name: 'thumbnails', kind: 'device', schema: v.string(), shards: SHARDS },
      storage,
    );
  }

  async urlFor(clusterId: string): Promise<string | undefined> {
    const mediaId = (await this.mediaIds()).get(clusterId);
    return mediaId && this.media.urlFor(mediaId).catch(() => undefined);
  }

  /** Copies the pictures not yet kept. A story is complete without one, so a failure is quiet. */
  async keep(stories: readonly SavedStory[]): Promise<void> {
    const mediaIds = await this.mediaIds();
    for (const { clusterId, imageUrl } of stories) {
      if (!imageUrl || mediaIds.has(clusterId) || this.failed.has(clusterId)) continue;
      try {
        const mediaId = await this.media.put({ uri: imageUrl });
        mediaIds.set(clusterId, mediaId);
        await this.stored.write([[clusterId, mediaId]]);
      } catch {
        this.failed.add(clusterId);
      }
    }
  }

  forgetFailures(): void {
    this.failed.clear();
  }

  /** Frees the pictures of stories that are no longer saved. */
  async keepOnly(saved: ReadonlyMap<string, unknown>): Promise<void> {
    const mediaIds = await this.mediaIds();
    const unwanted = [...mediaIds].filter(([clusterId]) => !saved.has(clusterId));
    for (const [clusterId] of unwanted) mediaIds.delete(clusterId);
    await Promise.allSettled([
      ...unwanted.map(([, mediaId]) => this.media.remove(mediaId)),
      this.stored.write(unwanted.map(([clusterId]) => [clusterId, undefined])),
    ]);
  }

  private mediaIds(): Promise<Map<string, string>> {
    this.loading ??= this.stored.readAll();
    return this.loading;
  }
}
