import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { useKeyPresses } from '../../hooks/useKeyPresses';
import { adjustModalCount } from '../../store/overlayStore';
import { useTheme } from '../../theme';

interface ModalLayerProps {
  /** The accessible name of the dialog. */
  readonly label: string;
  readonly hasScrim?: boolean;
  readonly children: ReactNode;
  /** Called for a tap outside the content, Escape, and Android's back action. */
  onClose(): void;
}

/** A full-window layer that holds the focus for as long as it is mounted. */
export function ModalLayer({ label, hasScrim = true, children, onClose }: ModalLayerProps): ReactNode {
  const { colors } = useTheme();
  useEffect(() => {
    adjustModalCount(1);
    return () => adjustModalCount(-1);
  }, []);
  useKeyPresses(({ key }) => {
    if (key === 'Escape') {
      onClose();
    }
    return key === 'Escape';
  });
  // A portal, unlike a Modal, leaves the focus in the field that it covers.
  useLayoutEffect(() => {
    if (Platform.OS === 'ios') {
      Keyboard.dismiss();
    }
  }, []);

  const content = (
    <>
      <View
        testID="modal-backdrop"
        style={[StyleSheet.absoluteFill, hasScrim && { backgroundColor: colors.scrim }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      {children}
    </>
  );

  // On iOS a Modal is a view controller, and no file picker or second dialog can be presented while one is closing.
  if (Platform.OS === 'ios') {
    return (
      <Portal>
        {/* View, unlike Pressable, does not pass `aria-modal` on to the system. */}
        <View
          accessibilityViewIsModal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      </Portal>
    );
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // react-native-web calls this on the keyup of Escape, which would also close the layer beneath the closed one.
      onRequestClose={Platform.OS === 'web' ? undefined : onClose}
    >
      <GestureHandlerRootView style={styles.root}>{content}</GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
