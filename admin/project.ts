import { Command } from 'commander';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { askOperator } from './confirm';

export interface ProjectOptions {
  project: string;
  yes?: boolean;
}

export interface Project {
  db: Firestore;
  auth: Auth;
  /** Asks before a change, unless `--yes` was given. Throws if the operator does not agree. */
  confirm: (question: string) => Promise<void>;
}

/** A command that changes a Firebase project. There is no default project, on purpose. */
export function projectCommand(name: string): Command {
  return new Command(name)
    .requiredOption('--project <id>', 'the Firebase project to change')
    .option('--yes', 'go ahead without asking');
}

/** Says which project is about to change, and connects to it for the length of `work`. */
export async function withProject(
  options: ProjectOptions,
  work: (project: Project) => Promise<void>,
): Promise<void> {
  console.log(`Project: ${options.project}`);
  // Loading these takes longer than the whole of a command that needs no project.
  const { deleteApp, initializeApp } = await import('firebase-admin/app');
  const { getAuth } = await import('firebase-admin/auth');
  const { getFirestore } = await import('firebase-admin/firestore');
  const app = initializeApp({ projectId: options.project }, 'admin');
  try {
    await work({
      db: getFirestore(app),
      auth: getAuth(app),
      confirm: async (question) => {
        if (!options.yes) await askOperator(`${question} This changes ${options.project}.`);
      },
    });
  } finally {
    await deleteApp(app);
  }
}
