import { describe, expect, test } from 'vitest';
import { gatherMutes, isMuted, mutedWordFault, muteId, NO_MUTES } from '@domain/library/mutes';
import { nextSavedAt, savedArticle, toSavedStory } from '@domain/library/savedStory';
import { topicFinder } from '@domain/library/topicFinder';
import { savedStory } from '../../support/library/stories';

const word = (value: string) => ({ kind: 'word', value }) as const;

describe('mutes', () => {
  test.each([
    ['mock draft', 'Mock Draft 4.0: a tackle at seven', true],
    [' Mock-Draft ', 'Rounding up the mock drafts', true],
    ['mock draft', 'Fans mock the draft class', false],
    ['bet', 'A better week for the Alphabet line', false],
    ['injury', 'Injuries pile up', true],
    ['coach', 'Coaches meet on Monday', true],
    ['Peña', 'PENA’S big day', true],
    ['t.j. okafor', 'TJ Okafor signs', true],
    ['Daniels', 'Daniel Ruiz is back', false],
    ['Jon', 'Jones is back', false],
    ['a.*', 'A headline', true],
    ['(b|c)+', 'bb cc', false],
  ])('“%s” against “%s” is %s', (value, title, muted) => {
    expect(isMuted({ title, topicIds: [] }, gatherMutes([word(value)]))).toBe(muted);
  });

  test('a muted topic hides its stories whatever their headlines', () => {
    const mutes = gatherMutes([{ kind: 'topic', value: 'draft' }]);
    expect(isMuted({ title: 'Big board', topicIds: ['trades', 'draft'] }, mutes)).toBe(true);
    expect(isMuted({ title: 'Draft beer', topicIds: ['trades'] }, mutes)).toBe(false);
  });

  test.each([
    ['Week 7 predictions, picks and odds', true],
    ['Three best bets and a same-game parlay', true],
    ['Over/under set at 44.5', true],
    ['Gulls open as 3.5-point favorites', true],
    ['Sportsbook promo codes for Sunday', true],
    ['Playoff odds, and the betting line', true],
    ['Sunday’s win lifts the Gulls’ playoff odds', false],
    ['Undrafted rookie beats the odds', false],
    ['Coach and owner at odds', false],
    ['The veteran is their best bet at left tackle', false],
    ['How the spread offense won the day', false],
  ])('the betting set against “%s” is %s', (title, muted) => {
    const mutes = gatherMutes([{ kind: 'set', value: 'betting' }]);
    expect(isMuted({ title, topicIds: [] }, mutes)).toBe(muted);
  });

  test('a set from a later release mutes nothing', () => {
    expect(gatherMutes([{ kind: 'set', value: 'fantasy' }])).toEqual(NO_MUTES);
  });

  test('a word’s id is the same however it is typed, and is never a path', () => {
    expect(['Over/Under', ' over  under', '../ÓVER-under/'].map(word).map(muteId)).toEqual(
      Array(3).fill('word:over under'),
    );
  });

  test.each([
    ['fantasy', null],
    ['x'.repeat(50), null],
    ['x'.repeat(51), 'tooLong'],
    ['  ', 'empty'],
    ['🏈!', 'empty'],
    ['MOCK  draft', 'duplicate'],
  ])('muting “%s” has the fault %s', (text, fault) => {
    expect(mutedWordFault(text, gatherMutes([word('mock draft')]))).toBe(fault);
  });

  test('200 words can be muted, and no more', () => {
    const words = Array.from({ length: 200 }, (_, index) => word(`w${index}`));
    expect(mutedWordFault('last', gatherMutes(words.slice(1)))).toBeNull();
    expect(mutedWordFault('last', gatherMutes(words))).toBe('tooMany');
  });
});

describe('searching topics', () => {
  const names = ['T.J. Okafor', 'Ñico Peña', 'Da’Ron Smith-Hale', 'Injuries'];
  const find = topicFinder(
    names.map((name) => ({
      id: name,
      name,
      kind: 'player',
      aliases: name === 'Injuries' ? ['hurt'] : [],
    })),
  );

  test.each([
    ['tj', 'T.J. Okafor'],
    ['T. J. OKA', 'T.J. Okafor'],
    ['nico pena', 'Ñico Peña'],
    ["da'ron", 'Da’Ron Smith-Hale'],
    ['da ron', 'Da’Ron Smith-Hale'],
    ['smithhale, daron', 'Da’Ron Smith-Hale'],
    [' hurt ', 'Injuries'],
  ])('“%s” finds %s', (query, name) => {
    expect(find(query).map(({ id }) => id)).toEqual([name]);
  });

  test('no words find every topic, in alphabetical order', () => {
    expect(find(' ').map(({ id }) => id)).toEqual([
      'Da’Ron Smith-Hale',
      'Injuries',
      'Ñico Peña',
      'T.J. Okafor',
    ]);
  });
});

describe('saved stories', () => {
  test('one holds all of its article', () => {
    const story = savedStory(1);
    const toSave = {
      clusterId: story.clusterId,
      sourceName: story.sourceName,
      article: savedArticle(story),
    };
    expect(toSavedStory(toSave, story.savedAt)).toEqual(story);
  });

  test.each([
    ['', '2026-10-01T00:00:00.000Z'],
    ['2026-09-01T00:00:00.000Z', '2026-10-01T00:00:00.000Z'],
    ['2026-10-01T00:00:00.000Z', '2026-10-01T00:00:00.001Z'],
    ['2031-01-01T00:00:00.000Z', '2031-01-01T00:00:00.001Z'],
  ])('a save goes on top of one from “%s”, whatever the clock says', (latest, savedAt) => {
    expect(nextSavedAt(new Date('2026-10-01'), latest)).toBe(savedAt);
  });
});
