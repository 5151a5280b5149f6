import type { DemoSection } from './types';

export const INJURY: DemoSection = {
  name: 'Injuries',
  background: [
    'Dez Okoro went down without contact near the end of a red-zone drill. He leads the team with 812 rushing yards and nine touchdowns, and had not missed a practice in three seasons.',
    '“You don’t replace Dez with one man,” head coach Hollis Garrity said. “You replace him with five linemen, two backs and a bit of stubbornness.”',
    'A high ankle sprain usually takes four to six weeks to heal. No surgery is planned, and the team believes that he can be at full speed for the end of the season.',
    'Until then the work falls to Remy Castell, a fourth-round rookie who has averaged 5.4 yards on 31 carries, most of them late in games that were already decided.',
  ],
  stories: [
    {
      hour: -44,
      picture: ['medical', 'ember'],
      summary: 'The running back was taken inside on a cart and will have scans tonight.',
      titles: {
        bay9: 'Admirals RB Dez Okoro leaves practice with ankle injury',
        dockside: 'Dez Okoro carted off with ankle injury',
        crowsnest: 'Dez Okoro exits practice early with apparent ankle injury',
      },
    },
    {
      hour: -36,
      picture: ['microphones', 'sea'],
      summary:
        'Scans showed a sprain and no fracture, which counts as good news about this injury.',
      titles: { herald: 'Hollis Garrity on Dez Okoro’s ankle: ‘We dodged the worst of it’' },
    },
    {
      hour: -22,
      picture: ['lockers', 'sea', '28'],
      summary: 'The team’s leading rusher must miss at least four games with a high ankle sprain.',
      titles: {
        admirals: 'Admirals place RB Dez Okoro on injured reserve',
        herald: 'Dez Okoro placed on IR with high ankle sprain',
        gridiron: 'Admirals put leading rusher Dez Okoro on injured reserve',
        tribune: 'Okoro lands on injured reserve',
      },
    },
    {
      hour: -13,
      picture: ['passPlay', 'night'],
      summary: 'Expect more outside zone, more screens and a good deal more of Gus Halloran.',
      titles: { filmroom: 'How the run scheme changes without Dez Okoro' },
    },
    {
      hour: -3.1,
      picture: ['jersey', 'sea', '33'],
      summary:
        'A year ago the rookie was third on his college depth chart. Today 68,000 people will learn his name.',
      titles: { tribune: 'With Dez Okoro hurt, Remy Castell’s moment has come early' },
    },
    {
      hour: 5,
      picture: ['medical', 'sky'],
      summary: 'The walking boot is already gone, though the injury timetable has not moved.',
      titles: {
        dockside: 'Dez Okoro ditches the boot and promises to be back for the stretch run',
      },
    },
    {
      hour: 27,
      picture: ['chart', 'night'],
      summary:
        'We looked at 40 backs with the same injury. Most needed two games to look like themselves.',
      titles: { tideline: 'What history says about Dez Okoro’s road back' },
    },
  ],
};
