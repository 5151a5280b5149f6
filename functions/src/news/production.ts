import { projectID } from 'firebase-functions/params';
import * as v from 'valibot';
import type { NewsServices } from '.';
import { readSetting } from '../shared/settings';
import { isPublic } from './feeds/addressPolicy';

const ContactUrlSchema = v.optional(v.pipe(v.string(), v.url()));

export const productionNews: NewsServices = {
  feedAccess: () => ({
    allowsAddress: isPublic,
    contactUrl:
      readSetting('FEED_CONTACT_URL', ContactUrlSchema) ?? `https://${projectID.value()}.web.app`,
  }),
};
