import { isDeepStrictEqual } from 'node:util';
import type { Catalogue } from '@domain/news/catalogue';
import { byId } from '../../functions/src/news/collections';

const LISTS = { sources: 'source', topics: 'topic', channels: 'channel' } as const;

interface Entry {
  id: string;
  name: string;
  retired?: boolean;
}

/** One line for each entry that is added (+), changed (~) or taken away (-). */
export function describeChanges(before: Catalogue | undefined, after: Catalogue): string[] {
  const lines = before ? edits('team', before.team, after.team) : [`+ team ${after.team.name}`];
  for (const list of ['sources', 'topics', 'channels'] as const) {
    const stored = byId<Entry>(before?.[list] ?? []);
    const kept = byId<Entry>(after[list]);
    for (const [id, entry] of new Map([...stored, ...kept])) {
      const label = `${LISTS[list]} ${entry.name} (${id})`;
      const old = stored.get(id);
      if (!old || (old.retired && !entry.retired)) lines.push(`+ ${label}`);
      else if (!kept.has(id)) lines.push(`- ${label}`);
      else if (entry.retired && !old.retired) lines.push(`- ${label}: retired; follows are kept`);
      else lines.push(...edits(label, old, entry));
    }
  }
  return lines.length === 0 && !isDeepStrictEqual(before, after) ? ['~ order of entries'] : lines;
}

function edits(label: string, before: object, after: object): string[] {
  const old = new Map(Object.entries(before));
  return Object.entries(after)
    .filter(([field, value]) => !isDeepStrictEqual(value, old.get(field)))
    .map(([field, value]) => {
      return `~ ${label}: ${field} ${JSON.stringify(old.get(field))} → ${JSON.stringify(value)}`;
    });
}
