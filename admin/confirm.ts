import { createInterface } from 'node:readline/promises';

/** Asks a yes-or-no question, and throws unless the answer is yes. */
export async function askOperator(question: string): Promise<void> {
  process.stdout.write(`${question} [y/N] `);
  const lines = createInterface({ input: process.stdin });
  const answer = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (!/^y(es)?$/i.test(String(answer.value).trim())) {
    throw new Error('Nothing was changed. Answer "y", or pass --yes.');
  }
}
