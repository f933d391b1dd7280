import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../ui/button';
import { Column, Row } from '../ui/layout';
import { AlertText } from '../ui/notice';
import { SPACING, useColors } from '../ui/theme';

export interface Banner {
  text: string;
  onDismiss(): void;
}

/** Keeps the navigator above the keyboard, and shows `banner` above whichever screen is open. */
export function AppFrame({
  banner,
  children,
}: PropsWithChildren<{ banner: Banner | null }>): ReactNode {
  const colors = useColors();
  return (
    // Android draws edge to edge and does not resize for the keyboard, so it needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      role="main"
      style={[styles.frame, { backgroundColor: colors.background }]}
    >
      {banner && (
        <SafeAreaView
          edges={['top', 'left', 'right']}
          style={{ backgroundColor: colors.urgentSurface }}
        >
          <Row style={styles.banner}>
            <Column fill>
              <AlertText text={banner.text} />
            </Column>
            <IconButton icon="x" color="urgent" label="Dismiss" onPress={banner.onDismiss} />
          </Row>
        </SafeAreaView>
      )}
      {/* A nested provider measures its own frame, so screens drop the top inset under a banner. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  banner: { padding: SPACING.sm, paddingLeft: SPACING.lg },
});
