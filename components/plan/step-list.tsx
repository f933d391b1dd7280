import { useState, type ReactNode } from 'react';
import { getNextStep } from '../../services/plan-progress';
import { describeStepOrder } from '../../services/wording/plan-summary';
import type { WaterBody } from '../../types/body';
import type { Plan } from '../../types/plan';
import type { Product, ProductChoice } from '../../types/products';
import type { Locale } from '../../types/services';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { ProductDialog } from './product-dialog';
import { StepCard } from './step-card';

export interface StepActions {
  onTick(order: number, portionsDone: number): void;
  /** Resolves to false if the choice could not be saved. */
  onChangeProduct(choice: ProductChoice): Promise<boolean>;
}

interface Props extends StepActions {
  plan: Plan;
  body: WaterBody;
  locale: Locale;
  isEditable: boolean;
  now: Date;
}

export function StepList(props: Props): ReactNode {
  const { plan, body, locale, isEditable, now, onTick, onChangeProduct } = props;
  const [editedProduct, setEditedProduct] = useState<Product | null>(null);
  if (plan.steps.length === 0) return null;

  const nextStep = isEditable ? getNextStep(plan, now) : null;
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
            onTick={(portionsDone) => onTick(step.order, portionsDone)}
            onChangeProduct={setEditedProduct}
          />
        ))}
      </Column>
      {editedProduct && (
        <ProductDialog
          body={body}
          locale={locale}
          initialProduct={editedProduct}
          onSubmit={onChangeProduct}
          onClose={() => setEditedProduct(null)}
        />
      )}
    </>
  );
}
