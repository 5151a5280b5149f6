import type { Catalogue, Topic } from '@domain/news/catalogue';
import { wordsOf } from '@domain/text';
import { OUTLETS } from './outlets';
import { ROSTER } from './roster';

const SUBJECTS = {
  Injuries: ['injury', 'injured', 'IR', 'concussion', 'ruled out', 'questionable', 'sprain'],
  Trades: ['trade', 'traded', 'trading', 'acquire', 'acquired'],
  Contracts: ['contract', 'extension', 'salary cap', 'cap space'],
  'Roster moves': ['sign', 'signs', 'signing', 'waive', 'elevate', 'activate', 'practice squad'],
  Draft: ['prospect', 'prospects', 'scouts'],
  Coaching: ['coach', 'coordinator', 'play-calling', 'Garrity'],
  'Film study': ['film', 'scheme'],
  Playoffs: ['playoff', 'postseason', 'wild card'],
  Rookies: ['rookie'],
};

function topic(kind: Topic['kind'], name: string, aliases: string[]): Topic {
  return { id: wordsOf(name).join('-'), name, kind, aliases };
}

/** The team file of the fictional team, whose feeds the stand-in web serves at `origin`. */
export function demoTeam(origin: string): Catalogue {
  return {
    team: {
      name: 'Harbor City Admirals',
      nickname: 'Admirals',
      abbreviation: 'HCA',
      aliases: [],
      color: '#12305F',
    },
    sources: Object.entries(OUTLETS).map(([id, { name, scope }]) => ({
      id,
      name,
      domain: `${id}.example`,
      feedUrl: `${origin}/news/${id}/feed.xml`,
      active: true,
      scope,
    })),
    topics: [
      ...ROSTER.map((name) => topic('player', name, name.split(' ').slice(1))),
      ...Object.entries(SUBJECTS).map(([name, aliases]) => topic('subject', name, aliases)),
    ],
    channels: [
      { id: 'UCadmirals', name: 'Harbor City Admirals' },
      { id: 'UCtidelinepod', name: 'The Tideline Podcast' },
      { id: 'UCfilmroom', name: 'Harbor Film Room' },
    ],
  };
}
