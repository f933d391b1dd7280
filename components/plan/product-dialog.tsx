import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { hasStrength } from '../../services/dosing/products';
import {
  createProductForm,
  getDefaultChoice,
  getLabelUnits,
  parseProductForm,
  type ProductForm,
} from '../../services/forms/product-form';
import { UNIT_WORDS } from '../../services/wording/amounts';
import { VOLUME_UNIT_WORDS } from '../../services/wording/numbers';
import { formatProductName, getStrengthHint } from '../../services/wording/products';
import { SAVE_FAILED_TEXT } from '../../services/wording/storage';
import { VOLUME_UNITS, type WaterBody } from '../../types/body';
import type { Product, ProductChoice } from '../../types/products';
import type { Locale } from '../../types/services';
import { Button } from '../ui/button';
import { ChoiceGroup } from '../ui/choice-group';
import { Dialog } from '../ui/dialog';
import { ChoiceField, TextField, createResolver } from '../ui/form';
import { AlertText } from '../ui/notice';

interface Props {
  body: WaterBody;
  locale: Locale;
  initialProduct: Product;
  options: Product[];
  onSubmit(choice: ProductChoice): Promise<boolean>;
  onClose(): void;
}

export function ProductDialog({
  body,
  locale,
  initialProduct,
  options,
  onSubmit,
  onClose,
}: Props): ReactNode {
  const { control, handleSubmit, reset, setError, formState } = useForm({
    defaultValues: createProductForm(body, initialProduct),
    resolver: createResolver((form: ProductForm) => parseProductForm(form, locale)),
  });
  const product = useWatch({ control, name: 'product' });

  async function submitChoice(choice: ProductChoice): Promise<void> {
    if (await onSubmit(choice)) onClose();
    else setError('root', { message: SAVE_FAILED_TEXT });
  }

  return (
    <Dialog title="Use another product" onClose={onClose}>
      <ChoiceGroup
        label="Product"
        options={options}
        getOptionName={(option) => formatProductName(option, null)}
        value={product}
        onChange={(option) => reset(createProductForm(body, option))}
      />
      {hasStrength(product) ? (
        <TextField
          control={control}
          name="percent"
          label="Strength (%)"
          hint={getStrengthHint(product)}
          inputMode="decimal"
        />
      ) : (
        <>
          <TextField
            control={control}
            name="amount"
            label="The label says to add"
            inputMode="decimal"
          />
          <ChoiceField
            control={control}
            name="amountUnit"
            dependents={['amount']}
            label="Product unit"
            options={getLabelUnits(product)}
            getOptionName={(unit) => UNIT_WORDS[unit].short}
          />
          <TextField
            control={control}
            name="volume"
            label="For this much water"
            inputMode="decimal"
          />
          <ChoiceField
            control={control}
            name="volumeUnit"
            dependents={['amount', 'volume']}
            label="Water unit"
            options={VOLUME_UNITS}
            getOptionName={(unit) => VOLUME_UNIT_WORDS[unit].short}
          />
        </>
      )}
      {product === 'phosphateRemover' && (
        <TextField
          control={control}
          name="ppb"
          label="To remove this many ppb"
          inputMode="decimal"
        />
      )}
      <AlertText text={formState.errors.root?.message} />
      <Button label="Update the plan" onPress={() => void handleSubmit(submitChoice)()} />
      <Button
        variant="secondary"
        label={hasStrength(product) ? 'Use the usual strength' : 'Use the usual rate'}
        onPress={() => void submitChoice(getDefaultChoice(body, product))}
      />
    </Dialog>
  );
}
