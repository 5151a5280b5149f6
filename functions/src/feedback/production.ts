import { EmailSchema } from '@domain/accounts/signIn';
import type { FeedbackServices } from '.';
import { mailSecrets, productionMailer } from '../accounts/production';
import { readSetting } from '../shared/settings';

export const productionFeedback: FeedbackServices = {
  secrets: mailSecrets,
  mailer: productionMailer,
  inbox: () => readSetting('FEEDBACK_TO', EmailSchema),
};
