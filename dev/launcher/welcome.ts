import path from 'node:path';
import type { Team } from '@domain/news/catalogue';
import { database } from '../../functions/src/shared/db';
import { TEST_LOGINS } from '../accounts/logins';
import { fromRoot } from '../backend/paths';
import { DEV_PORTS, LOOPBACK } from '../ports';
import type { Network } from './network';
import type { StoredData } from './storedData';

export async function printWelcome(team: Team, data: StoredData, { host }: Network): Promise<void> {
  const stories = (await database().collection('clusters').count().get()).data().count;
  const standIn = `http://localhost:${DEV_PORTS.standIn}`;
  const places = {
    App: `http://localhost:${DEV_PORTS.app}`,
    ...(host !== LOOPBACK && { 'Expo Go': `exp://${host}:${DEV_PORTS.app}` }),
    'Sign in as': TEST_LOGINS.map(({ email }) => email).join(', ') + ' or any new address',
    Inbox: `${standIn}/accounts/inbox (codes also print here)`,
    Pushes: `${standIn}/push`,
    'App store': `${standIn}/purchases`,
    'Data, logs': path.relative(fromRoot(), data.directory),
  };
  console.log(`\nHashmark is running, with ${stories} stories about the ${team.name}.\n`);
  for (const [name, place] of Object.entries(places)) console.log(`  ${name.padEnd(12)}${place}`);
  console.log('\nPress Ctrl-C to stop.\n');
}
