import * as v from 'valibot';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { LineStorage, type StorageKind } from '@/services/storage/LineStorage';
import { storedCollection } from '@/services/storage/storedCollection';
import { storedValue } from '@/services/storage/storedValue';
import { MemoryBackend } from '../../support/library/memoryBackend';

let disk: MemoryBackend;
let storage: LineStorage;
let failures: string[];

beforeEach(() => {
  disk = new MemoryBackend();
  storage = new LineStorage(disk);
  failures = [];
  storage.onFailure = (failure) => failures.push(failure);
});

const text = (kind: StorageKind) =>
  storedValue({ name: 'note', kind, schema: v.string() }, storage);
const scores = (shards = 1) =>
  storedCollection({ name: 'scores', kind: 'device', schema: v.number(), shards }, storage);

describe('a stored value', () => {
  test('is read back as last written, whatever characters it holds', async () => {
    const value = 'two\nlines,"version": \u2028 🏈';
    void text('device').write('first');
    void text('device').write(value);
    expect(await text('device').read()).toBe(value);
  });

  test('leaves no key behind when removed', async () => {
    await text('device').write('gone');
    await text('device').remove();
    expect(await disk.keys()).toEqual([]);
  });

  test.each([
    ['cut short', '{"id":"note","version":1,"val'],
    ['of another shape', '{"id":"note","version":1,"value":7}'],
    ['from a later release', '{"id":"note","version":2,"value":"new"}'],
  ])('that is %s reads as absent, and is not overwritten', async (_, damaged) => {
    disk.texts.set('hashmark/device/note', damaged);
    expect(await text('device').read()).toBeUndefined();

    await text('device').write('fresh');
    expect(await text('device').read()).toBe('fresh');
    expect(disk.texts.get('hashmark/device/note')).toContain(damaged);
  });

  test('is wiped with the personal data only if it is personal', async () => {
    const kinds = ['cache', 'device', 'personal'] as const;
    for (const kind of kinds) void text(kind).write(kind);
    await storage.wipe('personal');
    expect(await Promise.all(kinds.map((kind) => text(kind).read()))).toEqual([
      'cache',
      'device',
      undefined,
    ]);
  });
});

describe('a stored collection', () => {
  test('keeps entries apart, however alike their ids', async () => {
    const ids = ['a', 'ab', 'a"', 'a","version":', 'a\n', ''];
    await scores(4).write(ids.map((id, index) => [id, index]));
    await scores(4).write([
      ['a', undefined],
      ['ab', 10],
    ]);
    expect(await scores(4).readAll()).toEqual(
      new Map([
        ['ab', 10],
        ['a"', 2],
        ['a","version":', 3],
        ['a\n', 4],
        ['', 5],
      ]),
    );
  });

  test('loses only the damaged entry, which later writes leave as it is', async () => {
    await scores().write([
      ['a', 1],
      ['b', 2],
      ['c', 3],
    ]);
    const key = 'hashmark/device/scores/0';
    disk.texts.set(key, disk.texts.get(key)!.replace('"value":2}', '"value":#'));

    await scores().write([
      ['b', 20],
      ['d', 4],
    ]);
    expect(Object.fromEntries(await scores().readAll())).toEqual({ a: 1, b: 20, c: 3, d: 4 });
    expect(disk.texts.get(key)).toContain('"value":#');
  });

  test('is not overwritten while it can’t be read', async () => {
    await scores().write([['a', 1]]);
    const get = vi.spyOn(disk, 'get').mockRejectedValue(new Error('locked'));
    expect((await scores().readAll()).size).toBe(0);
    expect(await scores().write([['b', 2]])).toBe(false);
    expect(failures).toEqual(['read', 'write']);

    get.mockRestore();
    expect(await scores().read('a')).toBe(1);
  });
});

test('a wipe retains only the exact names that it is given', async () => {
  const names = ['outbox/3', 'outboxes', 'owner', 'ownerName'];
  for (const name of names) void storage.replace('personal', name, ['line']);
  await storage.wipe('personal', ['outbox', 'owner']);
  expect(await storage.names('personal', '')).toEqual(['outbox/3', 'owner']);
});

describe('after a failed wipe', () => {
  beforeEach(async () => {
    await text('personal').write('previous user');
    vi.spyOn(disk, 'removeMany').mockRejectedValueOnce(new Error('disk is full'));
    await storage.wipe('personal');
  });

  test('the remaining data reads as absent', async () => {
    expect(await text('personal').read()).toBeUndefined();
  });

  test('the next write completes the wipe first', async () => {
    await storage.replace('personal', 'owner', ['next user']);
    expect(await disk.keys()).toEqual(['hashmark/personal/owner']);
  });
});

describe('when storage is full', () => {
  beforeEach(async () => {
    await text('cache').write('x'.repeat(200));
    disk.capacity = disk.size;
  });

  test('the cache gives way to a fan’s own data', async () => {
    expect(await text('device').write('mine')).toBe(true);
    expect(await text('cache').read()).toBeUndefined();
    expect(failures).toEqual([]);
  });

  test('a write that still does not fit is reported, and the old value stays', async () => {
    await text('device').write('mine');
    expect(await text('device').write('y'.repeat(500))).toBe(false);
    expect(await text('device').read()).toBe('mine');
    expect(failures).toEqual(['write']);
  });

  test('the cache fails in silence', async () => {
    expect(await text('cache').write('y'.repeat(500))).toBe(false);
    expect(failures).toEqual([]);
  });
});
