import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DoubleTapGuard } from './DoubleTapGuard';

interface AppModalProps {
  label: string;
  visible?: boolean;
  /** Called for Android's back button, VoiceOver's escape gesture and the Escape key. */
  onRequestClose: () => void;
  /** Called on iOS when the modal has left the screen after `visible` became false. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A transparent layer over the whole window, including the system bars. */
export function AppModal({ label, children, ...modalProps }: AppModalProps): ReactNode {
  // iOS draws the keyboard above modals.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      {...modalProps}
    >
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={modalProps.onRequestClose}>
        <DoubleTapGuard style={styles.root}>{children}</DoubleTapGuard>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
