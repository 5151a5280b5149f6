import type { DemoSection } from './types';

export const ANALYSIS: DemoSection = {
  name: 'Analysis',
  background: [
    'The wider picture is of a team that has grown up quickly. Two seasons ago the Admirals were last in the league on third down; now they are fourth, with nine of the same eleven starters.',
    'Coaches put it down to dull things: the same system for a third year, the same five linemen every week, and a quarterback who has learned to throw the ball away.',
    '“People want there to be a secret,” said offensive coordinator June Calloway. “The secret is Wednesday. We are very good at Wednesday.”',
    'Whether that holds against the best defenses is the question of the next month, which brings three opponents with winning records.',
  ],
  stories: [
    {
      hour: -59,
      picture: ['chart', 'sky'],
      summary: 'Three wins in a row lift Harbor City four places.',
      titles: { gridiron: 'Power rankings: Admirals crack the top five at last' },
    },
    {
      hour: -56,
      picture: ['passPlay', 'pine'],
      summary: 'One formation, three plays, and no way to tell which is coming.',
      titles: { filmroom: 'The red-zone wrinkle that keeps leaving Tobias Wren wide open' },
    },
    {
      hour: -54.5,
      summary: 'You asked about the pass rush, the throwback uniforms and the pass rush again.',
      titles: { tideline: 'Mailbag: is this the best Admirals line in twenty years?' },
    },
    {
      hour: -52,
      picture: ['blitz', 'sea'],
      summary: 'Opponents have scored on two of their last nine trips inside the ten.',
      titles: { filmroom: 'Why nobody can run on the Admirals at the goal line' },
    },
    {
      hour: -49,
      picture: ['helmet', 'pine'],
      summary: 'Scouts from Harbor City have visited the same campus three times this fall.',
      titles: { crowsnest: 'Six college prospects for Admirals fans to watch this weekend' },
    },
    {
      hour: -45,
      picture: ['jersey', 'pine', '17'],
      summary: 'He has 22 catches, and 19 of them moved the chains.',
      titles: { herald: 'Jace Adeyemi only seems to catch the ones that matter' },
    },
    {
      hour: -42,
      picture: ['scoreboard', 'ember', '14-1'],
      summary: 'Sportsbooks have halved his odds in a month.',
      titles: { hook: 'Is Beckett Lowery still a good bet for MVP?' },
    },
    {
      hour: -39,
      picture: ['scoreboard', 'gold', '2:00'],
      summary: 'Harbor City has scored before the break in seven straight games.',
      titles: { tideline: 'Anatomy of the league’s deadliest two-minute drill' },
    },
    {
      hour: -31.5,
      picture: ['jersey', 'sky', '20'],
      summary: 'The rookie safety has allowed one catch of more than 20 yards all season.',
      titles: { tideline: 'Rowan Achebe is quietly having a historic rookie year' },
    },
    {
      hour: -25,
      picture: ['goalposts', 'sea'],
      summary: 'Field position has been worth a field goal a game.',
      titles: { tribune: 'The hidden yards that keep tilting close games' },
    },
    {
      hour: -23,
      picture: ['scoreboard', 'night', '+900'],
      summary: 'Only four teams now have shorter odds at the sportsbooks.',
      titles: { hook: 'Bettors pile in as the Admirals’ title odds shorten' },
    },
    {
      hour: -16.3,
      picture: ['lockers', 'ember', '23'],
      summary: 'Quarterbacks have thrown his way eleven times in a month.',
      titles: { bay9: 'Isaiah Thorne is getting lonely on his side of the field' },
    },
    {
      hour: -14,
      picture: ['midfield', 'pine'],
      summary:
        'No coach has kept his offense on the field more often, and none has gained more by it.',
      titles: { tribune: 'Hollis Garrity’s fourth-down nerve is worth two wins a year' },
    },
    {
      hour: -9.5,
      picture: ['stadium', 'violet'],
      summary: 'A win lifts Harbor City’s chance of the postseason to 84 percent.',
      titles: {
        gridiron: 'Playoff picture: what is at stake for the Admirals today',
        crowsnest: 'What’s at stake for the Admirals in today’s playoff picture',
      },
    },
    {
      hour: -3.7,
      picture: ['chart', 'ember'],
      summary: 'He is completing 54 percent of his long throws. Nobody else is above 47.',
      titles: { tideline: 'Beckett Lowery has become the league’s best deep passer' },
    },
    {
      hour: 1.9,
      picture: ['passPlay', 'violet'],
      summary: 'The center makes every protection call, and has been wrong about twice.',
      titles: { filmroom: 'Wyatt Brandvold sees the blitz before it starts' },
    },
    {
      hour: 7,
      picture: ['scoreboard', 'sea', '10.5'],
      summary: 'The betting line on the season’s wins has moved again.',
      titles: { hook: 'Over or under? Rethinking the Admirals’ win total' },
    },
    {
      hour: 11,
      picture: ['helmet', 'night'],
      summary: 'With two picks gone, the scouts must find a corner on the third day.',
      titles: { crowsnest: 'A far-too-early Admirals mock draft' },
    },
    {
      hour: 23,
      picture: ['microphones', 'ember'],
      summary: 'Two owners have already asked about the Admirals’ coordinator.',
      titles: { gridiron: 'June Calloway tops the list of head coaching candidates' },
    },
    {
      hour: 29,
      picture: ['blitz', 'ember'],
      summary: 'The linebacker has lined up in nine different places.',
      titles: { filmroom: 'Nico Ferrante is the piece that makes the defense work' },
    },
    {
      hour: 35,
      picture: ['ball', 'sea'],
      summary: 'The road is kinder than it looks, until the last two weeks.',
      titles: { tribune: 'Sizing up the rest of the Admirals’ schedule' },
    },
  ],
};
