import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { STATUS_NAMES } from '../../services/wording/names';
import type { Status } from '../../types/plan';
import { Icon, type IconName } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { RADIUS, SPACING, useColors, type ColorName } from '../ui/theme';

const STATUS_ICONS: Record<Status, IconName> = {
  balanced: 'circleCheck',
  fair: 'info',
  adjust: 'slidersHorizontal',
  urgent: 'octagonAlert',
};

export function StatusTitle({ status, color }: { status: Status; color: ColorName }): ReactNode {
  return (
    <Row>
      <Icon name={STATUS_ICONS[status]} color={color} size={24} />
      <Text variant="title" color={color}>
        {STATUS_NAMES[status]}
      </Text>
    </Row>
  );
}

export function StatusBadge({ status }: { status: Status }): ReactNode {
  const backgroundColor = useColors()[`${status}Surface`];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      <Icon name={STATUS_ICONS[status]} color={status} size={16} />
      <Text variant="label" color={status}>
        {STATUS_NAMES[status]}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADIUS.pill },
});
