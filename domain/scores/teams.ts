interface LeagueTeam {
  nickname: string;
  color: string;
}

const LEAGUE: Record<string, LeagueTeam> = {
  ARI: { nickname: 'Cardinals', color: '#97233F' },
  ATL: { nickname: 'Falcons', color: '#A71930' },
  BAL: { nickname: 'Ravens', color: '#241773' },
  BUF: { nickname: 'Bills', color: '#00338D' },
  CAR: { nickname: 'Panthers', color: '#0076B4' },
  CHI: { nickname: 'Bears', color: '#0B162A' },
  CIN: { nickname: 'Bengals', color: '#FB4F14' },
  CLE: { nickname: 'Browns', color: '#4A2C00' },
  DAL: { nickname: 'Cowboys', color: '#003594' },
  DEN: { nickname: 'Broncos', color: '#FB4F14' },
  DET: { nickname: 'Lions', color: '#0076B6' },
  GB: { nickname: 'Packers', color: '#203731' },
  HOU: { nickname: 'Texans', color: '#03202F' },
  IND: { nickname: 'Colts', color: '#002C5F' },
  JAX: { nickname: 'Jaguars', color: '#006778' },
  KC: { nickname: 'Chiefs', color: '#E31837' },
  LAC: { nickname: 'Chargers', color: '#0073B1' },
  LAR: { nickname: 'Rams', color: '#003594' },
  LV: { nickname: 'Raiders', color: '#111111' },
  MIA: { nickname: 'Dolphins', color: '#007A82' },
  MIN: { nickname: 'Vikings', color: '#4F2683' },
  NE: { nickname: 'Patriots', color: '#002244' },
  NO: { nickname: 'Saints', color: '#D3BC8D' },
  NYG: { nickname: 'Giants', color: '#0B2265' },
  NYJ: { nickname: 'Jets', color: '#125740' },
  PHI: { nickname: 'Eagles', color: '#004C54' },
  PIT: { nickname: 'Steelers', color: '#FFB612' },
  SEA: { nickname: 'Seahawks', color: '#002244' },
  SF: { nickname: '49ers', color: '#AA0000' },
  TB: { nickname: 'Buccaneers', color: '#D50A0A' },
  TEN: { nickname: 'Titans', color: '#4B92DB' },
  WSH: { nickname: 'Commanders', color: '#5A1414' },
};

/** Other providers' spellings, and the cities that teams have left. */
const OTHER_ABBREVIATIONS: Record<string, string> = {
  ARZ: 'ARI',
  JAC: 'JAX',
  LA: 'LAR',
  OAK: 'LV',
  SD: 'LAC',
  STL: 'LAR',
  WAS: 'WSH',
};

function usualAbbreviation(abbreviation: string): string {
  const capitals = abbreviation.toUpperCase();
  return OTHER_ABBREVIATIONS[capitals] ?? capitals;
}

export function isSameTeam(a: string, b: string): boolean {
  return usualAbbreviation(a) === usualAbbreviation(b);
}

export function leagueTeam(abbreviation: string): LeagueTeam | undefined {
  return LEAGUE[usualAbbreviation(abbreviation)];
}
