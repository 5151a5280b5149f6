import { getFirestore } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { describeChanges } from '../../../admin/team/describeChanges';
import { loadTeam } from '../../../admin/team/loadTeam';
import { isolatedApp, isolatedDb } from '../../support/database';
import { admin, scratchFile } from '../../support/news/adminCommand';
import { testTeam } from '../../support/news/team';

test('load-team names the project and the changes, and makes them only once agreed', async () => {
  const app = isolatedApp();
  const db = getFirestore(app);
  const read = async (path: string) => (await db.doc(path).get()).data();
  await loadTeam(db, testTeam(['a', 'b']));
  const next = testTeam(['a', 'c']);
  next.topics.shift();
  const args = [
    'load-team',
    scratchFile('team.json', JSON.stringify(next)),
    '--project',
    app.options.projectId!,
  ];

  const declined = await admin(args, 'n\n');
  expect(declined.code).toBe(1);
  expect(declined.stdout.split('\n').slice(0, 4)).toEqual([
    `Project: ${app.options.projectId}`,
    '~ source Outlet b (b): active true → false',
    '+ source Outlet c (c)',
    '- topic Tavish Okonde (okonde): retired; follows are kept',
  ]);
  expect(await read('sources/c')).toBeUndefined();

  expect(await admin([...args, '--yes'])).toMatchObject({ code: 0 });
  expect(await read('sources/c')).toEqual(next.sources[1]);
  expect(await read('sources/b')).toMatchObject({ active: false });
  expect(await read('topics/okonde')).toMatchObject({ retired: true });
}, 60_000);

test('a player who returns is offered again, and a repeated load writes nothing', async () => {
  const db = isolatedDb();
  const team = testTeam();
  for (const file of [team, { ...team, topics: [] }, team]) await loadTeam(db, file);
  const stored = await db.doc('catalogue/current').get();
  expect(stored.data()).toEqual(team);
  expect((await db.doc('topics/okonde').get()).data()).toEqual(team.topics[0]);

  await loadTeam(db, team);
  expect((await stored.ref.get()).updateTime).toEqual(stored.updateTime);
  expect(describeChanges(team, testTeam())).toEqual([]);
});
