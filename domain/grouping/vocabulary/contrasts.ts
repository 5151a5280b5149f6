import type { Phrases, Synonyms } from './phrases';

/** Two titles that differ within one of these sets are about different things. */
export const CONTRASTS: Record<string, Synonyms> = {
  weekday: {
    monday: 'monday',
    tuesday: 'tuesday',
    wednesday: 'wednesday',
    thursday: 'thursday',
    friday: 'friday',
    saturday: 'saturday',
    sunday: 'sunday',
  },
  unit: {
    offense: 'offense*, offence, offensive',
    defense: 'defense*, defence, defensive',
    'special teams': 'special teams',
  },
  conference: { afc: 'afc', nfc: 'nfc' },
  division: { north: 'north', south: 'south', east: 'east', west: 'west' },
  phase: {
    otas: 'ota, otas',
    minicamp: 'minicamp, mini camp',
    'training camp': 'training camp, camp',
  },
  extreme: { best: 'best', worst: 'worst' },
  amount: { most: 'most', least: 'least, fewest' },
  verdict: { good: 'good, positive*', bad: 'bad, negative*' },
  side: { winners: 'winners, studs, risers', losers: 'losers, duds, fallers' },
  quality: { strength: 'strength*', weakness: 'weakness*' },
  esteem: { overrated: 'overrated', underrated: 'underrated' },
  trend: {
    rise: 'rise*, climb*, increase*, upgraded',
    drop: 'drop*, tumble*, decrease*, downgraded',
  },
  body: {
    knee: 'knee',
    ankle: 'ankle',
    foot: 'foot, toe',
    calf: 'calf',
    achilles: 'achilles',
    hamstring: 'hamstring',
    groin: 'groin',
    hip: 'hip',
    shoulder: 'shoulder',
    neck: 'neck',
    elbow: 'elbow',
    wrist: 'wrist',
  },
  slot: { early: 'early', late: 'late' },
};

/** With a number after it, each names one part of a series: "Week 6", "Day 3", "Oct. 15". */
export const SERIES: Synonyms = {
  week: 'week, wk',
  day: 'day',
  round: 'round',
  part: 'part, pt, episode, ep, vol, volume, version, edition, chapter',
  date: `january, jan, february, feb, march, april, apr, june, july, august, aug, september, sept, sep,
    october, oct, november, nov, december, dec`,
};

/** These have another meaning, unless a number follows. */
export const ALSO_NUMBERED: Phrases = 'no, may, podcast, mailbag, mock, projection, practice';
