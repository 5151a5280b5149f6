import type { DemoSection } from './types';

export const TRADE: DemoSection = {
  name: 'The Voss trade',
  background: [
    'Dorian Voss, 26, has 41 sacks in four seasons and has never missed a game. Harbor City gave up second- and fifth-round picks for him, and holds his rights through next year.',
    '“We called in August, we called in September, and we kept calling,” said general manager Nadia Ashworth. “Players like this are not available until the morning that they are.”',
    'The need was plain. The Admirals have had to blitz on two snaps in five to get any pressure, which has left a young secondary alone far more often than the coaches would like.',
    'Voss will line up beside Amos Pettibone, who has drawn more double teams than any tackle in the conference. “Somebody has to be blocked by one guy now,” Pettibone said. “I have been dreaming about it.”',
  ],
  stories: [
    {
      hour: -46,
      picture: ['helmet', 'violet'],
      summary:
        'Harbor City has called about the Stags’ best defender twice this week, according to two people who know of the talks.',
      titles: {
        gridiron: 'Admirals exploring trade for Stags pass rusher Dorian Voss',
        dockside: 'Report: Admirals exploring a trade for Dorian Voss',
      },
    },
    {
      hour: -30,
      breaking: true,
      picture: ['trade', 'night', '91'],
      summary:
        'Harbor City sends two draft picks to the Stags in a trade for one of the league’s best young pass rushers.',
      titles: {
        gridiron: 'Admirals acquire All-Pro pass rusher Dorian Voss from Stags',
        bay9: 'Stags trade Dorian Voss to Admirals for two draft picks',
        herald: 'Admirals land Dorian Voss in blockbuster trade',
        dockside: 'Voss is boss! Admirals trade for sack king Dorian Voss',
        admirals: 'Admirals acquire DE Dorian Voss',
        crowsnest: 'It’s happening: Admirals trading for Dorian Voss',
        tribune: 'Dorian Voss traded to Harbor City for second- and fifth-round picks',
      },
    },
    {
      hour: -27,
      picture: ['chart', 'sea'],
      summary:
        'The price was fair, the fit is obvious and the timing could hardly be better. We give it an A-minus.',
      titles: { tideline: 'Why Dorian Voss is the closer this defense lacked' },
    },
    {
      hour: -24,
      picture: ['contract', 'sky'],
      summary:
        'Harbor City takes on $6.1 million this season and keeps enough cap space for one more big contract.',
      titles: { tideline: 'What the Dorian Voss trade means for the Admirals’ salary cap' },
    },
    {
      hour: -20,
      picture: ['microphones', 'night'],
      summary:
        'The newest Admiral was in a hardware store when his agent rang. He left the paint on the counter.',
      titles: {
        bay9: 'Dorian Voss on joining the Admirals: ‘I came here to finish games’',
        herald: '‘I came here to finish games,’ Dorian Voss says on joining Admirals',
      },
    },
    {
      hour: -15,
      picture: ['lockers', 'night', '91'],
      summary:
        'The number belonged to a rookie until yesterday. The price was a used fishing boat.',
      titles: { dockside: 'Dorian Voss gets his No. 91, and it only cost him a boat' },
    },
    {
      hour: -8,
      picture: ['harbor', 'night'],
      summary: 'Eleven weeks of calls, one bad connection and a deal closed on the 6:40 ferry.',
      titles: { herald: 'Inside the 36 hours that brought Dorian Voss to Harbor City' },
    },
    {
      hour: -0.9,
      picture: ['blitz', 'pine'],
      summary:
        'We watched all 41 of his sacks. Nineteen came from the same inside move, and it suits this scheme perfectly.',
      titles: { filmroom: 'Film study: the one move that makes Dorian Voss unblockable' },
    },
    {
      hour: 9,
      picture: ['jersey', 'ember', '91'],
      summary: 'The team store printed 3,000 and needed an afternoon to sell them.',
      titles: { bay9: 'Dorian Voss jerseys sell out across Harbor City' },
    },
    {
      hour: 21,
      picture: ['blitz', 'violet'],
      summary: 'Where he lined up, who blocked him, and what it opened for everyone else.',
      titles: { filmroom: 'Charting every snap of Dorian Voss’s first game as an Admiral' },
    },
  ],
};
