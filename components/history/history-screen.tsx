import { memo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SYMPTOM_NAMES } from '../../services/wording/diagnoses';
import { READING_NAMES, STATUS_NAMES } from '../../services/wording/names';
import { formatFinding } from '../../services/wording/numbers';
import { formatDateTime } from '../../services/wording/time';
import type { PlannedTest } from '../../types/records';
import { StatusBadge } from '../plan/status-badge';
import { Button, IconButton } from '../ui/button';
import { ConfirmDialog } from '../ui/dialog';
import { EmptyState } from '../ui/empty-state';
import { Card, Row } from '../ui/layout';
import { SCROLL_CONTENT_STYLE, ScreenFrame, ScreenHeader } from '../ui/screen';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme';
import { Touchable } from '../ui/touchable';

interface RowProps {
  test: PlannedTest;
  onOpen(test: PlannedTest): void;
  onDelete(test: PlannedTest): void;
}

const HistoryRow = memo(function HistoryRow({ test, onOpen, onDelete }: RowProps): ReactNode {
  const { status, findings, diagnoses } = test.plan;
  const date = formatDateTime(test.takenAt);
  const summary = [
    ...findings
      .slice(0, 3)
      .map(
        (finding) => `${READING_NAMES[finding.reading]} ${formatFinding(finding).toLowerCase()}`,
      ),
    ...diagnoses.slice(0, 1).map(({ symptom }) => SYMPTOM_NAMES[symptom]),
  ].join(' · ');
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${date}. ${STATUS_NAMES[status]}. ${summary}`}
        onPress={() => onOpen(test)}
        style={styles.summary}
      >
        <Row spread>
          <Text variant="label">{date}</Text>
          <StatusBadge status={status} />
        </Row>
        <Text variant="caption" color="muted">
          {summary}
        </Text>
      </Touchable>
      <IconButton
        icon="trash"
        color="muted"
        label={`Delete the test of ${date}`}
        onPress={() => onDelete(test)}
      />
    </Card>
  );
});

interface Props extends Omit<RowProps, 'test'> {
  bodyName: string;
  tests: PlannedTest[];
  hasMore: boolean;
  onLoadMore(): void;
  onBack(): void;
}

export function HistoryScreen(props: Props): ReactNode {
  const { bodyName, tests, hasMore, onLoadMore, onOpen, onDelete, onBack } = props;
  const [testToDelete, setTestToDelete] = useState<PlannedTest | null>(null);
  return (
    <ScreenFrame header={<ScreenHeader title="Test history" subtitle={bodyName} onBack={onBack} />}>
      <FlatList
        data={tests}
        renderItem={({ item }) => (
          <HistoryRow test={item} onOpen={onOpen} onDelete={setTestToDelete} />
        )}
        contentContainerStyle={SCROLL_CONTENT_STYLE}
        ListEmptyComponent={
          <EmptyState
            icon="history"
            title="No saved tests"
            text="Each test that you save appears here, with its status and steps."
          />
        }
        ListFooterComponent={
          hasMore ? (
            <Button variant="secondary" label="Show older tests" onPress={onLoadMore} />
          ) : null
        }
      />
      {testToDelete && (
        <ConfirmDialog
          title="Delete this test?"
          message={`The test of ${formatDateTime(testToDelete.takenAt)} will be gone for good.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => onDelete(testToDelete)}
          onClose={() => setTestToDelete(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  summary: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.md, paddingLeft: SPACING.lg },
});
