import * as v from 'valibot';
import { readSetting } from '../../functions/src/shared/settings';

/** An address on the stand-in web, whose origin comes from whoever started the emulators. */
export function standInUrl(path: string): string {
  return readSetting('STAND_IN_URL', v.string()) + path;
}
