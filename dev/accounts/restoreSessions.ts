import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ID } from '../ports';

interface AccountsExport {
  users?: { localId: string; validSince?: string }[];
}

/**
 * The Auth emulator's import sets each account's `validSince` to the import time, which revokes
 * every session. This writes back the values exported to `snapshotDirectory`.
 */
export async function restoreSessions(
  snapshotDirectory: string,
  emulatorOrigin: string,
): Promise<void> {
  const accountsFile = path.join(snapshotDirectory, 'auth_export', 'accounts.json');
  const { users = [] } = JSON.parse(await readFile(accountsFile, 'utf8')) as AccountsExport;
  const updateUrl = `${emulatorOrigin}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`;

  for (const { localId, validSince = '0' } of users) {
    const response = await fetch(updateUrl, {
      method: 'POST',
      // `owner` is the emulator's documented administrator token.
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify({ localId, validSince }),
    });
    if (!response.ok)
      throw new Error(`accounts:update failed for localId ${localId}: ${await response.text()}`);
  }
}
