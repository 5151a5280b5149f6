import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { fromRoot } from '../../../dev/backend/paths';
import { shippedSource } from '../../support/shippedSource';

const example = readFileSync(fromRoot('.env.example'), 'utf8');
const source = shippedSource()
  .map(({ text }) => text)
  .join('\n');

const namesIn = (text: string, pattern: RegExp) =>
  new Set([...text.matchAll(pattern)].map(([, name]) => name));

test('.env.example lists exactly the settings that the code reads', () => {
  const read = namesIn(source, /(?:process\.env\.|readSetting\(\s*'?)(\w+)/g);
  expect(namesIn(example, /(?:^|secrets:set )([A-Z]\w+)/gm)).toEqual(read);
});

test('.env.example gives each secret as a command, and never as a line to fill in', () => {
  const secrets = namesIn(source, /defineSecret\(\s*'(\w+)/g);
  expect(namesIn(example, /secrets:set (\w+)/g)).toEqual(secrets);
  expect([...namesIn(example, /^(\w+)=/gm)].filter((name) => secrets.has(name))).toEqual([]);
});
