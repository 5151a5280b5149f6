import { isDeepStrictEqual } from 'node:util';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Fault } from '@domain/faults';
import { untilGameTime } from '@domain/scores/calendar';
import type { Game, ReportedGame } from '@domain/scores/game';
import { mergeReply, withoutNews, type Schedule } from '@domain/scores/schedule';
import { SCORES_STATUS_PATH, TEAM_GAME_PATH } from '@domain/scores/status';
import { HOUR, MINUTE } from '@domain/time';
import { pack, unpack } from '../shared/packed';
import { writeChanges } from '../shared/writeChanges';
import { scheduleDocuments, scoresStatus, teamGameStatus } from './documents';

const STATE_PATH = 'jobState/scores';
const IDLE_POLL_MS = HOUR;
const IDLE_RETRY_MS = 10 * MINUTE;

interface State {
  /** When the provider was last asked, whatever it answered. */
  askedAt: string;
  dueAt: string;
  fault: Fault;
  /** What the strip's document holds. */
  teamGame: Game | null;
}

const FIRST_STATE: State = { askedAt: '', dueAt: '', fault: null, teamGame: null };

export interface SavedPoll {
  /** Games and weeks written or deleted. */
  changes: number;
  dueAt: string;
}

function nextPollTime(games: Game[], now: Date, longestWaitMs: number): string {
  return new Date(now.getTime() + Math.min(untilGameTime(games, now), longestWaitMs)).toISOString();
}

/** Commits a poll's outcome whole, unless a poll that began later has been saved already. */
function savePoll(
  db: Firestore,
  askedAt: Date,
  write: (transaction: Transaction, state: State, schedule: Schedule) => SavedPoll,
): Promise<SavedPoll> {
  return db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(db.doc(STATE_PATH));
    const state = { ...FIRST_STATE, ...snapshot.data() };
    if (state.askedAt > askedAt.toISOString()) return { changes: 0, dueAt: state.dueAt };
    return write(transaction, state, unpack<Schedule>(snapshot) ?? { games: [], behindSince: [] });
  });
}

export async function isPollDue(db: Firestore, now: Date): Promise<boolean> {
  const [state] = await db.getAll(db.doc(STATE_PATH), { fieldMask: ['dueAt'] });
  return (state?.get('dueAt') ?? '') <= now.toISOString();
}

export function saveReply(
  db: Firestore,
  reply: ReportedGame[],
  ourTeam: string,
  now: Date,
): Promise<SavedPoll> {
  return savePoll(db, now, (transaction, state, known) => {
    const schedule = mergeReply(known, reply, ourTeam, now);
    const { games } = schedule;
    const dueAt = nextPollTime(games, now, IDLE_POLL_MS);
    const strip = teamGameStatus(games, now);
    const next: State = { askedAt: now.toISOString(), dueAt, fault: null, teamGame: strip.game };

    transaction.set(db.doc(STATE_PATH), { ...next, ...pack(schedule) });
    transaction.set(db.doc(SCORES_STATUS_PATH), scoresStatus(games, now, dueAt));
    if (strip.dueAt || state.fault || !isDeepStrictEqual(strip.game, state.teamGame)) {
      transaction.set(db.doc(TEAM_GAME_PATH), strip);
    }
    const before = scheduleDocuments(known.games);
    return { changes: writeChanges(db, transaction, before, scheduleDocuments(games)), dueAt };
  });
}

/** Marks the scores as not current. They and the time of the last good poll stay as they are. */
export function saveFault(db: Firestore, fault: Fault, now: Date): Promise<SavedPoll> {
  return savePoll(db, now, (transaction, state, known) => {
    const games = known.games.map((game) => withoutNews(game, now));
    const dueAt = nextPollTime(games, now, IDLE_RETRY_MS);
    const next: Partial<State> = { askedAt: now.toISOString(), dueAt, fault };

    transaction.set(db.doc(STATE_PATH), next, { merge: true });
    if (fault !== state.fault) {
      transaction.set(db.doc(SCORES_STATUS_PATH), { fault }, { merge: true });
      transaction.set(db.doc(TEAM_GAME_PATH), { fault }, { merge: true });
    }
    return { changes: 0, dueAt };
  });
}
