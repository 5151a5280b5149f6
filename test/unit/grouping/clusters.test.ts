import { HOUR, MINUTE } from '@domain/time';
import { describe, expect, test } from 'vitest';
import { clustered, clustersOf, headlinesOf } from '../../support/grouping/headlines';

const TOGETHER = [[0, 1]];
const APART = [[0], [1]];

describe('word-set similarity', () => {
  const words = (from: number, to: number) =>
    Array.from({ length: to - from }, (_, index) => `w${from + index}`).join(' ');

  test('merges at exactly 0.6', () => {
    expect(clustered(['stadium parking prices soar', 'stadium parking prices jump'])).toEqual(
      TOGETHER,
    );
    expect(clustered([words(0, 20), words(5, 25)])).toEqual(TOGETHER);
    expect(clustered([words(0, 25), words(0, 15)])).toEqual(TOGETHER);
  });

  test('does not merge just below it', () => {
    expect(clustered([words(0, 27), words(0, 16)])).toEqual(APART);
  });

  test('is measured against the lead, so titles do not chain', () => {
    expect(clustered([words(0, 8), words(2, 10), words(4, 12)])).toEqual([[0, 1], [2]]);
  });

  test('shared names alone do not make titles similar', () => {
    expect(
      clustered(['Herons QB Dariel Voskuil marries', 'Herons QB Dariel Voskuil graduates']),
    ).toEqual(APART);
  });

  test('titles must share half of the words that are not names', () => {
    const prefix = 'Saints Jets Week 6';
    expect(clustered([`${prefix} ${words(0, 6)}`, `${prefix} ${words(2, 8)}`])).toEqual(TOGETHER);
    expect(clustered([`${prefix} ${words(0, 6)}`, `${prefix} ${words(2, 9)}`])).toEqual(APART);
  });

  test('titles of a recurring article type must share all of them', () => {
    expect(clustered([`Preview: ${words(0, 9)}`, `Saints preview: ${words(0, 9)}`])).toEqual(
      TOGETHER,
    );
    expect(clustered([`Preview: ${words(0, 9)}`, `Preview: ${words(0, 8)}`])).toEqual(APART);
  });

  test('titles with no words match nothing', () => {
    expect(clustered(['🏈', '!!!'])).toEqual(APART);
  });

  test('a source’s name at the end of a title does not count', () => {
    const titles = ['Stadium roof leaks - Marsh Bird Banter', 'Stadium roof leaks'];
    expect(clustered(titles, { sources: [{ name: 'Marsh Bird Banter' }] })).toEqual(TOGETHER);
    expect(clustered(titles, {})).toEqual(APART);
  });
});

describe('time', () => {
  test.each([
    ['the same words', 48, 'Stadium roof leaks', 'Stadium roof leaks'],
    ['the same fact', 48, 'Herons sign WR Tavish Okonde', 'Okonde inks one-year deal'],
    [
      'an injury report',
      12,
      'Herons-Bisons injury report: three starters limited',
      'Bisons vs. Herons injury report brings relief',
    ],
    [
      'an analysis',
      2,
      'Herons sign WR Tavish Okonde',
      'Grading the bold Tavish Okonde signing from every angle',
    ],
    [
      'a trade with one report',
      12,
      'Herons trade for WR Tavish Okonde',
      'Okonde dealt to Port Alder for two draft picks',
    ],
    [
      'a report with a point of its own',
      2,
      'Herons sign WR Tavish Okonde',
      'Okonde joins Herons, meets local media at charity event',
    ],
    [
      'a title that names nobody',
      2,
      'Herons sign WR Tavish Okonde',
      'Herons add speedy veteran receiver',
    ],
    [
      'a report that quotes speech',
      2,
      'Bram Ostrowick retires',
      'Bram Ostrowick calls it a career: ‘My body told me to stop’',
    ],
  ])('%s joins for %i hours and no longer', (_what, hours, first, second) => {
    expect(clustered([first, [second, hours * HOUR]])).toEqual(TOGETHER);
    expect(clustered([first, [second, hours * HOUR + 1]])).toEqual(APART);
  });

  test('the 2 hours for an analysis count from the latest plain report', () => {
    expect(
      clustered([
        'Herons sign WR Tavish Okonde',
        ['Okonde inks one-year deal', 20 * HOUR],
        ['Grading the bold Tavish Okonde signing from every angle', 22 * HOUR],
      ]),
    ).toEqual([[0, 1, 2]]);
  });

  test('the 48 hours count from the start, so a recurring title does not chain', () => {
    const title = 'Morning links and open discussion';
    expect(clustered([title, [title, 40 * HOUR], [title, 80 * HOUR]])).toEqual([[0, 1], [2]]);
  });

  test('an earlier article that arrives late joins within 48 hours of the start', () => {
    const title = 'Stadium roof leaks';
    const [stored, ...late] = headlinesOf([title, [title, -48 * HOUR], [title, -97 * HOUR]]);
    const clusters = clustersOf([[stored!], late]);
    expect(clusters.map(({ articles }) => articles.map(({ id }) => id))).toEqual([
      ['0', '1'],
      ['2'],
    ]);
  });
});

describe('reports', () => {
  test('a vague first report gathers the named ones, but only for one player', () => {
    expect(
      clustered([
        'Herons sign veteran linebacker',
        'Herons add LB Bram Ostrowick',
        'Herons ink LB Corwin Haldersby',
      ]),
    ).toEqual([[0, 1], [2]]);
  });

  test('news is not buried under an earlier mention of it', () => {
    expect(
      clustered([
        'Bram Ostrowick has talked with Herons about coming out of retirement',
        ['Bram Ostrowick ends retirement', 30 * MINUTE],
        ['Herons legend Ostrowick unretires', 40 * MINUTE],
      ]),
    ).toEqual([[0], [1, 2]]);
  });

  test('a bare surname means its latest bearer', () => {
    expect(
      clustered([
        'Herons sign Tavish Okonde',
        'Herons sign Milo Okonde',
        'Okonde inks two-year deal',
      ]),
    ).toEqual([[0], [1, 2]]);
  });

  test('a given name and its ending identify one person', () => {
    expect(
      clustered(['Herons sign Tavish Okonde', 'Receiver Vish Okonde inks two-year deal']),
    ).toEqual(TOGETHER);
  });

  test('a vague title that names no team does not lead later reports', () => {
    expect(
      clustered(['Veteran cornerback signs elsewhere', 'Herons add CB Lemuel Strathairne']),
    ).toEqual(APART);
  });

  test('the roster finds a name that capitals cannot', () => {
    const titles = [
      'herons release corwin haldersby',
      'corwin haldersby waived after three quiet seasons',
    ];
    expect(
      clustered(titles, {
        topics: [{ name: 'Corwin Haldersby Jr.', kind: 'player', aliases: [] }],
      }),
    ).toEqual(TOGETHER);
    expect(clustered(titles, {})).toEqual(APART);
  });

  test('the league’s teams are known by city and short name without a team file', () => {
    expect(
      clustered(
        [
          'Tampa Bay tops Jacksonville on late kick',
          'Jags fall to Bucs, 20-17',
          'Bucs beat Saints 20-17',
        ],
        {},
      ),
    ).toEqual([[0, 1], [2]]);
  });
});
