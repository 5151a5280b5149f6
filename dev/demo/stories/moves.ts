import type { DemoSection } from './types';

export const MOVES: DemoSection = {
  name: 'The roster',
  background: [
    'It has been a busy week for the front office, which has now changed six of the 53 places on the roster since the last game.',
    '“The team you start with is never the team you finish with,” said general manager Nadia Ashworth. “Our job is to make sure the second one is better.”',
    'The Admirals have used 61 players this season. Eleven began the year on the practice squad, and four of those have started a game.',
    'Head coach Hollis Garrity said that places would go on being earned in practice. “Nobody here has a reserved seat,” he said. “I don’t even have a parking space.”',
  ],
  stories: [
    {
      hour: -58,
      picture: ['goalposts', 'sunset'],
      summary:
        'The kicker made all five of his tries last week, the last from 57 yards as time ran out.',
      titles: {
        admirals: 'Mateo Ibáñez named Special Teams Player of the Week',
        bay9: 'Admirals kicker Mateo Ibanez earns Player of the Week honors',
        tribune: 'Ibáñez wins Special Teams Player of the Week',
      },
    },
    {
      hour: -53,
      picture: ['contract', 'night'],
      summary: 'The former college sprinter spent the summer with two other clubs.',
      titles: {
        admirals: 'Admirals sign WR Lennox Abara to practice squad',
        crowsnest: 'Admirals add receiver Lennox Abara to the practice squad',
      },
    },
    {
      hour: -51,
      summary: 'The second-year guard played in three games, all on special teams.',
      titles: {
        admirals: 'Admirals waive G Porter Lindgren',
        tribune: 'Guard Porter Lindgren cut by Admirals',
      },
    },
    {
      hour: -38,
      picture: ['jersey', 'night', '54'],
      summary:
        'The defensive captain missed five games with a broken hand and will play in a cast.',
      titles: {
        admirals: 'Admirals activate LB Malachi Strand from injured reserve',
        herald: 'Malachi Strand activated off IR',
        bay9: 'Admirals activate captain Malachi Strand',
      },
    },
    {
      hour: -34.5,
      summary: 'The league took a dim view of the rowing celebration, oars and all.',
      titles: {
        dockside: 'Quincy Bellamy fined $11,000 for rowboat celebration',
        gridiron: 'League fines Admirals CB Quincy Bellamy for celebration',
      },
    },
    {
      hour: -19,
      picture: ['helmet', 'gold'],
      summary: 'The undrafted rookie ran for 190 yards in the preseason.',
      titles: {
        admirals: 'Admirals elevate RB Cyrus Northcott from practice squad',
        crowsnest: 'Cyrus Northcott elevated from the practice squad',
      },
    },
    {
      hour: 0.08,
      breaking: true,
      picture: ['contract', 'ember'],
      summary:
        'The three-time All-Pro safety, unsigned since the spring, joins for the rest of the season.',
      titles: {
        gridiron: 'Admirals signing three-time All-Pro safety Lucian Marsh',
        bay9: 'Lucian Marsh agrees to one-year deal with Admirals',
        herald: 'Admirals add veteran safety Lucian Marsh',
        dockside: 'Another one! Admirals ink Lucian Marsh',
        crowsnest: 'Report: Lucian Marsh to sign with Admirals',
        admirals: 'Admirals agree to terms with S Lucian Marsh',
      },
    },
    {
      hour: 1.3,
      picture: ['blitz', 'sea'],
      summary: 'At 32 he has lost a step, and still arrives before everyone else.',
      titles: { filmroom: 'Where Lucian Marsh fits in a three-safety scheme' },
    },
    {
      hour: 19,
      summary: 'The move opens a place on the roster for the new safety.',
      titles: {
        admirals: 'Admirals release DB Emmett Sorrel',
        herald: 'Emmett Sorrel waived by Admirals',
      },
    },
    {
      hour: 25,
      picture: ['jersey', 'violet', '3'],
      summary: 'The kicker has missed twice in two years.',
      titles: {
        gridiron: 'Admirals, Mateo Ibáñez agree to three-year extension',
        admirals: 'Admirals extend K Mateo Ibáñez',
        bay9: 'Mateo Ibanez signs extension with Admirals',
      },
    },
    {
      hour: 33,
      picture: ['helmet', 'sea'],
      summary: 'He started nine games last season and can play on either side.',
      titles: {
        admirals: 'Admirals claim OT Barnaby Kessock off waivers',
        tideline: 'Barnaby Kessock claimed by Admirals',
      },
    },
  ],
};
