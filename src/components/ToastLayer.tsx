import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '@domain/time';
import { dismissToast, useToastStore, type Toast } from '@/store/toastStore';
import { radius, sizes, spacing, themedStyles } from '@/theme';
import { useKeyboardHeight } from '@/utils/keyboard';
import { AppText } from './AppText';
import { DoubleTapGuard, isPressSuppressed } from './DoubleTapGuard';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Clears the tab bar or, above the keyboard, the comment composer. */
const BOTTOM_CLEARANCE = 72;

const getDurationMs = ({ action, kind }: Toast): number =>
  (action || kind === 'error' ? 7 : 3) * SECOND;

/** Shows the current toast, announces it and dismisses it after its duration. */
export function ToastLayer(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);
  return <ToastView toast={toast} />;
}

/** A native modal covers `ToastLayer`, so this repeats the toasts raised while the modal is open. */
export function ModalToastLayer(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const [initialToast] = useState(toast);
  return toast && toast !== initialToast ? <ToastView toast={toast} /> : null;
}

/** A toast can cover a control, so a tap dismisses it. */
function handleToastPress(): void {
  if (!isPressSuppressed()) dismissToast();
}

interface ToastViewProps {
  toast: Toast | null;
}

function ToastView({ toast }: ToastViewProps): ReactNode {
  const styles = useStyles();
  const { left, right, bottom: bottomInset } = useSafeAreaInsets();
  const bottom = bottomInset + useKeyboardHeight() + BOTTOM_CLEARANCE;

  const runAction = (): void => {
    dismissToast();
    toast?.action?.onPress();
  };

  return (
    <DoubleTapGuard role="status" style={[styles.layer, { left, right, bottom }]}>
      {toast && (
        <Pressable accessible={false} tabIndex={-1} onPress={handleToastPress} style={styles.toast}>
          <Icon
            name={toast.kind === 'error' ? 'alert-circle' : 'checkmark-circle'}
            size={20}
            ink={toast.kind === 'error' ? 'offline' : 'toastAction'}
          />
          <AppText variant="control" ink="onToast" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && (
            <Touchable onPress={runAction} style={styles.action}>
              <AppText variant="control" ink="toastAction">
                {toast.action.label}
              </AppText>
            </Touchable>
          )}
        </Pressable>
      )}
    </DoubleTapGuard>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: {
    position: 'absolute',
    paddingHorizontal: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
    boxShadow: colors.raisedEdge,
  },
  message: { flexShrink: 1, maxWidth: sizes.form, paddingVertical: spacing.md, fontWeight: '600' },
  action: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
