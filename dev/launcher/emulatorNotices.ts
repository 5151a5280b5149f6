const FUNCTION_ERROR = /^>\s+(\{.*"severity":"ERROR".*\})\s*$/;
const FUNCTIONS_LOADED = /Loaded functions definitions/;
const EDIT_OUTCOME = /Rules updated|firestore\.rules:\d|Failed to (load function|update rules)/;

/** Picks from the emulators' output the few lines that a developer should see. */
export function emulatorNotices(): (line: string) => string | null {
  // A job that fails every minute for the same reason says so once.
  const reported = new Set<string>();
  let loads = 0;
  return (line) => {
    if (FUNCTIONS_LOADED.test(line)) return loads++ > 0 ? 'Functions reloaded.' : null;
    if (EDIT_OUTCOME.test(line)) return line.replace(/^\S+\s+(\w+: )?/, '').trim();

    const entry = FUNCTION_ERROR.exec(line)?.[1];
    if (!entry) return null;
    const [reason = ''] = String(JSON.parse(entry).message)
      .replace(/^(Error: )+/, '')
      .split('\n');
    if (reported.has(reason)) return null;
    reported.add(reason);
    return `A function failed: ${reason}`;
  };
}
