import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET_SIZE } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. It must contain the visible text, for voice control. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a minimum size and pressed feedback. */
export function Touchable({ label, role = 'button', style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && !props['aria-checked'] && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
