import type { Source } from '@domain/news/catalogue';

const SERIF = 'Georgia, "Times New Roman", serif';
const SANS = 'system-ui, -apple-system, Roboto, Helvetica, Arial, sans-serif';
const MONO = 'ui-monospace, Menlo, Consolas, monospace';

export interface Outlet {
  name: string;
  motto: string;
  writer: string;
  format: 'rss' | 'atom';
  scope: Source['scope'];
  look: { masthead: 'paper' | 'band' | 'shout'; accent: string; page: string; font: string };
}

export const OUTLETS = {
  herald: {
    name: 'Harbor Herald',
    motto: 'The city’s paper since 1871',
    writer: 'Miriam Oyelaran',
    format: 'rss',
    scope: 'team',
    look: { masthead: 'paper', accent: '#1B1B1B', page: '#FBF8F1', font: SERIF },
  },
  admirals: {
    name: 'Admirals Official',
    motto: 'All hands',
    writer: 'Admirals staff',
    format: 'rss',
    scope: 'team',
    look: { masthead: 'shout', accent: '#12305F', page: '#FFFFFF', font: SANS },
  },
  crowsnest: {
    name: 'The Crow’s Nest',
    motto: 'By fans, from the top of the mast',
    writer: 'Benny Szabo',
    format: 'atom',
    scope: 'team',
    look: { masthead: 'band', accent: '#8A4B08', page: '#FFFBF2', font: SANS },
  },
  tideline: {
    name: 'Tideline',
    motto: 'Admirals football, in depth',
    writer: 'Priya Vanterpool',
    format: 'atom',
    scope: 'team',
    look: { masthead: 'paper', accent: '#0B6B6B', page: '#F4FAF9', font: SANS },
  },
  bay9: {
    name: 'Bay 9 Sports',
    motto: 'First on the waterfront',
    writer: 'Carla Whitlow',
    format: 'rss',
    scope: 'team',
    look: { masthead: 'band', accent: '#1552C7', page: '#FFFFFF', font: SANS },
  },
  dockside: {
    name: 'Dockside Daily',
    motto: 'Loud since breakfast',
    writer: 'Sal Marchand',
    format: 'rss',
    scope: 'team',
    look: { masthead: 'shout', accent: '#C4161C', page: '#FFFFFF', font: SANS },
  },
  tribune: {
    name: 'Seaboard Tribune',
    motto: 'News of the coast',
    writer: 'Edmund Achterberg',
    format: 'rss',
    scope: 'team',
    look: { masthead: 'band', accent: '#5B1A32', page: '#FDF6F0', font: SERIF },
  },
  filmroom: {
    name: 'Harbor Film Room',
    motto: 'Every snap, twice',
    writer: 'Jo Takahara',
    format: 'atom',
    scope: 'team',
    look: { masthead: 'band', accent: '#1D4D36', page: '#F6F8F4', font: MONO },
  },
  gridiron: {
    name: 'Gridiron National',
    motto: 'The whole league, all day',
    writer: 'Theo Brannigan',
    format: 'rss',
    scope: 'league',
    look: { masthead: 'shout', accent: '#16181D', page: '#FFFFFF', font: SANS },
  },
  hook: {
    name: 'The Half-Point Hook',
    motto: 'Lines, numbers and nerve',
    writer: 'Lou Petrakis',
    format: 'atom',
    scope: 'team',
    look: { masthead: 'paper', accent: '#5A2DB0', page: '#FAF8FF', font: MONO },
  },
} satisfies Record<string, Outlet>;

export type OutletId = keyof typeof OUTLETS;
