import { program } from 'commander';
import { runCommand } from '../dev/backend/command';
import { FRUGAL_JVM } from '../dev/backend/emulators';
import { requireEmulatorTools } from '../dev/backend/prerequisites';
import { claimPorts, startBackend } from './harness/backend';
import { JEST, PLAYWRIGHT, runTests, VITEST } from './harness/runners';
import { emulatorsFor, selectTests } from './harness/suites';
import { exportWebApp, serveWebApp } from './harness/webApp';
import { findChromium } from './support/chromium';

runCommand(async () => {
  program
    .name('npm test --')
    .argument('[words...]', 'suites (unit, components, rules, functions, e2e) and parts of paths')
    .option('-t, --title <pattern>', 'run only the tests whose title matches')
    .parse();
  const { title } = program.opts();
  const files = selectTests(program.args);
  const emulators = emulatorsFor(files);
  const needsBackend = emulators.length > 0;
  const needsBrowser = files.e2e.length > 0;
  if (needsBackend) await requireEmulatorTools();
  if (needsBrowser) findChromium();

  const ports = await claimPorts();

  const runSuitesWithoutBackend = async () => [
    await runTests(VITEST, files.unit, { title, bufferOutput: needsBackend }),
    await runTests(JEST, files.components, { title, bufferOutput: needsBackend }),
  ];
  const runSuitesWithBackend = async () => {
    // The web export builds while the emulators start and the server suites run.
    const webApp = needsBrowser && exportWebApp().then(() => serveWebApp(ports));
    if (needsBackend) await startBackend({ ports, emulators, env: FRUGAL_JVM });
    const serverTally = await runTests(VITEST, [...files.rules, ...files.functions], { title });
    await webApp;
    return [serverTally, await runTests(PLAYWRIGHT, files.e2e, { title })];
  };
  const tallies = (await Promise.all([runSuitesWithoutBackend(), runSuitesWithBackend()])).flat();

  const passed = tallies.reduce((sum, tally) => sum + tally.passed, 0);
  const failed = tallies.reduce((sum, tally) => sum + tally.failed, 0);
  console.log(`\n${passed} passed, ${failed} failed`);
  return failed === 0 && passed > 0 ? 0 : 1;
});
