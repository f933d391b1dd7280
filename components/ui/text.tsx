import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { FONTS, useColors, type ColorName } from './theme';

const variants = StyleSheet.create({
  display: { fontFamily: FONTS.semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 23 },
  lead: { fontFamily: FONTS.regular, fontSize: 19, lineHeight: 28 },
  label: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
});

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      // Above 2×, a single word in the two largest variants is wider than a phone.
      maxFontSizeMultiplier={variant === 'display' || variant === 'title' ? 2 : undefined}
      style={[styles.text, variants[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 }): ReactNode {
  return <Text role="heading" aria-level={level} variant="heading" {...props} />;
}

const styles = StyleSheet.create({ text: { flexShrink: 1, maxWidth: '100%' } });
