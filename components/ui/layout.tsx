import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING, useColors, type Tone } from './theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: ColumnProps): ReactNode {
  return <View style={[gap && { gap: SPACING[gap] }, fill && styles.fill, style]} {...props} />;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the children to both ends, and wraps them when they do not fit. */
  spread?: boolean;
  align?: 'center' | 'flex-start' | 'baseline';
}

export function Row({ wrap, spread, align = 'center', style, ...props }: RowProps): ReactNode {
  return (
    <Column
      gap="sm"
      style={[
        styles.row,
        { alignItems: align },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

export function Card({ tone, style, ...props }: ColumnProps & { tone?: Tone }): ReactNode {
  const backgroundColor = useColors()[tone ? (`${tone}Surface` as const) : 'card'];
  return <Column gap="md" style={[styles.card, { backgroundColor }, style]} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: useColors().line }]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.xs },
  card: { padding: SPACING.lg, borderRadius: RADIUS.card },
  divider: { height: 1 },
});
