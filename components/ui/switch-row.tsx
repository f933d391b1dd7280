import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { MIN_TARGET_SIZE, SPACING, useColors } from './theme';

interface Props {
  label: string;
  hint: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row toggles, because the platform switch is smaller than the minimum target. */
export function SwitchRow({ label, hint, value, onChange }: Props): ReactNode {
  const colors = useColors();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={styles.row}>
      <Column fill>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      </Column>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.brand }}
        ios_backgroundColor={colors.outline}
        thumbColor="#FFFFFF"
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
