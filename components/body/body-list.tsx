import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { compactTexts } from '../../services/wording/grammar';
import { STATUS_NAMES } from '../../services/wording/names';
import { formatAge } from '../../services/wording/time';
import type { WaterBody } from '../../types/body';
import type { PlannedTest } from '../../types/records';
import { StatusBadge } from '../plan/status-badge';
import { Button, IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { RADIUS, SPACING, useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';

export interface BodyListProps {
  entries: { body: WaterBody; latestTest?: PlannedTest }[];
  activeBodyId: string;
  now: Date;
  onSelectBody(bodyId: string): void;
  onOpenHistory(bodyId: string): void;
  onAddBody(): void;
}

export function BodyList(props: BodyListProps): ReactNode {
  const { entries, activeBodyId, now, onSelectBody, onOpenHistory, onAddBody } = props;
  const colors = useColors();
  return (
    <Column gap="sm">
      {entries.map(({ body: { id, name }, latestTest }) => {
        const isActive = id === activeBodyId;
        const status = latestTest?.plan.status;
        const age = latestTest ? `Tested ${formatAge(latestTest.takenAt, now)}` : 'No test yet';
        const borderColor = isActive ? colors.brand : colors.line;
        return (
          <Row
            key={id}
            gap="xs"
            style={[styles.card, { backgroundColor: colors.card, borderColor }]}
          >
            <Touchable
              label={compactTexts(
                name,
                status && STATUS_NAMES[status],
                age,
                isActive && 'Selected',
              ).join('. ')}
              onPress={() => onSelectBody(id)}
              style={styles.summary}
            >
              <Row gap="xs">
                {isActive && <Icon name="check" color="brand" size={18} />}
                <Text variant="heading">{name}</Text>
              </Row>
              <Row wrap>
                {status && <StatusBadge status={status} />}
                <Text variant="caption" color="muted">
                  {age}
                </Text>
              </Row>
            </Touchable>
            <IconButton
              icon="info"
              color="brand"
              label={`Recent tests of ${name}`}
              onPress={() => onOpenHistory(id)}
            />
          </Row>
        );
      })}
      <Button variant="secondary" icon="plus" label="Add water body" onPress={onAddBody} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: SPACING.xs, borderWidth: 1.5, borderRadius: RADIUS.card },
  summary: { flex: 1, gap: SPACING.xs, padding: SPACING.md, paddingRight: 0 },
});
