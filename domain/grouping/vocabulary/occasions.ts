import type { Phrases } from './phrases';

/** Yearly team events that concern no single person or game. Each has a storyline. */
export const OCCASIONS = ['active roster', 'schedule'];

/** The search to fill one of these positions has a storyline. */
export const SENIOR_POSITIONS = [
  'head coach',
  'offensive coordinator',
  'defensive coordinator',
  'general manager',
];

/** Beside one of `SENIOR_POSITIONS`, these terms refer to its vacancy. */
export const VACANCY_TERMS = ['search', 'candidate', 'interview', 'job', 'hire', 'fire', 'depart'];

/** What every team announces each year. */
export const ANNOUNCEMENTS = [
  'active roster',
  'compensatory picks',
  'schedule',
  'coaching staff',
  'uniforms',
  'captains',
];

export const ANNOUNCEMENT_VERBS: Phrases =
  'announce*, unveil*, reveal*, released, finalize*, confirm*, set, sets, awarded, receive*';

/** Terms that most titles share at some time of the week or year. */
export const CALENDAR_TERMS = [
  'game',
  'primetime',
  'wild card',
  'playoffs',
  'free agency',
  'draft-class',
];
