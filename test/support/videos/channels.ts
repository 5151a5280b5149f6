import type { StandInChannel, Upload } from '../../../dev/videos/dataApi';

const NEWEST = Date.parse('2025-11-16T12:00:00Z');

export function upload(id: string, changes: Partial<Upload> = {}): Upload {
  const publishedAt = new Date(NEWEST).toISOString();
  return { id, title: `Clip ${id}`, publishedAt, duration: 'PT4M13S', ...changes };
}

/** A channel whose uploads, `NAME-0` onwards, are an hour apart. */
export function channel(name: string, uploads: number): StandInChannel {
  return {
    id: `UC${name}`,
    name: `The ${name} channel`,
    uploads: Array.from({ length: uploads }, (_, index) =>
      upload(`${name}-${index}`, {
        publishedAt: new Date(NEWEST - index * 3_600_000).toISOString(),
      }),
    ),
  };
}
