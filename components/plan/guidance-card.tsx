import type { ReactNode } from 'react';
import { getGuidance } from '../../services/wording/guidance';
import type { Plan } from '../../types/plan';
import { Card, Column } from '../ui/layout';
import { Heading, Text } from '../ui/text';

export function GuidanceCard({ plan }: { plan: Plan }): ReactNode {
  const entries = getGuidance(plan);
  if (entries.length === 0) return null;
  return (
    <Card>
      <Heading>Good to know</Heading>
      {entries.map(({ title, lines }) => (
        <Column key={title} gap="xs" accessible>
          <Text variant="label">{title}</Text>
          {lines.map((line) => (
            <Text key={line} color="muted">
              {line}
            </Text>
          ))}
        </Column>
      ))}
    </Card>
  );
}
