import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../ui/button';
import { Column, Row } from '../ui/layout';
import { AlertText } from '../ui/notice';
import { SPACING, useColors } from '../ui/theme';

export interface Banner {
  text: string;
  onDismiss(): void;
}

/** Wraps the navigator, and shows `banner` above whichever screen is open. */
export function AppFrame({
  banner,
  children,
}: PropsWithChildren<{ banner: Banner | null }>): ReactNode {
  const colors = useColors();
  return (
    <Column fill role="main" style={{ backgroundColor: colors.background }}>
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
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.sm, paddingLeft: SPACING.lg },
});
