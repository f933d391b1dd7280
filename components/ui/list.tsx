import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Card, Column, Divider, Row } from './layout';
import { Text } from './text';
import { SPACING, type ColorName } from './theme';
import { Touchable } from './touchable';

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card gap="xs" style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListRowProps {
  icon?: IconName;
  title: string;
  detail?: string;
  color?: ColorName;
  /** Set on a row that expands in place instead of navigating. */
  isExpanded?: boolean;
  onPress(): void;
}

export function ListRow({
  icon,
  title,
  detail,
  color,
  isExpanded,
  onPress,
}: ListRowProps): ReactNode {
  const disclosureIcon = isExpanded ? 'chevronUp' : 'chevronDown';
  return (
    <Touchable
      label={detail ? `${title}. ${detail}` : title}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap="md">
        {icon && <Icon name={icon} color={color} />}
        <Column fill>
          <Text variant="label" color={color}>
            {title}
          </Text>
          {detail && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
        </Column>
        <Icon name={isExpanded === undefined ? 'chevronRight' : disclosureIcon} color="muted" />
      </Row>
    </Touchable>
  );
}

export function ValueRow({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <Row spread accessible>
      <Text color="muted">{name}</Text>
      <Text variant="label">{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  row: { minHeight: 48, paddingVertical: SPACING.sm },
});
