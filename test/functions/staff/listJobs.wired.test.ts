import { beforeEach, expect, test } from 'vitest';
import { call, wipe, wiredDb } from '../../support/wired';

beforeEach(wipe);

test('only a moderator may list the jobs, whatever an old claim says', async () => {
  await wiredDb().doc('users/mod').set({ role: 'moderator' });
  await wiredDb().doc('users/demoted').set({ role: 'fan' });
  const demoted = { uid: 'demoted', claims: { role: 'moderator' } };

  await expect(call('listJobs')).rejects.toMatchObject({ code: 'unauthenticated' });
  await expect(call('listJobs', {}, demoted)).rejects.toMatchObject({ code: 'permission-denied' });
  expect(await call('listJobs', {}, { uid: 'mod' })).toContainEqual({
    name: 'pollNews',
    status: 'neverRan',
    state: null,
  });
});
