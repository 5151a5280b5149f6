import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '@/i18n/en/common';
import { rootNavigation } from '@/navigation/rootNavigation';
import { radius, sizes, spacing, themedStyles } from '@/theme';
import { AppModal } from './AppModal';
import { isPressSuppressed } from './DoubleTapGuard';
import { ModalToastLayer } from './ToastLayer';

const SLIDE = { duration: 220 };
const CLOSED_INDEX = -1;
const MAX_HEIGHT_SHARE = 0.88;

/** Slides the sheet away, and only then runs `next`, which may navigate or open a dialog. */
export type CloseSheet = (next?: () => void) => void;

interface SheetProps {
  label: string;
  /** Called when the sheet has closed. The parent then unmounts it. */
  onClosed: () => void;
  children: (close: CloseSheet) => ReactNode;
}

/** A bottom sheet over a dimmed page. It opens when it is rendered. */
export function Sheet({ label, onClosed, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeWidth = width - 2 * Math.max(insets.left, insets.right);
  const paddingBottom = insets.bottom + spacing.md;
  const [visible, setVisible] = useState(true);
  const sheet = useRef<BottomSheet>(null);
  const afterClose = useRef<() => void>(undefined);
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  const finishClosing = (): void => {
    const next = afterClose.current;
    afterClose.current = undefined;
    onClosed();
    next?.();
  };
  // iOS cannot present a dialog or the share sheet until this modal has reported `onDismiss`.
  const handleSlideOut = (): void => (Platform.OS === 'ios' ? setVisible(false) : finishClosing());

  const close: CloseSheet = (next) => {
    // A second close request during the slide must not cancel the first one's `next`.
    afterClose.current ??= next;
    // `forceClose` does nothing until the sheet has been measured and has started to open.
    if (animatedIndex.get() <= CLOSED_INDEX) handleSlideOut();
    else sheet.current?.forceClose();
  };
  const handleScrimPress = (): void => {
    if (!isPressSuppressed()) close();
  };

  // A notification or a deep link can navigate while the sheet is open.
  useEffect(() => rootNavigation.addListener('state', onClosed), [onClosed]);

  return (
    <AppModal
      label={label}
      visible={visible}
      onRequestClose={() => close()}
      onDismiss={finishClosing}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={commonStrings.close}
          onPress={handleScrimPress}
          style={styles.scrim}
        />
      </Animated.View>
      <View style={[styles.column, { width: safeWidth }]}>
        <BottomSheet
          ref={sheet}
          enablePanDownToClose
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={SLIDE}
          maxDynamicContentSize={height * MAX_HEIGHT_SHARE}
          backgroundComponent={null}
          handleComponent={Handle}
          style={styles.sheet}
          onClose={handleSlideOut}
        >
          <BottomSheetScrollView contentContainerStyle={{ paddingBottom }}>
            <Content close={close}>{children}</Content>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <ModalToastLayer />
    </AppModal>
  );
}

interface ContentProps extends Pick<SheetProps, 'children'> {
  close: CloseSheet;
}

function Content({ close, children }: ContentProps): ReactNode {
  return children(close);
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: { flex: 1, alignSelf: 'center', maxWidth: sizes.form, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
}));
