import type { DemoSection } from './types';

export const CITY: DemoSection = {
  name: 'Around the harbor',
  background: [
    'Few clubs sit as close to their town as this one. Breakwater Field stands on the old coal pier, a third of the crowd arrives by ferry, and a tugboat’s horn has marked every home touchdown since 1962.',
    '“You can’t hide here,” said tight end Gus Halloran, the longest-serving Admiral. “Drop a pass, and the man who sells you fish will show you how he would have caught it.”',
    'The waiting list for season tickets passed 40,000 this fall. At the present rate, a child who joins it today will be offered a seat shortly after finishing college.',
  ],
  stories: [
    {
      hour: -57,
      picture: ['lockers', 'violet', '7'],
      summary: 'The gold jerseys of 1984 return for the last home game.',
      titles: {
        admirals: 'Admirals unveil gold throwback uniforms',
        dockside: 'Admirals unveil glorious gold throwback uniforms',
        bay9: 'Gold throwback uniforms unveiled by Admirals',
      },
    },
    {
      hour: -55,
      picture: ['microphones', 'gold'],
      summary: 'The general manager started in the ticket office and still answers its phone.',
      titles: { tideline: 'The long climb of Nadia Ashworth' },
    },
    {
      hour: -50,
      picture: ['harbor', 'sea'],
      summary: 'The 330-pound tackle has read to every second-grade class in the district.',
      titles: { herald: 'Amos Pettibone’s other job: story time at the Pier Street library' },
    },
    {
      hour: -48,
      picture: ['midfield', 'pine'],
      summary: 'Salt spray kills ordinary grass, so the head groundskeeper bred his own.',
      titles: { tribune: 'How to grow a football field on a pier' },
    },
    {
      hour: -43,
      summary: 'Five linemen, one bill, and a rookie who has not yet recovered.',
      titles: { dockside: 'Offensive line eats 61 lobsters at annual dinner' },
    },
    {
      hour: -41,
      picture: ['stadium', 'sea'],
      summary: 'The plan adds a roof over the east stand and keeps the open end.',
      titles: {
        tribune: 'City council approves Breakwater Field renovation',
        herald: 'Breakwater Field renovation approved by city council',
      },
    },
    {
      hour: -35.3,
      picture: ['ball', 'sky'],
      summary: 'Twenty-four schools will field teams in the spring.',
      titles: {
        admirals: 'Admirals launch girls’ flag football league',
        herald: 'Girls’ flag football league launched by Admirals',
      },
    },
    {
      hour: -32,
      picture: ['stadium', 'night'],
      summary: 'Nobody in the stands saw the winning kick. Nor did the kicker.',
      titles: { crowsnest: 'An oral history of the Fog Game, thirty years on' },
    },
    {
      hour: -28.5,
      picture: ['tickets', 'gold'],
      summary: 'The cheapest seat on the resale market costs $212.',
      titles: { dockside: 'Admirals tickets have never been this hard to get' },
    },
    {
      hour: -21,
      summary: 'The punter and the long snapper have 90,000 listeners and no plan.',
      titles: { crowsnest: 'Finn Oakhurst’s podcast is the best thing about this season' },
    },
    {
      hour: -12,
      picture: ['ball', 'violet'],
      summary: 'He caught 611 passes and never once wore gloves.',
      titles: {
        admirals: 'Walt Szymanek to enter Admirals Ring of Honor',
        tribune: 'Admirals great Walt Szymanek will enter Ring of Honor',
      },
    },
    {
      hour: -10,
      picture: ['tickets', 'violet', '500'],
      summary: 'Edith and Ray Kowal met in Section 114 and have not moved since.',
      titles: { herald: 'Two fans, one bench and 500 home games in a row' },
    },
    {
      hour: -6.2,
      picture: ['tickets', 'sea', 'PIER'],
      summary: 'Boats leave Market Wharf every ten minutes until an hour after the game.',
      titles: { bay9: 'Extra ferries will run to Breakwater Field all day' },
    },
    {
      hour: -1.4,
      picture: ['harbor', 'sunset'],
      summary:
        'Captain Odile Ferris, 81, has sounded the touchdown horn for 44 seasons without seeing a single play.',
      titles: { tribune: 'Meet the tugboat captain who sounds every Admirals touchdown' },
    },
    {
      hour: 2.6,
      picture: ['harbor', 'violet'],
      summary: 'We ate eleven bowls so that you need only eat one.',
      titles: { dockside: 'The best chowder in the tailgate lots, ranked' },
    },
    {
      hour: 13,
      picture: ['goalposts', 'night'],
      summary: 'The left tackle paid for the lights himself and asked that nobody be told.',
      titles: { herald: 'Sione Talakai gives his old high school its Friday nights back' },
    },
    {
      hour: 31,
      picture: ['tickets', 'night', 'FANS'],
      summary: 'Entry is free, but places must be booked.',
      titles: { admirals: 'Admirals to hold open practice for fans at Breakwater Field' },
    },
  ],
};
