import type { Fault } from '@domain/faults';
import { SettingError } from './settings';

/** What fans are told of an error. Its message is for staff alone. */
export function faultOf(error: unknown): Fault {
  return error instanceof SettingError ? 'unconfigured' : 'provider';
}
