import { readdirSync, readFileSync } from 'node:fs';
import { fromRoot } from '../../dev/backend/paths';

const FOLDERS = ['src', 'domain', 'functions/src', 'admin'];

export interface SourceFile {
  path: string;
  text: string;
}

/** Every TypeScript file of the app, the functions and the operator's commands. */
export function shippedSource(): SourceFile[] {
  const nested = FOLDERS.flatMap((folder) =>
    readdirSync(fromRoot(folder), { recursive: true }).map((file) => `${folder}/${file}`),
  );
  return ['index.ts', 'App.tsx', ...nested]
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => ({ path, text: readFileSync(fromRoot(path), 'utf8') }));
}
