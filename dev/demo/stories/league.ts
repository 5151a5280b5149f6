import type { DemoSection } from './types';

/** These never name the Admirals, so the pipeline leaves them out. */
export const LEAGUE: DemoSection = {
  name: 'Around the league',
  background: [
    'Half of the league is within a game of a playoff place, and front offices are behaving accordingly.',
    '“Nobody thinks they are out of it,” one general manager said. “Several of us are wrong.”',
  ],
  stories: [
    {
      hour: -37,
      picture: ['midfield', 'pine'],
      summary: 'Returns are up by a third since the change.',
      titles: { gridiron: 'Owners vote to keep the new kickoff rule' },
    },
    {
      hour: -16,
      picture: ['chart', 'night'],
      summary: 'Eleven draft picks and a great deal of patience.',
      titles: { gridiron: 'Inside the Stags’ plan to start over' },
    },
    {
      hour: -1,
      picture: ['stadium', 'ember'],
      summary: 'Lisbon and Osaka will each host one.',
      titles: { gridiron: 'League adds two overseas games for next season' },
    },
  ],
};
