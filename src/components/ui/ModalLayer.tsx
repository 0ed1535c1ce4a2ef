import { useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { spacing } from '@/lib/theme';

import { createStyles } from './theme';

interface ModalLayerProps {
  label: string;
  placement: 'bottom' | 'center';
  onClose: () => void;
  children: ReactNode;
}

/**
 * A layer above every iOS view controller. As a `Modal`, a dialog would leave its sheet on screen
 * when both close together, because UIKit then dismisses only the topmost controller.
 */
function WindowOverlay({ children }: { children: ReactNode }) {
  useEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

/** Modal content with a scrim. The scrim and Android's back button call `onClose`. */
export function ModalLayer({ label, placement, onClose, children }: ModalLayerProps) {
  const styles = useStyles();
  const content = (
    <>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.scrim} />
      <KeyboardAvoidingView behavior="padding" style={[styles.container, styles[placement]]}>
        {children}
      </KeyboardAvoidingView>
    </>
  );
  if (Platform.OS === 'ios' && placement === 'center')
    return <WindowOverlay>{content}</WindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: spacing.xl },
}));
