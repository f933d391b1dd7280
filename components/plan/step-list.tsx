import { useState, type ReactNode } from 'react';
import { getProductOptions } from '../../services/dosing/products';
import {
  getNextStep,
  getTickConcern,
  type PlanSource,
  type TickConcern,
} from '../../services/plan-progress';
import { describeStepOrder } from '../../services/wording/plan-summary';
import type { WaterBody } from '../../types/body';
import type { DoseStep } from '../../types/dose-step';
import type { Product, ProductChoice } from '../../types/products';
import type { Locale } from '../../types/services';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { ProductDialog } from './product-dialog';
import { StepCard } from './step-card';
import { TickDialog } from './tick-dialog';

export interface StepActions {
  onTick(order: number, portionsDone: number): void;
  /** Resolves to false if the choice could not be saved. */
  onChangeProduct(choice: ProductChoice): Promise<boolean>;
}

interface PendingTick {
  order: number;
  portionsDone: number;
  concern: TickConcern;
}

interface Props extends StepActions {
  source: PlanSource;
  body: WaterBody;
  locale: Locale;
  isEditable: boolean;
  /** False hides the timing prompts, for a plan that should not be started. */
  isActionable: boolean;
  now: Date;
}

export function StepList(props: Props): ReactNode {
  const { source, body, locale, isEditable, isActionable, now, onTick, onChangeProduct } = props;
  const { plan } = source;
  const [pendingTick, setPendingTick] = useState<PendingTick | null>(null);
  const [editedProduct, setEditedProduct] = useState<Product | null>(null);
  if (plan.steps.length === 0) return null;

  function handleTick(step: DoseStep, portionsDone: number): void {
    const concern = getTickConcern(source, step, portionsDone, new Date());
    if (concern) setPendingTick({ order: step.order, portionsDone, concern });
    else onTick(step.order, portionsDone);
  }

  const nextStep = isActionable ? getNextStep(source, now) : null;
  return (
    <>
      {nextStep && (
        <Text variant="caption" color="muted">
          {describeStepOrder(nextStep, plan)} Tap a step’s number or portion once it is in, and its
          wait starts.
        </Text>
      )}
      <Column gap="md" role="list" aria-label="Steps">
        {plan.steps.map((step) => (
          <StepCard
            key={step.order}
            step={step}
            plan={plan}
            nextStep={nextStep}
            now={now}
            isEditable={isEditable}
            onTick={(portionsDone) => handleTick(step, portionsDone)}
            onChangeProduct={setEditedProduct}
          />
        ))}
      </Column>
      {pendingTick && (
        <TickDialog
          concern={pendingTick.concern}
          onConfirm={() => onTick(pendingTick.order, pendingTick.portionsDone)}
          onClose={() => setPendingTick(null)}
        />
      )}
      {editedProduct && (
        <ProductDialog
          body={body}
          locale={locale}
          initialProduct={editedProduct}
          options={getProductOptions(body, editedProduct, plan.flags.includes('algae'))}
          onSubmit={onChangeProduct}
          onClose={() => setEditedProduct(null)}
        />
      )}
    </>
  );
}
