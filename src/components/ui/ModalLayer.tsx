import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

import { createStyles } from './theme';

interface ModalLayerProps {
  label: string;
  placement: 'bottom' | 'center';
  onClose: () => void;
  children: ReactNode;
}

/** A native modal with a scrim. The scrim and Android's back button call `onClose`. */
export function ModalLayer({ label, placement, onClose, children }: ModalLayerProps) {
  const styles = useStyles();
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
      <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.scrim} />
      <KeyboardAvoidingView behavior="padding" style={[styles.container, styles[placement]]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: spacing.xl },
}));
