/** The fictional league. The first team is ours, and it meets the second today. */
export const DEMO_TEAMS = Object.entries({
  HCA: 'Admirals',
  SUM: 'Peaks',
  IRN: 'Forge',
  MES: 'Scorpions',
  BAY: 'Herons',
  LKS: 'Lumberjacks',
  RVR: 'Pilots',
  CAP: 'Sentinels',
  PRA: 'Bison',
  GLF: 'Tarpons',
  RED: 'Outlaws',
  NOR: 'Huskies',
  CAS: 'Rapids',
  SOL: 'Flares',
  GRN: 'Miners',
  OLD: 'Whalers',
  DLT: 'Gators',
  HIG: 'Stags',
  CPR: 'Rattlers',
  TWN: 'Cyclones',
  FRT: 'Cannons',
  SLV: 'Foxes',
  PIN: 'Owls',
  KEY: 'Barracudas',
  CAN: 'Condors',
  UNI: 'Express',
  GLA: 'Yetis',
  ORC: 'Hornets',
  DUN: 'Coyotes',
  EMP: 'Monarchs',
  MIL: 'Millers',
  STR: 'Comets',
});

export type Matchup = [home: number, away: number];

/** A round of a round robin, as indexes into the league. Our game comes first. */
export function matchupsOf(round: number): Matchup[] {
  const rotating = DEMO_TEAMS.length - 1;
  const at = (place: number): number => 1 + ((((round + place) % rotating) + rotating) % rotating);
  return Array.from({ length: DEMO_TEAMS.length / 2 }, (_, place) => {
    const [one, other] = [place === 0 ? 0 : at(-place), at(place)];
    return (round + place) % 2 === 0 ? [one, other] : [other, one];
  });
}
