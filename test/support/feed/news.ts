export const SIGNING = [
  { source: 'a', title: 'Herons sign kicker Milo Brandvold', minutesAgo: 50 },
  { source: 'b', title: 'Herons sign veteran kicker Milo Brandvold', minutesAgo: 45 },
  { source: 'c', title: 'Herons are signing kicker Milo Brandvold', minutesAgo: 40 },
];
export const INJURY = {
  source: 'b',
  title: 'Tavish Okonde leaves practice with an ankle injury',
  summary: 'The receiver limped off during team drills.',
  minutesAgo: 30,
};
export const PARKING = {
  source: 'a',
  title: 'Stadium parking prices rise for next season',
  minutesAgo: 20,
};

/** Three stories, of which one has three sources. */
export const NEWS = [...SIGNING, INJURY, PARKING];
export const NEWS_HEADLINES = [PARKING.title, INJURY.title, SIGNING[0].title];
