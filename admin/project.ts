import { Command, InvalidArgumentError } from 'commander';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { askOperator } from './confirm';
import { describeProjectError } from './projectErrors';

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

function parseProjectId(projectId: string): string {
  if (/^[a-z][a-z0-9.:-]*$/.test(projectId)) return projectId;
  throw new InvalidArgumentError('A project id has lower-case letters, digits and hyphens.');
}

/** Creates a command that changes a Firebase project. `--project` deliberately has no default. */
export function createProjectCommand(name: string): Command {
  return new Command(name)
    .requiredOption('--project <id>', 'the Firebase project to change', parseProjectId)
    .option('--yes', 'go ahead without asking');
}

/** Prints `options.project`, and runs `work` with a connection to that project. */
export async function runWithProject(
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
  } catch (error) {
    const description = describeProjectError(error, options.project);
    throw description ? new Error(description, { cause: error }) : error;
  } finally {
    await deleteApp(app);
  }
}
