import pMap from 'p-map';
import { SECOND } from '@domain/time';

/** Each may hold a 10 MB feed in memory. */
const PARALLEL_TASKS = 100;
/** Once nothing has finished for this long, whatever is left is slow. */
const LULL = 2 * SECOND;

interface Results<Result> {
  /** All of them, or if some tasks are slow, the results of the others. */
  prompt: Result[];
  all: Promise<Result[]>;
}

/** Runs a task for each input, and resolves without waiting for slow ones. Results keep their order. */
export async function withoutStragglers<Input, Result>(
  inputs: readonly Input[],
  task: (input: Input) => Promise<Result>,
): Promise<Results<Result>> {
  const finished: Result[] = [];
  let timer: NodeJS.Timeout | undefined;
  const lull = new Promise((resolve) => (timer = setTimeout(resolve, LULL)));
  const run = async (input: Input, index: number): Promise<Result> => {
    finished[index] = await task(input);
    timer?.refresh();
    return finished[index];
  };
  const all = pMap(inputs, run, { concurrency: PARALLEL_TASKS });
  await Promise.race([all, lull]);
  clearTimeout(timer);
  return { prompt: Object.values(finished), all };
}
