import * as v from 'valibot';
import { IsoTimeSchema } from './time';

export const MAX_FEEDBACK_LENGTH = 2000;
export const MAX_CONTACT_LENGTH = 254;

const trimmed = (maxLength: number): v.GenericSchema<string> =>
  v.pipe(v.string(), v.trim(), v.maxLength(maxLength));

/** What the form sends. */
export const FeedbackFormSchema = v.object({
  text: v.pipe(trimmed(MAX_FEEDBACK_LENGTH), v.nonEmpty()),
  contact: v.nullable(trimmed(MAX_CONTACT_LENGTH)),
  appVersion: trimmed(40),
  /** Its id in the `MediaStore`. */
  screenshotId: v.nullable(trimmed(200)),
});
export type FeedbackForm = v.InferOutput<typeof FeedbackFormSchema>;

export const FeedbackSchema = v.object({
  ...FeedbackFormSchema.entries,
  id: v.string(),
  userId: v.nullable(v.string()),
  createdAt: IsoTimeSchema,
  mailedAt: v.nullable(IsoTimeSchema),
});
export type Feedback = v.InferOutput<typeof FeedbackSchema>;
