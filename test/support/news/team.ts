import type { Catalogue } from '@domain/news/catalogue';

export function testTeam(sourceIds = ['a'], origin = 'https://feeds.example'): Catalogue {
  return {
    team: {
      name: 'Harbor City Herons',
      nickname: 'Herons',
      abbreviation: 'HCH',
      aliases: [],
      color: '#114455',
    },
    sources: sourceIds.map((id) => ({
      id,
      name: `Outlet ${id}`,
      domain: `${id}.example`,
      feedUrl: `${origin}/${id}`,
      active: true,
      scope: 'team',
    })),
    topics: [
      { id: 'okonde', name: 'Tavish Okonde', kind: 'player', aliases: ['Okonde'] },
      { id: 'haldersby', name: "De'Vontre Haldersby", kind: 'player', aliases: [] },
      { id: 'injuries', name: 'Injuries', kind: 'subject', aliases: ['injury', 'IR'] },
    ],
    channels: [],
  };
}
