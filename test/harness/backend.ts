import { randomInt } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import getPort, { portNumbers } from 'get-port';
import { startSmtpServer } from '../../dev/accounts/smtpServer';
import { beforeExit } from '../../dev/backend/command';
import { startEmulators, type EmulatorName } from '../../dev/backend/emulators';
import { backendEnv } from '../../dev/backend/environment';
import { bundleFunctions } from '../../dev/backend/functionsBundle';
import { fromRoot } from '../../dev/backend/paths';
import { DEV_PORTS, LOOPBACK, type Ports } from '../../dev/ports';
import { listen } from '../../dev/web/listen';
import { standInWeb } from '../../dev/web/standInWeb';
import { watchTriggers, type TriggerWatch } from './triggerWatch';

/**
 * Picks this run's ports and publishes them in the environment, where test/support finds them.
 * They lie below the range of outgoing connections, which could take one before it is bound.
 */
export async function claimPorts(): Promise<Ports> {
  const first = randomInt(11_000, 32_000);
  const ports = { ...DEV_PORTS };
  for (const name of Object.keys(ports) as (keyof Ports)[]) {
    ports[name] = await getPort({ host: LOOPBACK, port: portNumbers(first, first + 500) });
  }
  Object.assign(process.env, backendEnv(ports), { TEST_PORTS: JSON.stringify(ports) });
  return ports;
}

interface BackendOptions {
  ports: Ports;
  emulators: EmulatorName[];
  functionsEntry?: string;
  env?: Record<string, string>;
}

/** Starts empty emulators and a stand-in web without demo content, until the command ends. */
export async function startBackend(options: BackendOptions): Promise<void> {
  const { ports, emulators, functionsEntry, env = {} } = options;
  process.env.TEST_EMULATORS = emulators.join();
  await mkdir(fromRoot('.cache'), { recursive: true });
  const directory = await mkdtemp(fromRoot('.cache/run-'));
  beforeExit(() => rm(directory, { recursive: true, force: true }));

  const functionsDirectory = path.join(directory, 'functions');
  if (emulators.includes('functions')) {
    const bundler = await bundleFunctions(functionsDirectory, functionsEntry);
    await bundler.dispose();
  }

  const triggers = watchTriggers();
  await startStandIns(ports, triggers);
  await startEmulators({
    emulators,
    ports,
    host: LOOPBACK,
    directory,
    functionsDirectory,
    logFile: fromRoot('.cache/emulators.log'),
    args: ['--debug'],
    env,
    onLine: triggers.readLine,
  });
}

async function startStandIns(ports: Ports, triggers: TriggerWatch): Promise<void> {
  const origin = `http://${LOOPBACK}:${ports.standIn}`;
  const freshWeb = () => standInWeb({ origin, demo: false, startedAt: new Date() });
  let web = freshWeb();
  const server = express()
    .post('/harness/reset', (_request, response) => {
      web = freshWeb();
      response.end();
    })
    .post('/harness/settled', async (_request, response) => {
      await triggers.settled();
      response.end();
    })
    .use((request, response, next) => web(request, response, next));
  await listen(server, ports.standIn);
  await startSmtpServer({ port: ports.smtp });
}
