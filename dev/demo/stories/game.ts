import type { DemoSection } from './types';

export const GAME: DemoSection = {
  name: 'Game day',
  background: [
    'Harbor City and Summit have split their last eight meetings, and six of them were settled by four points or fewer. The two are chasing the same place in the playoffs.',
    'The Peaks run the ball more often than any team in the league and allow the fewest long passes. The Admirals throw deep more than anyone. Something has to give.',
    '“They know what we like, and we know what they like,” head coach Hollis Garrity said. “So it comes down to tackling, as it usually does.”',
    'Then there is the wind. It comes off the water through the open end of Breakwater Field, where visiting kickers have made barely two of every three tries.',
  ],
  stories: [
    {
      hour: -47,
      picture: ['scoreboard', 'violet', '-2.5'],
      summary: 'Sportsbooks make Harbor City a narrow favorite, with the betting total at 46.5.',
      titles: { hook: 'Admirals vs. Peaks opening odds: home side favored by a whisker' },
    },
    {
      hour: -40,
      picture: ['blitz', 'night'],
      summary:
        'Summit shows the same two-deep look on every snap, then plays five coverages from it.',
      titles: { filmroom: 'Film study: how the Peaks disguise their coverages' },
    },
    {
      hour: -33,
      picture: ['medical', 'sea'],
      summary:
        'Isaiah Thorne is questionable with a hamstring strain, and Gus Halloran practiced in full.',
      titles: {
        admirals: 'Admirals-Peaks final injury report',
        crowsnest: 'Final injury report for Admirals vs. Peaks',
      },
    },
    {
      hour: -26,
      picture: ['helmet', 'ember'],
      summary: 'Their beat writer tells us what scares Summit most, and it is not the quarterback.',
      titles: { crowsnest: 'Five questions with the enemy: are the Peaks for real?' },
    },
    {
      hour: -18.5,
      picture: ['ball', 'night'],
      summary:
        'He threw three interceptions at Summit last winter and has kept the stat sheet in his locker since.',
      titles: { herald: 'Beckett Lowery has waited a year for another shot at the Peaks' },
    },
    {
      hour: -11,
      picture: ['chart', 'violet'],
      summary:
        'The spread has moved a full point since the trade, and most of the betting money is on the over.',
      titles: {
        hook: 'Admirals vs. Peaks picks, predictions and best bets',
        gridiron: 'Peaks at Admirals: expert picks against the spread',
        dockside: 'Admirals-Peaks predictions: our fearless picks',
      },
    },
    {
      hour: -7,
      picture: ['stadium', 'sunset'],
      summary:
        'Bay 9 has the broadcast, with radio coverage on 98.1 from two hours before kickoff.',
      titles: {
        bay9: 'How to watch Admirals vs. Peaks: time, TV channel and live stream',
        admirals: 'How to watch, stream and listen: Peaks at Admirals',
        tribune: 'What channel is the Admirals-Peaks game on today?',
        gridiron: 'Where to watch Peaks vs. Admirals',
      },
    },
    {
      hour: -5.5,
      picture: ['scoreboard', 'pine', '+650'],
      summary: 'Three player props that add up to long odds, for those who like a wager.',
      titles: { hook: 'A same-game parlay for Admirals-Peaks that leans on the tight ends' },
    },
    {
      hour: -4.4,
      picture: ['goalposts', 'sky'],
      summary:
        'Gusts of 25 miles an hour are forecast at the open end, and Mateo Ibáñez could not be happier.',
      titles: { bay9: 'Harbor wind could turn Admirals-Peaks into a kickers’ duel' },
    },
    {
      hour: -2.7,
      picture: ['passPlay', 'night'],
      summary: 'Sione Talakai against the league’s sack leader is worth the ticket by itself.',
      titles: { tideline: 'Three matchups that will decide Admirals vs. Peaks' },
    },
    {
      hour: -2.2,
      picture: ['helmet', 'sky'],
      summary: 'Cornerback Isaiah Thorne passed a morning workout and will play.',
      titles: {
        admirals: 'Admirals announce inactives for game against Peaks',
        crowsnest: 'Admirals vs. Peaks inactives',
        herald: 'Peaks-Admirals inactives: secondary at full strength',
      },
    },
    {
      hour: -0.7,
      picture: ['matchup', 'night'],
      summary: 'Every score, big play and bad call from Breakwater Field, as it happens.',
      titles: {
        bay9: 'Admirals vs. Peaks live updates from Breakwater Field',
        tribune: 'Live updates: Peaks at Admirals',
      },
    },
    {
      hour: 0.03,
      picture: ['stadium', 'night'],
      summary: 'The club counts 68,412 through the gates, 300 more than the old mark.',
      titles: { tribune: 'Record crowd packs Breakwater Field for Admirals-Peaks' },
    },
    {
      hour: 0.8,
      picture: ['ball', 'ember'],
      summary: 'The tight end went over one defender and through another.',
      titles: { crowsnest: 'Watch Gus Halloran hurdle a Peaks safety in the open field' },
    },
    {
      hour: 4.2,
      picture: ['midfield', 'pine'],
      summary:
        'The new-look pass rush, a rookie’s big day and one fourth down that we will argue about all week.',
      titles: {
        herald: 'Five takeaways from Admirals vs. Peaks',
        tideline: 'Takeaways from Admirals-Peaks',
      },
    },
    {
      hour: 17,
      picture: ['chart', 'pine'],
      summary:
        'Remy Castell played 71 percent of the offense’s snaps, and the safeties never left the field.',
      titles: { crowsnest: 'Admirals-Peaks snap counts: the rookies are taking over' },
    },
  ],
};
