import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY } from '@domain/time';
import { moderatorCommands } from '../../../admin/commands/moderators';
import { addUser, dataAt } from '../../support/community/documents';
import { isolatedApp } from '../../support/database';

async function aProject(user: object = {}) {
  const app = isolatedApp();
  const [auth, db] = [getAuth(app), getFirestore(app)];
  const { uid } = await auth.createUser({ email: 'dee@example.com' });
  await addUser(db, uid, { displayName: 'Dee', ...user });
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  onTestFinished(() => log.mockRestore());

  return {
    uid,
    async run(name: string, account: string) {
      const command = moderatorCommands.find((it) => it.name() === name)!;
      await command.parseAsync([account, '--project', app.options.projectId!, '--yes'], {
        from: 'user',
      });
      return log.mock.lastCall?.[0];
    },
    user: () => dataAt(db, `users/${uid}`),
    claims: async () => (await auth.getUser(uid)).customClaims,
    logged: async () =>
      (await db.collection('moderationLog').orderBy('createdAt').get()).docs.map((it) =>
        it.get('action'),
      ),
  };
}

test('the role is granted and revoked in the document and the claim, and a repeat is harmless', async () => {
  const project = await aProject();
  await project.run('grant-moderator', 'dee@example.com');
  expect(await project.run('grant-moderator', ' Dee@Example.com ')).toBe(
    'Dee (dee@example.com) is a moderator.',
  );
  expect(await project.user()).toMatchObject({ role: 'moderator' });
  expect(await project.claims()).toEqual({ role: 'moderator' });

  await project.run('revoke-moderator', project.uid);
  expect(await project.user()).toMatchObject({ role: 'fan' });
  expect(await project.claims()).toEqual({});
  expect(await project.logged()).toEqual(['grantModerator', 'revokeModerator']);
});

test('a suspension is lifted once', async () => {
  const project = await aProject({ suspendedUntil: Timestamp.fromMillis(Date.now() + DAY) });
  expect(await project.run('lift-suspension', 'dee@example.com')).toContain('can post again');
  expect(await project.run('lift-suspension', 'dee@example.com')).toContain('is not suspended');
  expect(await project.user()).toMatchObject({ suspendedUntil: null });
  expect(await project.logged()).toEqual(['liftSuspension']);
});

test('an unknown account is named', async () => {
  const project = await aProject();
  await expect(project.run('grant-moderator', 'nobody@example.com')).rejects.toThrow(
    'There is no account for nobody@example.com.',
  );
});
