import { createGrouper } from '@domain/grouping/grouper';
import { storylineScore } from '@domain/grouping/storylineScore';
import { topStorylines } from '@domain/grouping/topStorylines';
import { HOUR } from '@domain/time';
import { describe, expect, test } from 'vitest';
import { clustersOf, type Entry, headlinesOf, HERONS } from '../../support/grouping/headlines';

function storylinesOf(entries: Entry[]) {
  return createGrouper(HERONS).findStorylines(clustersOf([headlinesOf(entries)]));
}

function outline(entries: Entry[]) {
  return storylinesOf(entries).map(({ kind, subject, clusters }) => [
    kind,
    subject,
    clusters.map(({ id }) => Number(id)),
  ]);
}

describe('finding', () => {
  test('gathers the clusters about one person or one game, newest first', () => {
    expect(
      outline([
        'Herons exploring trade for Lemuel Strathairne',
        'How to watch Herons vs. Bisons',
        'Herons acquire CB Lemuel Strathairne',
        'Five questions about the Bisons’ run game',
        'Odell Farraday on Strathairne: ‘He changes everything’',
        'Stadium roof leaks',
      ]),
    ).toEqual([
      ['person', 'Lemuel Strathairne', [4, 2, 0]],
      ['game', 'Bisons', [3, 1]],
      ['story', '', [5]],
    ]);
  });

  test('a player’s injury is his own story, and his good game is the game’s', () => {
    expect(
      outline([
        'Herons beat Bisons 27-20',
        'Herons QB Dariel Voskuil exits game vs. Bisons',
        'Tavish Okonde scores three touchdowns',
        'After win over Bisons, teammates rally around Voskuil',
      ]),
    ).toEqual([
      ['game', 'Bisons', [2, 0]],
      ['person', 'Dariel Voskuil', [3, 1]],
    ]);
  });

  test('a status update belongs to the player even when it names the game', () => {
    expect(
      outline([
        'How to watch Herons vs. Bisons',
        'Is WR Milo Okonde playing vs. Bisons? Latest update',
      ]),
    ).toEqual([
      ['game', 'Bisons', [0]],
      ['person', 'Milo Okonde', [1]],
    ]);
  });

  test('an injury report that names no opponent belongs to the upcoming game', () => {
    expect(
      outline(['How to watch Herons vs. Bisons', 'Herons injury report: three starters limited']),
    ).toEqual([['game', 'Bisons', [1, 0]]]);
  });

  test('a routine availability update does not take the player’s game titles', () => {
    expect(
      outline([
        'How to watch Herons vs. Bisons',
        'Herons QB Dariel Voskuil cleared',
        'Dariel Voskuil throws early touchdown against Bisons',
      ]),
    ).toEqual([
      ['game', 'Bisons', [2, 0]],
      ['person', 'Dariel Voskuil', [1]],
    ]);
  });

  test.each([
    'Herons shuffle the roster ahead of game vs. Bisons',
    'Herons lineman exits game vs. Bisons',
  ])('“%s” uses the game only as a date and stays out of its storyline', (title) => {
    expect(storylinesOf(['How to watch Herons vs. Bisons', title])).toHaveLength(2);
  });

  test('an acronym is not a person', () => {
    expect(outline(['Herons tight end has MCL sprain'])).toEqual([['story', '', [0]]]);
  });

  test('a title on several games belongs to our team’s game', () => {
    expect(
      outline(['How to watch Herons vs. Bisons', 'Snow forecast for Saints-Jets, Bisons-Herons']),
    ).toEqual([['game', 'Bisons', [1, 0]]]);
  });

  test('a dismissal, the search and the hire share one storyline', () => {
    expect(
      outline([
        'Herons fire offensive coordinator Mack Dellacorte',
        'Nine candidates for Herons OC',
        'Herons interview Jory Blackthistle for offensive coordinator job',
        'Herons hire Odell Farraday as offensive coordinator',
      ]),
    ).toEqual([['person', 'Mack Dellacorte', [3, 2, 1, 0]]]);
  });

  test('titles on the roster cutdown share one storyline', () => {
    expect(
      outline(['Herons announce 53-man roster', 'Biggest surprises of the Herons’ roster cuts']),
    ).toEqual([['story', '', [1, 0]]]);
  });

  test('titles on the new schedule share one storyline', () => {
    expect(
      outline(['Herons schedule leaks begin', 'Pros and cons of the Herons’ 2031 schedule']),
    ).toEqual([['story', '', [1, 0]]]);
  });

  test('a story that broke under a surname takes the full name', () => {
    expect(
      outline(['Sources: Herons to work out QB Voskuil', 'Why Dariel Voskuil is no answer']),
    ).toEqual([['person', 'Dariel Voskuil', [1, 0]]]);
  });

  test('a replacement belongs to the story of the man he replaces', () => {
    expect(
      outline([
        'Herons kicker Bram Ostrowick out for season',
        'Herons sign Jory Blackthistle to replace Bram Ostrowick',
      ]),
    ).toEqual([['person', 'Bram Ostrowick', [1, 0]]]);
  });

  test.each([
    ['names him', 48, 'The quiet greatness of Bram Ostrowick'],
    ['names only his position', 20, 'Herons suddenly thin at linebacker'],
  ])('a title that %s joins for %i hours and no longer', (_what, hours, title) => {
    const first = 'Herons LB Bram Ostrowick retires';
    expect(storylinesOf([first, [title, hours * HOUR]])).toHaveLength(1);
    expect(storylinesOf([first, [title, hours * HOUR + 1]])).toHaveLength(2);
  });
});

describe('ranking', () => {
  const now = new Date(100 * HOUR);
  const score = (sources: string, hoursAgo: number) => {
    const publishedAt = new Date(now.getTime() - hoursAgo * HOUR).toISOString();
    return storylineScore(
      [{ articles: [...sources].map((sourceId) => ({ sourceId, publishedAt })) }],
      now,
    );
  };

  test('four outlets count double one outlet that wrote four times', () => {
    expect([score('abcd', 0), score('aaaa', 0)]).toEqual([4, 2]);
  });

  test('coverage counts half after twelve hours', () => {
    expect(score('abcd', 12)).toBe(2);
  });

  test('Top has the last 48 hours, widest first, without lone articles', () => {
    const storylines = storylinesOf([
      'Bram Ostrowick retires',
      'Ostrowick announces retirement',
      'Herons sign Tavish Okonde',
      'Okonde inks deal',
      'Why Tavish Okonde chose Port Alder',
      'Stadium roof leaks',
    ]);
    const start = Date.parse(storylines[0]!.clusters[0]!.startedAt);
    const subjectsAt = (time: number) =>
      topStorylines(storylines, new Date(time)).map(({ subject }) => subject);
    expect(subjectsAt(start + 48 * HOUR)).toEqual(['Tavish Okonde', 'Bram Ostrowick']);
    expect(subjectsAt(start + 48 * HOUR + 1)).toEqual(['Tavish Okonde']);
  });
});
