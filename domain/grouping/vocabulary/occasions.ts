/** Yearly team events that concern no single person or game. Each has a storyline. */
export const OCCASIONS = ['active roster', 'schedule release', 'compensatory picks'];

/** The search to fill one of these positions has a storyline. */
export const SENIOR_POSITIONS = [
  'head coach',
  'offensive coordinator',
  'defensive coordinator',
  'general manager',
];

/** Beside one of `SENIOR_POSITIONS`, these terms refer to its vacancy. */
export const VACANCY_TERMS = ['search', 'candidate', 'interview', 'job', 'hire', 'fire', 'depart'];
