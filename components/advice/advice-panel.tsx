import type { ReactNode } from 'react';
import { ADVICE_FAILURE_TEXTS, AI_CONSENT_TEXT } from '../../services/wording/pro';
import type { AdviceResult, AiAccess } from '../../types/services';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Card, Row } from '../ui/layout';
import { AlertText, LoadingText } from '../ui/notice';
import { Heading, Text } from '../ui/text';

interface Props {
  title: string;
  access: AiAccess;
  /** Undefined until the first request. */
  result: AdviceResult | 'loading' | undefined;
  onRequest(): void;
  onConsent(): void;
  onTurnOff(): void;
  onOpenPro(): void;
}

function AdviceContent({
  access,
  result,
  onRequest,
  onConsent,
  onTurnOff,
  onOpenPro,
}: Props): ReactNode {
  if (access === 'locked') {
    return (
      <>
        <Text color="muted">
          Locked. With Pro, AI explains what changed since your last test and what improved.
        </Text>
        <Button variant="secondary" label="See Pro" onPress={onOpenPro} />
      </>
    );
  }
  if (access === 'needsConsent') {
    return (
      <>
        <Text color="muted">{AI_CONSENT_TEXT}</Text>
        <Button variant="secondary" label="Agree and continue" onPress={onConsent} />
        <Button variant="secondary" label="Turn AI off" onPress={onTurnOff} />
      </>
    );
  }
  if (result === undefined)
    return <Button variant="secondary" label="Get advice" onPress={onRequest} />;
  if (result === 'loading') return <LoadingText text="Looking at your tests…" />;
  if ('failure' in result) {
    return (
      <>
        <AlertText icon="info" color="muted" text={ADVICE_FAILURE_TEXTS[result.failure]} />
        <Button variant="secondary" label="Try again" onPress={onRequest} />
      </>
    );
  }
  return (
    <>
      <Text>{result.text}</Text>
      <Text variant="caption" color="muted">
        Written by AI, which can be wrong. Dose only from the steps.
      </Text>
    </>
  );
}

export function AdvicePanel(props: Props): ReactNode {
  if (props.access === 'hidden') return null;
  return (
    <Card role="region" aria-label={props.title}>
      <Row>
        <Icon name={props.access === 'locked' ? 'lock' : 'sparkles'} color="brand" />
        <Heading>{props.title}</Heading>
      </Row>
      <AdviceContent {...props} />
    </Card>
  );
}
