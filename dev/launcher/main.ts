import type { Catalogue } from '@domain/news/catalogue';
import { loadTeam } from '../../admin/team/loadTeam';
import { readTeamFile } from '../../admin/team/teamFile';
import { database } from '../../functions/src/shared/db';
import { seedLogins } from '../accounts/logins';
import { startSmtpServer } from '../accounts/smtpServer';
import { beforeExit, runCommand, SetupError } from '../backend/command';
import { backendEnv } from '../backend/environment';
import { requireEmulatorTools } from '../backend/prerequisites';
import { seedDiscussion } from '../community/seedDiscussion';
import { demoTeam } from '../demo/team';
import { DEV_PORTS, LOOPBACK } from '../ports';
import { listen } from '../web/listen';
import { standInWeb } from '../web/standInWeb';
import { startApp } from './app';
import { startDevBackend } from './backend';
import { chooseNetwork, requireFreePorts } from './network';
import { readOptions } from './options';
import { startSchedules } from './schedules';
import { openStoredData } from './storedData';
import { printWelcome } from './welcome';

async function chooseTeam(file?: string): Promise<Catalogue> {
  // The poller refuses the local network, so the demo's feeds stay on loopback under `--lan` too.
  if (!file) return demoTeam(`http://${LOOPBACK}:${DEV_PORTS.standIn}`);
  return readTeamFile(file).catch((error: Error) => {
    throw new SetupError(error.message);
  });
}

async function launch(): Promise<never> {
  const options = readOptions();
  const demo = !options.team;
  const catalogue = await chooseTeam(options.team);
  const network = chooseNetwork(options.lan);
  await requireEmulatorTools();
  await requireFreePorts(network);
  const data = await openStoredData(options, network);

  console.log('Starting the emulators (on its first run, the Firebase CLI downloads one)…');
  Object.assign(process.env, backendEnv(DEV_PORTS));
  const origin = `http://${network.host}:${DEV_PORTS.standIn}`;
  const web = standInWeb({
    origin,
    demo,
    startedAt: data.startedAt,
    dataDirectory: data.directory,
  });
  await listen(web, DEV_PORTS.standIn, network.listenOn);
  await startSmtpServer({ port: DEV_PORTS.smtp, print: true });
  const backend = await startDevBackend(data, network);

  console.log('Polling the feeds…');
  await Promise.all([loadTeam(database(), catalogue), seedLogins()]);
  await startSchedules(demo);
  if (demo) await seedDiscussion();

  console.log('Building the app…');
  const app = await startApp(data, network);
  await printWelcome(catalogue.team, data, network);

  beforeExit(() => console.log('\nSaving the data and stopping…'));
  return Promise.race([backend.crashed, app.crashed]);
}

runCommand(launch, { interruptedCode: 0 });
