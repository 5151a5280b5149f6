import which from 'which';
import { SetupError } from './command';
import { runProgram } from './program';

export async function requireEmulatorTools(): Promise<void> {
  if (!(await which('firebase', { nothrow: true }))) {
    throw new SetupError(
      'The Firebase CLI is not on your PATH: install it with `npm install -g firebase-tools`.',
    );
  }
  // macOS has a `java` on PATH even when no Java is installed, so only running it tells.
  const java = await runProgram('java', ['-version']);
  if (java.failed) {
    throw new SetupError('Java is not on your PATH: install Java 21 for the Firestore emulator.');
  }
}
