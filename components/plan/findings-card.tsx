import { memo, type ReactNode } from 'react';
import { compactTexts } from '../../services/wording/grammar';
import { LEVEL_NAMES, READING_NAMES } from '../../services/wording/names';
import { formatFinding, formatRange, formatValue } from '../../services/wording/numbers';
import type { Finding, Plan } from '../../types/plan';
import { Icon, type IconName } from '../ui/icon';
import { Card, Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { RangeBar } from './range-bar';

const LEVEL_ICONS: Record<Finding['level'], IconName> = {
  low: 'arrowDown',
  nearLow: 'check',
  ideal: 'check',
  nearHigh: 'check',
  high: 'arrowUp',
};

function FindingRow({ finding, expected }: { finding: Finding; expected?: number }): ReactNode {
  const { reading, value, range, level, status } = finding;
  const expectedText = formatValue(reading, expected ?? value);
  const details = compactTexts(
    `Ideal ${formatRange(reading, range)}`,
    expectedText !== formatValue(reading, value) && `about ${expectedText} after the steps`,
  );
  return (
    <Column gap="xs" accessible>
      <Row spread>
        <Text>{READING_NAMES[reading]}</Text>
        <Row wrap>
          <Text variant="label">{formatFinding(finding)}</Text>
          <Row gap="xs">
            <Icon name={LEVEL_ICONS[level]} color={status} size={15} />
            <Text variant="label" color={status}>
              {LEVEL_NAMES[level]}
            </Text>
          </Row>
        </Row>
      </Row>
      <RangeBar finding={finding} />
      <Text variant="caption" color="muted">
        {details.join(' · ')}
      </Text>
    </Column>
  );
}

interface Props {
  findings: Finding[];
  expected?: Plan['expected'];
}

export const FindingsCard = memo(function FindingsCard({ findings, expected }: Props): ReactNode {
  if (findings.length === 0) return null;
  return (
    <Card gap="lg" role="region" aria-label="Readings">
      {findings.map((finding) => (
        <FindingRow
          key={finding.reading}
          finding={finding}
          expected={expected?.[finding.reading]}
        />
      ))}
    </Card>
  );
});
