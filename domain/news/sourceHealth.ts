import * as v from 'valibot';
import { IsoTimeSchema } from '../time';

/** `sourceHealth/{sourceId}`: how polling a source is going. A source never polled has none. */
export const SourceHealthSchema = v.object({
  sourceId: v.string(),
  /** While a source is well this is refreshed only hourly, to save writes. */
  lastSuccessAt: v.nullable(IsoTimeSchema),
  lastNewItemAt: v.nullable(IsoTimeSchema),
  /** Null while the source is well. */
  failure: v.nullable(
    v.object({
      /** A sentence for staff. */
      reason: v.string(),
      since: IsoTimeSchema,
      /** Failed tries in a row. */
      count: v.number(),
      retryAt: IsoTimeSchema,
      /** The outlet says that the feed is gone for good (HTTP 410). */
      gone: v.boolean(),
    }),
  ),
  /** Where the feed has permanently moved, for staff to put in the team file. */
  movedTo: v.nullable(v.string()),
});
export type SourceHealth = v.InferOutput<typeof SourceHealthSchema>;
