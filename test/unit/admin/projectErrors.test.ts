import { expect, test } from 'vitest';
import { describeProjectError } from '../../../admin/projectErrors';

test.each([
  'Could not load the default credentials.',
  'The file at key.json does not exist, or it is not a file.',
  'The incoming JSON object does not contain a client_email field',
])('the credential error %j says how to sign in', (message) => {
  expect(describeProjectError(new Error(message), 'demo-herons')).toContain('gcloud auth');
});

test.each([
  [5, 'that its database exists'],
  [7, 'no access to demo-herons'],
  ['app/network-error', "Can't reach demo-herons"],
])('the error code %j is described with its cause', (code, expected) => {
  const error = Object.assign(new Error(''), { code });
  expect(describeProjectError(error, 'demo-herons')).toContain(expected);
});

test("a command's own error has no replacement message", () => {
  expect(describeProjectError(new Error('Nothing was changed.'), 'demo-herons')).toBeNull();
});
