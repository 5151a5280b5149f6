import { commonStrings } from '@/i18n/en/common';
import { showToast } from './toastStore';

/** Announces a change once it is stored. If it is not, storage has already said why. */
export function offerUndo(change: Promise<boolean>, message: string, undo: () => unknown): void {
  void change.then((stored) => {
    if (stored) showToast(message, { action: { label: commonStrings.undo, onPress: undo } });
  });
}
