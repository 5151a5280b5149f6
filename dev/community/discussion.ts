import type { ReportReason } from '@domain/community/moderation';
import type { TagCounts } from '@domain/tags';

export const DEMO_FANS = [
  'Anchor Annie',
  'Dockside Dee',
  'Marisol V',
  'Old Pier Pete',
  'CapSpaceCarl',
  'Tugboat Tony',
  'Priya in Row Q',
  'FourthAndFog',
  'Lighthouse Lou',
  'Kenji W',
  'TixDeals4U',
  'SaltyDog77',
] as const;
export type DemoFan = (typeof DEMO_FANS)[number];

export interface DemoThread {
  /** The subject it talks about. A thread without one suits any story. */
  topicId?: string;
  tags: TagCounts;
  comments: [author: DemoFan, body: string, reports?: ReportReason[]][];
}

export const DEMO_THREADS: DemoThread[] = [
  {
    topicId: 'injuries',
    tags: { must_read: 4, like: 1 },
    comments: [
      ['Marisol V', 'I read the injury report through my fingers these days.'],
      [
        'Old Pier Pete',
        'Nobody should be rushed back. We tried that two years ago and paid for it all season.',
      ],
      ['Kenji W', 'Friday is the only practice report that tells you anything.'],
      ['Tugboat Tony', 'Next man up. The depth is better than people give it credit for.'],
    ],
  },
  {
    topicId: 'trades',
    tags: { rumor: 5, must_read: 2 },
    comments: [
      ['CapSpaceCarl', 'It all comes down to the picks and who eats the salary.'],
      ['FourthAndFog', 'Picks are lottery tickets. The window is open now.'],
      [
        'SaltyDog77',
        'Only an idiot would think that. Do you even watch the games, clown?',
        ['abuse'],
      ],
      ['Anchor Annie', 'Easy, Salty. We all want the same parade.'],
    ],
  },
  {
    topicId: 'contracts',
    tags: { like: 4, must_read: 1 },
    comments: [
      [
        'CapSpaceCarl',
        'Ignore the headline number. Show me the guarantees and the year-three cap hit.',
      ],
      ['Dockside Dee', 'Draft them, develop them, pay them. That is how it is supposed to work.'],
    ],
  },
  {
    tags: { like: 6, must_read: 3, biased: 1 },
    comments: [
      ['Anchor Annie', 'Saw this on the ferry and nearly missed my stop.'],
      [
        'Lighthouse Lou',
        'Thirty-one years of season tickets and this team still finds ways to surprise me.',
      ],
      [
        'TixDeals4U',
        'CHEAP ADMIRALS TICKETS!!! Lower bowl 80% off, message me now',
        ['spam', 'spam', 'offtopic'],
      ],
      ['Priya in Row Q', 'Worth reading to the end. There is more to it than the headline.'],
      ['Tugboat Tony', 'Win on Sunday and none of us will remember worrying.\n\nAnchors down! ⚓'],
    ],
  },
  {
    tags: { like: 3 },
    comments: [
      ['Kenji W', 'I will hold my take until I have seen the tape.'],
      ['Dockside Dee', 'A measured opinion? In this comment section?'],
    ],
  },
  { tags: { must_read: 2, like: 1 }, comments: [] },
  {
    tags: { like: 2, biased: 1 },
    comments: [['Old Pier Pete', 'Never a quiet week in Harbor City.']],
  },
];
