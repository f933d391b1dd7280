import { useState, type ReactNode } from 'react';
import { BILLING_RESULT_TEXTS } from '../../services/wording/pro';
import type { PriceState, PurchaseResult, RestoreResult } from '../../types/services';
import { Button } from '../ui/button';
import { Card } from '../ui/layout';
import { AlertText, IconText, LoadingText } from '../ui/notice';
import { Heading, Text } from '../ui/text';

type BillingResult = PurchaseResult | RestoreResult;

export interface ProCardProps {
  isOwned: boolean;
  sharesWithFamily: boolean;
  price: PriceState;
  onBuy(): Promise<PurchaseResult>;
  onRestore(): Promise<RestoreResult>;
  onRetry(): void;
}

export function ProCard({
  isOwned,
  sharesWithFamily,
  price,
  onBuy,
  onRestore,
  onRetry,
}: ProCardProps): ReactNode {
  const [result, setResult] = useState<BillingResult | 'inProgress' | null>(null);
  const isBusy = result === 'inProgress';

  async function runBillingAction(action: () => Promise<BillingResult>): Promise<void> {
    setResult('inProgress');
    setResult(await action());
  }

  // A later approval or refund changes `isOwned`, which makes the earlier result stale.
  const isResultCurrent = result === 'unreachable' || (result === 'owned') === isOwned;
  const currentResult = !isBusy && isResultCurrent ? result : null;
  const shownResult = currentResult ?? (price === 'unreachable' ? 'unreachable' : null);
  return (
    <Card role="region" aria-label="Evenwater Pro">
      <Heading>Evenwater Pro</Heading>
      {isOwned ? (
        <IconText icon="circleCheck" color="balanced" text="You own Pro for life." />
      ) : (
        <>
          <IconText icon="sparkles" text="AI advice on what changed since your last test" />
          <IconText icon="chartLine" text="Eight weeks of trends for every reading" />
          <Text variant="caption" color="muted">
            Pay once and keep it for life{sharesWithFamily && ', shared with your family'}. Doses
            and safety warnings are always free.
          </Text>
        </>
      )}
      {shownResult && (
        <AlertText icon="info" color="text" text={BILLING_RESULT_TEXTS[shownResult]} />
      )}
      {(isBusy || (!isOwned && price === 'loading')) && <LoadingText text="Asking the store…" />}
      {!isOwned && typeof price === 'object' && (
        <Button
          label={`Buy for ${price.text}`}
          disabled={isBusy}
          onPress={() => void runBillingAction(onBuy)}
        />
      )}
      {price === 'unreachable' && (
        <Button
          variant="secondary"
          label="Try again"
          onPress={() => {
            setResult(null);
            onRetry();
          }}
        />
      )}
      <Button
        variant="secondary"
        label="Restore purchase"
        disabled={isBusy}
        onPress={() => void runBillingAction(onRestore)}
      />
    </Card>
  );
}
