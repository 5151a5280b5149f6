import {
  FieldPath,
  GrpcStatus,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import { DAY } from '@domain/time';
import { isTooLate, type Alert } from '../shared/alerts';
import { expiryAfter } from '../shared/db';
import { audiencesOf } from './recipient';

/** About a second's work. A smaller page would spend longer on starting its function. */
const RECIPIENTS_PER_PAGE = 2000;
const MAX_QUERY_VALUES = 30;
const ID_PREFIX_DIGITS = 8;

/** `alertPages/{id}`: an alert for the recipients whose ids are in one range. */
export interface AlertPage extends Alert {
  alertId: string;
  fromId: string;
  beforeId: string;
  done: boolean;
  /** Set while a run holds the page. */
  leasedUntil: string | null;
  /** The installs that an unfinished page must not send to again. */
  reached: string[];
}

/** Divides an alert's audience into pages. Each page's creation starts a function of its own. */
export async function planPages(
  db: Firestore,
  alertId: string,
  alert: Alert,
  now: Date,
): Promise<void> {
  if (isTooLate(alert, now)) return;
  const counts = await Promise.all(audienceQueries(db, alert).map((query) => query.count().get()));
  const audience = counts.reduce((sum, count) => sum + count.data().count, 0);
  const pageCount = Math.ceil(audience / RECIPIENTS_PER_PAGE);
  if (pageCount === 0) return;

  const batch = db.batch();
  for (let index = 0; index < pageCount; index++) {
    batch.create(db.doc(`alertPages/${alertId}_${index}`), {
      ...alert,
      alertId,
      fromId: idAt(index / pageCount),
      beforeId: idAt((index + 1) / pageCount),
      done: false,
      leasedUntil: null,
      reached: [],
      expiresAt: expiryAfter(now, DAY),
    } satisfies AlertPage);
  }
  try {
    await batch.commit();
  } catch (error) {
    // The commit is atomic, so a repeated trigger leaves the first plan whole.
    if ((error as { code: GrpcStatus }).code !== GrpcStatus.ALREADY_EXISTS) throw error;
  }
}

/** The recipients on a page, each once. */
export async function readRecipients(db: Firestore, page: AlertPage): Promise<DocumentSnapshot[]> {
  const results = await Promise.all(
    audienceQueries(db, page).map((query) =>
      query.startAt(page.fromId).endBefore(page.beforeId).get(),
    ),
  );
  const found = results.flatMap(({ docs }) => docs);
  return [...new Map(found.map((snapshot) => [snapshot.id, snapshot])).values()];
}

function audienceQueries(db: Firestore, { breaking, topicIds }: Alert): Query[] {
  const audiences = audiencesOf(breaking, topicIds);
  const queries: Query[] = [];
  while (audiences.length > 0) {
    queries.push(
      db
        .collection('recipients')
        .where('audiences', 'array-contains-any', audiences.splice(0, MAX_QUERY_VALUES))
        .orderBy(FieldPath.documentId()),
    );
  }
  return queries;
}

/** The id that this share of all hexadecimal ids comes before. */
function idAt(share: number): string {
  if (share === 1) return 'g';
  const prefix = Math.floor(share * 16 ** ID_PREFIX_DIGITS);
  return prefix.toString(16).padStart(ID_PREFIX_DIGITS, '0');
}
