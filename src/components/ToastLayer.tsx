import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '@domain/time';
import { dismissToast, useToastStore, type Toast } from '@/store/toastStore';
import { radius, sizes, spacing, themedStyles } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TAB_BAR_CLEARANCE = 72;

const lifetimeOf = ({ action, kind }: Toast): number =>
  (action || kind === 'error' ? 7 : 3) * SECOND;

/** The small floating message, above the tab bar. */
export function ToastLayer(): ReactNode {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, lifetimeOf(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  const act = (): void => {
    dismissToast();
    toast?.action?.onPress();
  };

  return (
    <View role="status" style={[styles.layer, { bottom }]}>
      {toast && (
        <View style={styles.toast}>
          <Icon
            name={toast.kind === 'error' ? 'alert-circle' : 'checkmark-circle'}
            size={20}
            ink={toast.kind === 'error' ? 'offline' : 'toastAction'}
          />
          <AppText variant="control" ink="onToast" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && (
            <Touchable onPress={act} style={styles.action}>
              <AppText variant="control" ink="toastAction">
                {toast.action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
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
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, maxWidth: sizes.form, paddingVertical: spacing.md, fontWeight: '600' },
  action: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
