import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useRef, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '@/i18n/en/common';
import { radius, sizes, spacing, themedStyles } from '@/theme';

const SLIDE = { duration: 220 };
const MAX_HEIGHT_SHARE = 0.88;

/** Slides the sheet away, and only then runs `next`, which may navigate or open a dialog. */
export type CloseSheet = (next?: () => void) => void;

interface SheetProps {
  label: string;
  /** The sheet is gone: stop rendering it. */
  onClosed: () => void;
  children: (close: CloseSheet) => ReactNode;
}

/** A bottom sheet over a dimmed page. It opens when it is rendered. */
export function Sheet({ label, onClosed, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const sheet = useRef<BottomSheet>(null);
  const afterClose = useRef<() => void>(undefined);
  const openness = useSharedValue(-1);
  const dimming = useAnimatedStyle(() => ({ opacity: openness.get() + 1 }));

  const close: CloseSheet = useCallback((next) => {
    afterClose.current = next;
    sheet.current?.forceClose();
  }, []);
  const handleClosed = (): void => {
    onClosed();
    // iOS can't present a dialog or the share sheet until this modal has gone.
    if (afterClose.current) setTimeout(afterClose.current, 50);
    afterClose.current = undefined;
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={() => close()}
    >
      <GestureHandlerRootView style={styles.window}>
        <Animated.View style={[StyleSheet.absoluteFill, dimming]}>
          <Pressable
            role="button"
            aria-label={commonStrings.close}
            onPress={() => close()}
            style={styles.scrim}
          />
        </Animated.View>
        <View style={styles.column}>
          <BottomSheet
            ref={sheet}
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={openness}
            animationConfigs={SLIDE}
            maxDynamicContentSize={height * MAX_HEIGHT_SHARE}
            backgroundComponent={null}
            handleComponent={Handle}
            style={styles.sheet}
            onClose={handleClosed}
          >
            <BottomSheetScrollView contentContainerStyle={{ paddingBottom }}>
              <Content close={close}>{children}</Content>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Modal>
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
  window: { flex: 1, alignItems: 'center' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: { flex: 1, width: '100%', maxWidth: sizes.form, pointerEvents: 'box-none' },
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
