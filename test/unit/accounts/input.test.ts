import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { nameFault, tidyName } from '@domain/accounts/displayName';
import { CodeSchema, EmailSchema } from '@domain/accounts/signIn';
import { suspensionEnd } from '@domain/accounts/user';

describe('an e-mail address', () => {
  test.each([
    [' Fan@Example.COM\n', 'fan@example.com'],
    ['fan @ example. com', 'fan@example.com'],
    ['\u200bfan＠example.com\u00a0', 'fan@example.com'],
    ["o'brien+nfl@mail.example.co.uk", "o'brien+nfl@mail.example.co.uk"],
  ])('typed as %j is %s', (typed, address) => {
    expect(v.parse(EmailSchema, typed)).toBe(address);
  });

  test.each([
    '',
    'fan',
    'fan@example',
    'fan@example..com',
    'fan@example,com',
    'fan@example.com, other@example.com',
    'fan@example.com\r\nBcc: other@example.com',
    `${'x'.repeat(250)}@example.com`,
  ])('is not %j', (typed) => {
    expect(v.is(EmailSchema, typed)).toBe(false);
  });
});

describe('a code', () => {
  test.each(['012345', ' 012 345\n', '012-345', '０１２３４５', '\u202a012345\u202c'])(
    'can be pasted as %j',
    (typed) => expect(v.parse(CodeSchema, typed)).toBe('012345'),
  );

  test.each(['', '12345', '1234567', '12345a', 123456])('is not %j', (typed) => {
    expect(v.is(CodeSchema, typed)).toBe(false);
  });
});

describe('a display name', () => {
  test.each([
    ['  Section \t 114\n', 'Section 114'],
    ['Andre\u0301', 'André'],
    ['Back\u202ewards \u200b \u3164', 'Backwards'],
  ])('typed as %j is %s', (typed, name) => {
    expect(tidyName(typed)).toBe(name);
  });

  test.each([
    ['Al', 'tooShort'],
    ['Ali', null],
    ['x'.repeat(20), null],
    ['x'.repeat(21), 'tooLong'],
    ['...', 'noLetters'],
    ['球迷一号', null],
    ['Van Dyke', null],
    ['Wetback99', 'prohibited'],
  ])('%j has the fault %s', (name, fault) => {
    expect(nameFault(name)).toBe(fault);
  });

  test('once tidied is spaced as the rules require, and the server leaves it as it is', () => {
    const awkward = fc.constantFrom(' ', '\n', '\u200b', '\u2028', 'e', '\u0301');
    const unit = fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 1 }));
    fc.assert(
      fc.property(fc.string({ unit }), (typed) => {
        const name = tidyName(typed);
        expect(name).toMatch(/^([^\p{Cc}\p{Cf}\p{Z}]+( [^\p{Cc}\p{Cf}\p{Z}]+)*)?$/u);
        expect(tidyName(name)).toBe(name);
      }),
      { seed: 4, numRuns: 2000 },
    );
  });
});

test('a suspension is in force until its last moment', () => {
  const user = { suspendedUntil: '2026-11-08T18:00:00.000Z' };
  expect(suspensionEnd(user, new Date('2026-11-08T17:59:59Z'))).toBe(user.suspendedUntil);
  expect(suspensionEnd(user, new Date('2026-11-08T18:00:00Z'))).toBeNull();
});
