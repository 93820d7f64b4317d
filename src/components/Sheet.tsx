import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme/theme';

import { AppText } from './AppText';
import { DockedPanel } from './DockedPanel';

interface SheetProps {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal sheet, open while it is rendered. The backdrop, a drag and Android's back close it. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Pressable role="button" aria-label="Close" onPress={onClose} style={styles.backdrop} />
        <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop }]}>
          <DockedPanel onDismiss={onClose} footer={footer} maxHeightRatio={0.88}>
            <AppText role="heading" variant="statistic">
              {title}
            </AppText>
            {children}
          </DockedPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
}));
