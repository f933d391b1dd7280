import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Button, IconButton } from './button';
import { Column, Row } from './layout';
import { Heading, Text } from './text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, useColors } from './theme';

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** Visible while mounted. iOS presents one modal at a time, so never mount two. */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const colors = useColors();
  const justifyContent = useWindowDimensions().width > MAX_CONTENT_WIDTH ? 'center' : 'flex-end';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <SafeAreaProvider style={{ backgroundColor: colors.scrim }}>
        <SafeAreaView style={styles.fill}>
          <KeyboardAvoidingView behavior="padding" style={[styles.container, { justifyContent }]}>
            <View
              style={[styles.sheet, { backgroundColor: colors.card }]}
              onAccessibilityEscape={onClose}
            >
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                <Row>
                  <Column fill>
                    <Heading variant="title">{title}</Heading>
                  </Column>
                  <IconButton icon="x" label="Close" onPress={onClose} style={styles.closeButton} />
                </Row>
                {children}
              </ScrollView>
            </View>
          </KeyboardAvoidingView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Called on cancel, and before `onConfirm`. */
  onClose(): void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onClose } = props;
  return (
    <Dialog title={title} onClose={onClose}>
      <Text>{message}</Text>
      <Button
        label={confirmLabel}
        variant={props.isDestructive ? 'destructive' : 'primary'}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, alignItems: 'center', paddingHorizontal: SPACING.sm },
  sheet: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
  closeButton: { alignSelf: 'flex-start', marginRight: -SPACING.sm },
});
