import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { text: 'onBrand', background: 'brand', border: 'brand' },
  secondary: { text: 'brand', background: 'card', border: 'line' },
  destructive: { text: 'urgent', background: 'urgentSurface', border: 'urgentSurface' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps extends TouchableProps {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
}

export function Button({ variant = 'primary', icon, style, ...props }: ButtonProps): ReactNode {
  const colors = useColors();
  const { text, background, border } = VARIANTS[variant];
  return (
    <Touchable
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} color={text} />}
      <Text variant="heading" color={text} style={styles.label}>
        {props.label}
      </Text>
    </Touchable>
  );
}

export function TextButton(props: TouchableProps): ReactNode {
  return (
    <Touchable style={styles.textButton} {...props}>
      <Text variant="label" color="brand">
        {props.label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  color?: ColorName;
}

export function IconButton({ icon, color, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable style={[styles.iconButton, style]} {...props}>
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  label: { textAlign: 'center' },
  textButton: { maxWidth: '100%' },
  iconButton: { alignItems: 'center', borderRadius: RADIUS.pill },
});
