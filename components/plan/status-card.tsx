import type { PropsWithChildren, ReactNode } from 'react';
import type { Validity } from '../../services/test-validity';
import { VALIDITY_TEXTS, getSoakHeadline } from '../../services/wording/soak';
import { formatAge } from '../../services/wording/time';
import type { PlannedTest } from '../../types/records';
import { Card, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { StatusTitle } from './status-badge';

interface Props extends PropsWithChildren {
  test: PlannedTest;
  validity: Validity;
  now: Date;
}

/** A test's status, its age and the answer to "can I get in?". */
export function StatusCard({ test: { plan, takenAt }, validity, now, children }: Props): ReactNode {
  // A reassuring color must not outlive the test. A warning color stays until a retest.
  const isStale = validity !== 'current' && validity !== 'superseded';
  const isMuted = isStale && (plan.status === 'balanced' || plan.status === 'fair');
  return (
    <Card tone={isMuted ? undefined : plan.status} gap="sm" role="region" aria-label="Status">
      <Row spread accessible>
        <StatusTitle status={plan.status} color={isMuted ? 'muted' : plan.status} />
        <Text variant="caption" color="muted">
          Tested {formatAge(takenAt, now)}
        </Text>
      </Row>
      <Text variant="heading">{getSoakHeadline(plan, validity)}</Text>
      {VALIDITY_TEXTS[validity] && <Text>{VALIDITY_TEXTS[validity]}</Text>}
      {children}
    </Card>
  );
}
