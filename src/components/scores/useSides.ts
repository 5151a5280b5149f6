import { UNDECIDED_TEAM, type Game } from '@domain/scores/game';
import { isSameTeam, leagueTeam } from '@domain/scores/teams';
import { useCatalogueStore } from '@/store/catalogueStore';
import { useColors } from '@/theme';
import { discColor } from '@/theme/discColor';

export interface Side {
  abbreviation: string;
  name: string;
  color: string;
  score: number | null;
  /** Points ahead of the other side; negative when behind. */
  margin: number;
}

export type Sides = [away: Side, home: Side];

/** A team is named by the team file, the provider, the league table or, last, its abbreviation. */
export function useSides(game: Game): Sides {
  const colors = useColors();
  const team = useCatalogueStore((state) => state.catalogue?.team);

  const buildSide = (side: 'away' | 'home', other: 'away' | 'home'): Side => {
    const abbreviation = game[`${side}Team`];
    const score = game[`${side}Score`];
    const ownTeam = team && isSameTeam(abbreviation, team.abbreviation) ? team : undefined;
    const listed = leagueTeam(abbreviation);
    const fallbackColor =
      abbreviation === UNDECIDED_TEAM ? colors.outline : discColor(abbreviation, colors);
    return {
      abbreviation,
      name: ownTeam?.nickname ?? game[`${side}Name`] ?? listed?.nickname ?? abbreviation,
      color: (ownTeam ?? listed)?.color ?? fallbackColor,
      score,
      margin: (score ?? 0) - (game[`${other}Score`] ?? 0),
    };
  };
  return [buildSide('away', 'home'), buildSide('home', 'away')];
}
