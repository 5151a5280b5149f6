import { expect, test } from 'vitest';
import { emulatorNotices } from '../../../dev/launcher/emulatorNotices';
import { SCHEDULE_MINUTES } from '../../../dev/launcher/schedules';
import functions from '../../../functions/src';

function minutesOf(schedule: string) {
  if (schedule === '* * * * *') return 1;
  return Number(/^(?:every |\*\/)(\d+)(?: minutes| \* \* \* \*)$/.exec(schedule)?.[1]);
}

test('npm run dev runs every scheduled function, as often as it is deployed to run', () => {
  const deployed = Object.entries(functions).flatMap(([name, { __endpoint }]) =>
    __endpoint.scheduleTrigger ? [[name, minutesOf(__endpoint.scheduleTrigger.schedule)]] : [],
  );
  expect(SCHEDULE_MINUTES).toEqual(Object.fromEntries(deployed));
});

test("the terminal gets a function's failure once, reloads, and none of the routine", () => {
  const failure = `>  ${JSON.stringify({ severity: 'ERROR', message: 'Error: No key.\n at x' })}`;
  const loaded = '✔  functions: Loaded functions definitions from source: pollNews.';
  const lines = [
    loaded,
    'i  functions: Beginning execution of "us-central1-pollNews"',
    '>  {"severity":"INFO","message":"job finished"}',
    failure,
    failure,
    loaded,
    '✔  firestore: Rules updated.',
  ];
  expect(lines.map(emulatorNotices()).filter(Boolean)).toEqual([
    'A function failed: No key.',
    'Functions reloaded.',
    'Rules updated.',
  ]);
});
