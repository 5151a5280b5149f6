import { commonStrings } from '@/i18n/en/common';
import { isOfflineError } from '@/services/connection';
import { showError } from './toastStore';

/** Says that an action failed, and whether a connection would help. */
export function showFailure(error: unknown): void {
  showError(isOfflineError(error) ? commonStrings.needsConnection : commonStrings.failed);
}
