import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { JobSummary } from '@domain/jobs';
import { CATALOGUE_PATH } from '@domain/news/catalogue';
import { SECOND } from '@domain/time';
import { faultOf } from '../shared/faults';
import { ProviderError } from '../shared/fetchJson';
import { runJob, type Job } from '../shared/jobs';
import type { ScoresFeed, ScoresReply } from './scoresFeed';
import { isPollDue, saveFault, saveReply, type SavedPoll } from './scoresStore';

/** Under a minute, so that a run that dies does not cost the next one its turn. */
export const SCORES_JOB: Job = { name: 'refreshScores', leaseMs: 55 * SECOND };

const LIVE_POLL_MS = 30 * SECOND;
const MAX_LOGGED_SKIPS = 20;

export interface Clock {
  now(): Date;
  wait(ms: number): Promise<void>;
}

interface Poll extends SavedPoll {
  reply?: ScoresReply;
  error?: unknown;
}

async function readGames(feed: ScoresFeed): Promise<ScoresReply> {
  const { games, skipped } = await feed.read();
  if (games.length === 0) {
    throw new ProviderError(`The scores feed sent no usable game. ${skipped[0] ?? ''}`.trim());
  }
  if (skipped.length > 0) {
    const reasons = skipped.slice(0, MAX_LOGGED_SKIPS);
    logger.warn('games skipped', { count: skipped.length, reasons });
  }
  return { games, skipped };
}

async function poll(db: Firestore, feed: ScoresFeed, ourTeam: string, now: Date): Promise<Poll> {
  try {
    const reply = await readGames(feed);
    return { ...(await saveReply(db, reply.games, ourTeam, now)), reply };
  } catch (error) {
    return { ...(await saveFault(db, faultOf(error), now)), error };
  }
}

function summarise(polls: number, { reply, error, changes }: Poll): JobSummary {
  if (!reply) throw error;
  return { polls, games: reply.games.length, skipped: reply.skipped.length, changes };
}

/**
 * One minute's work: two polls 30 s apart around games, since the scheduler has no finer step, and
 * otherwise one read to learn that none is due. Resolves to null if it did not poll.
 */
export async function refreshScores(
  db: Firestore,
  feed: ScoresFeed,
  clock: Clock,
): Promise<JobSummary | null> {
  const start = clock.now();
  if (!(await isPollDue(db, start))) return null;
  const [catalogue] = await db.getAll(db.doc(CATALOGUE_PATH), { fieldMask: ['team'] });
  const ourTeam = catalogue?.get('team.abbreviation') as string | undefined;
  if (!ourTeam) return null;

  return runJob(db, SCORES_JOB, start, async () => {
    const first = await poll(db, feed, ourTeam, start);
    const halfMinute = start.getTime() + LIVE_POLL_MS;
    if (Date.parse(first.dueAt) > halfMinute) return summarise(1, first);

    if (!first.reply) logger.warn('scores poll failed', { reason: String(first.error) });
    await clock.wait(Math.max(0, halfMinute - clock.now().getTime()));
    const second = await poll(db, feed, ourTeam, clock.now());
    return summarise(2, { ...second, changes: first.changes + second.changes });
  });
}
