import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SPACING } from './theme';

/** Reanimated skips the animation under the system's reduced motion setting. */
const ENTERING = FadeIn.duration(150);

export function FadeInView({ children }: PropsWithChildren): ReactNode {
  return (
    <Animated.View entering={ENTERING} style={styles.container}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.md } });
