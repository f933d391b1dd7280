import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Heading, Text } from './text';
import { MAX_CONTENT_WIDTH, SPACING, useColors } from './theme';

/** In a shorter window, or with large text, the header scrolls away with the content. */
const MIN_HEIGHT_FOR_PINNED_HEADER = 500;
const DOUBLE_TAP_WINDOW_MS = 400;

interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack(): void;
}

export function ScreenHeader({ title, subtitle, onBack }: HeaderProps): ReactNode {
  return (
    <Row gap="xs">
      <IconButton icon="chevronLeft" label="Back" onPress={onBack} style={styles.backButton} />
      <Column fill>
        <Heading level={1} variant="title">
          {title}
        </Heading>
        {subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** Every screen has its main action in the same position, so a double tap would skip a screen. */
function Footer({ children }: PropsWithChildren): ReactNode {
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column gap="sm" style={[styles.column, styles.footer, !acceptsTaps && styles.ignoresTaps]}>
      {children}
    </Column>
  );
}

interface FrameProps extends PropsWithChildren {
  header?: ReactNode;
  /** The main action. It stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  sidebar?: ReactNode;
}

/** A screen whose `children` do their own scrolling. Give them `SCROLL_CONTENT_STYLE`. */
export function ScreenFrame({ header, footer, sidebar, children }: FrameProps): ReactNode {
  const backgroundColor = useColors().background;
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor }]}>
      {sidebar}
      <Column fill>
        {header && <Column style={[styles.column, styles.header]}>{header}</Column>}
        {children}
        {footer && <Footer>{footer}</Footer>}
      </Column>
    </SafeAreaView>
  );
}

export function Screen({ header, children, ...frameProps }: FrameProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isHeaderPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_HEADER;
  return (
    <ScreenFrame header={isHeaderPinned && header} {...frameProps}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={SCROLL_CONTENT_STYLE}
      >
        {!isHeaderPinned && header}
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },

  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  header: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  backButton: { marginLeft: -SPACING.md },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  ignoresTaps: { pointerEvents: 'none' },
  footer: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});

export const SCROLL_CONTENT_STYLE = [styles.column, styles.content];
