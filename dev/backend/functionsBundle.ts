import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context, type BuildContext } from 'esbuild';
import { fromRoot } from './paths';

// The emulator loads these two itself. All else is inlined, which starts each worker sooner.
const FIREBASE_PACKAGES = ['firebase-admin', 'firebase-functions'];

/** Builds the functions' dev entry into a folder that the emulator can load. */
export async function bundleFunctions(
  directory: string,
  entry = fromRoot('dev/functions/index.ts'),
): Promise<BuildContext> {
  const dependencies = Object.fromEntries(FIREBASE_PACKAGES.map((name) => [name, '*']));
  await mkdir(directory, { recursive: true });
  await writeFile(
    path.join(directory, 'package.json'),
    JSON.stringify({ main: 'index.js', dependencies }),
  );
  const bundler = await context({
    entryPoints: [entry],
    outfile: path.join(directory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: FIREBASE_PACKAGES,
    logLevel: 'error',
  });
  await bundler.rebuild();
  return bundler;
}
