import { expect, test } from 'vitest';
import type { Topic } from '@domain/news/catalogue';
import { withRoster } from '@domain/news/playerTopics';
import { readRoster } from '../../../admin/roster/readRoster';

const player = (id: string, name: string, ...aliases: string[]): Topic => ({
  id,
  name,
  kind: 'player',
  aliases,
});

test.each([
  ['plain', 'name,position\nTavish Okonde,WR\nRenzo McQuill Jr.,QB\n'],
  [
    'semicolons under a title',
    'sep=;\r\nHerons, 2026;\r\n;\r\nNo.;Player\r\n1;Tavish\u00a0Okonde \r\n2;Renzo McQuill Jr\r\n',
  ],
  ['split names and tabs', 'Last Name\tFirst Name\tSuffix\nOkonde\tTavish\t\nMcQuill\tRenzo\tJr.'],
  ['one column with captions', 'Name\nOffense\nTavish Okonde\nPractice Squad\nRenzo McQuill Jr.'],
  ['a number column headed #', '#;Name\n1;Tavish Okonde\n2;Renzo McQuill Jr.'],
  ['status codes', 'Player\nTavish Okonde (IR)\nRenzo McQuill Jr.*+'],
  ['appended positions', 'Player\nTavish Okonde - WR\n"Renzo McQuill Jr., QB"'],
  [
    'legal names beside full names',
    'full_name,first_name,last_name\nTavish Okonde,Octavius,Okonde\nRenzo McQuill Jr.,Lorenzo,McQuill',
  ],
  ['surname first, in capitals', 'NAME\n"OKONDE, TAVISH"\n"MCQUILL JR., RENZO"'],
  [
    'sections, repeats and a total',
    'Name,Pos\nTavish Okonde,WR\nPractice Squad,\nName,Pos\n"Renzo McQuill, Jr.",QB\nTavish Okonde,KR\nTotal players,2',
  ],
])('a roster gives the same topics when saved as: %s', (_form, csv) => {
  expect(withRoster([], readRoster(csv).names)).toEqual([
    player('tavish-okonde', 'Tavish Okonde'),
    player('renzo-mcquill-jr', 'Renzo McQuill Jr.', 'Renzo McQuill'),
  ]);
});

test.each([
  ['Tavish Okonde,WR', 'No column is headed "Name"'],
  ['name,position\n', 'no players'],
  ['PK\u0003\u0004\u0000', 'not text'],
  ['name\nAndr\ufffds Ray', 'Line 2 is not valid UTF-8'],
  ['name\n"Tavish Okonde\nCaptain"', 'is not a first name and a surname'],
  ['name,position\n\nOkonde,WR', 'Line 3: "Okonde" is not a first name and a surname'],
])('%j is refused with its cause', (csv, message) => {
  expect(() => readRoster(csv)).toThrow(message);
});

test('aliases are nicknames and double surnames that no team-mate shares', () => {
  const names = ['Jory Ashby-Nkemelu', 'Al Ray-Moss', 'Bo Ray-Moss', 'Kemet "Kit" Brown'];
  expect(withRoster([], names).map(({ aliases }) => aliases)).toEqual([
    ['Ashby-Nkemelu'],
    [],
    [],
    ['Kit Brown'],
  ]);
});

test('a player who stays keeps id and aliases, even when the roster spells the name anew', () => {
  const subject: Topic = { id: 'trades', name: 'Trades', kind: 'subject', aliases: [] };
  const before = [
    subject,
    player('wr1', 'Tavish Okonde', 'Okonde'),
    player('qb1', 'Renzo McQuill', 'RMQ'),
    player('k', 'Ren Tallowby'),
  ];
  expect(withRoster(before, ['Tavish Okonde', 'Renzo McQuill Jr.'])).toEqual([
    subject,
    player('wr1', 'Tavish Okonde', 'Okonde'),
    player('qb1', 'Renzo McQuill Jr.', 'RMQ', 'Renzo McQuill'),
  ]);
});
