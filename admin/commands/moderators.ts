import type { Command } from 'commander';
import type { UserRecord } from 'firebase-admin/auth';
import type { DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import type { User } from '@domain/accounts/user';
import { nullIfAbsent } from '../../functions/src/accounts/authUsers';
import { logDocument, type LoggedAction } from '../../functions/src/community/moderationLog';
import {
  createProjectCommand,
  runWithProject,
  type Project,
  type ProjectOptions,
} from '../project';

interface Account {
  login: UserRecord;
  user: DocumentSnapshot;
  /** How the operator is told who this is. */
  label: string;
}

async function findAccount({ auth, db }: Project, typed: string): Promise<Account> {
  const who = typed.trim();
  const lookUp = who.includes('@') ? auth.getUserByEmail(who.toLowerCase()) : auth.getUser(who);
  const login = await lookUp.catch(nullIfAbsent);
  const user = login && (await db.doc(`users/${login.uid}`).get());
  if (!login || !user?.exists) {
    throw new Error(`There is no account for ${who}. They need to sign in to the app once first.`);
  }
  return { login, user, label: `${user.get('displayName') ?? 'A newcomer'} (${login.email})` };
}

async function changeAndLog(
  { db }: Project,
  { user }: Account,
  action: LoggedAction['action'],
  change: Pick<User, 'role'> | { suspendedUntil: null },
): Promise<void> {
  const logged = { action, userId: user.id, moderatorId: null, commentId: null };
  const log = logDocument(db, logged, new Date());
  await db.batch().update(user.ref, change).create(log.ref, log.data).commit();
}

async function setRole(project: Project, account: Account, role: User['role']): Promise<void> {
  await project.confirm(`Make ${account.label} a ${role}?`);
  // The document decides what an account may do, so it changes first.
  if (account.user.get('role') !== role) {
    const action = role === 'moderator' ? 'grantModerator' : 'revokeModerator';
    await changeAndLog(project, account, action, { role });
  }
  await project.auth.setCustomUserClaims(account.login.uid, {
    ...account.login.customClaims,
    role: role === 'moderator' ? role : undefined,
  });
  console.log(`${account.label} is a ${role}.`);
}

async function liftSuspension(project: Project, account: Account): Promise<void> {
  const until = (account.user.get('suspendedUntil') as Timestamp | null | undefined)?.toDate();
  if (!until || until <= new Date()) {
    console.log(`${account.label} is not suspended.`);
    return;
  }
  await project.confirm(
    `Lift the suspension of ${account.label}, due to end ${until.toISOString()}?`,
  );
  await changeAndLog(project, account, 'liftSuspension', { suspendedUntil: null });
  console.log(`${account.label} can post again.`);
}

function accountCommand(
  name: string,
  description: string,
  work: (project: Project, account: Account) => Promise<void>,
): Command {
  return createProjectCommand(name)
    .description(description)
    .argument('<account>', 'its e-mail address or user id')
    .action((who: string, options: ProjectOptions) =>
      runWithProject(options, async (project) => work(project, await findAccount(project, who))),
    );
}

export const moderatorCommands: Command[] = [
  accountCommand('grant-moderator', 'give an account the moderator role', (project, account) =>
    setRole(project, account, 'moderator'),
  ),
  accountCommand(
    'revoke-moderator',
    'take the moderator role from an account',
    (project, account) => setRole(project, account, 'fan'),
  ),
  accountCommand('lift-suspension', 'let a suspended fan post again', liftSuspension),
];
