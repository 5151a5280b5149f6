import { expect, test } from 'vitest';
import { createTopicMatcher } from '@domain/grouping/topics';
import { readTeamFile } from '../../../admin/team/teamFile';
import { scratchFile } from '../../support/news/adminCommand';
import { testTeam } from '../../support/news/team';

const team = testTeam(['a', 'b']);
const json = JSON.stringify(team, null, 2);
const read = (content: string | Buffer) => readTeamFile(scratchFile('team.json', content));

test('a file saved by Windows, with stray spaces and capitals, reads like a clean one', async () => {
  const typed = json.replaceAll('\n', '\r\n').replace('"player"', '" Player"');
  expect(await read(Buffer.from(`\ufeff${typed}`, 'utf16le'))).toEqual(team);
});

test.each([
  ['"HCH"', '"hch"'],
  ['"a.example"', '"www.a.example"'],
  ['Harbor City', 'Harbor\u00a0City'],
])('%s typed as %s gives the same team', async (clean, typed) => {
  expect(await read(json.replace(clean, typed))).toEqual(team);
});

test('a name in a legacy encoding is refused with its field', async () => {
  const bytes = Buffer.from(json.replace('Tavish', 'Andrés'), 'latin1');
  await expect(read(bytes)).rejects.toThrow('topics[0].name has an invalid character');
});

test.each([
  ['//feeds.example/b', '//me:secret@feeds.example/b', 'sources[1].feedUrl must not hold a login'],
  ['https://feeds.example/b', 'feeds.example/b', 'sources[1].feedUrl must be an http(s) address'],
  ['"id": "b"', '"id": "a"', 'sources[1] has the id of an earlier entry'],
  ['"id": "okonde"', '"id": "a/b"', 'topics[0].id must be letters'],
  ['"active": true', '"activ": false', 'sources[0].activ is not one of'],
  ['"IR"', '" "', 'topics[2].aliases[1] must have a letter'],
  ['"nickname": "Herons",', '', 'team.nickname is missing'],
  ['"Herons",', '"Herons",,', 'on line 4'],
  [json, 'null', 'the file must be an object'],
])('fault %#: the message names where it is', async (good, bad, message) => {
  await expect(read(json.replace(good, bad))).rejects.toThrow(message);
});

test("the Commanders' file is valid, and its aliases don't catch other people or plain words", async () => {
  const topicsOf = createTopicMatcher((await readTeamFile('teams/commanders.json')).topics);
  const others = 'Josh Allen, A.J. Brown and Christian McCaffrey find a way to settle in the lane';
  expect(topicsOf({ title: others, summary: '' })).toEqual([]);
  expect(topicsOf({ title: 'McLaurin placed on IR', summary: '' })).toEqual([
    'injuries',
    'terry-mclaurin',
  ]);
});
