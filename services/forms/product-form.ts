import type { BodySpec, VolumeUnit, WaterBody } from '../../types/body';
import type { Unit } from '../../types/dose-step';
import {
  RATE_LIMITS,
  STRENGTH_LIMITS,
  type Product,
  type ProductChoice,
  type RateProduct,
  type StrengthProduct,
} from '../../types/products';
import type { Locale } from '../../types/services';
import { getUnitSize } from '../dosing/amounts/units';
import { POWDER_DENSITY, figureOf, hasStrength } from '../dosing/products';
import { isWithin } from '../dosing/ranges';
import type { FormResult } from './form-result';
import { parseTypedNumber, type TypedNumber } from './typed-number';
import { parseLitres } from './typed-volume';

export interface ProductForm {
  product: Product;
  percent: string;
  /** As on the label: this amount treats this volume (phosphate remover: for this many ppb). */
  amount: string;
  amountUnit: Unit;
  volume: string;
  volumeUnit: VolumeUnit;
  ppb: string;
}
type Result = FormResult<ProductForm, ProductChoice>;

export const getLabelUnits = (product: Product): [us: Unit, metric: Unit, ...Unit[]] =>
  POWDER_DENSITY[product] ? ['oz', 'g', 'lb', 'tbsp'] : ['floz', 'ml', 'tbsp', 'l'];

export function createProductForm(body: WaterBody, product: Product): ProductForm {
  const [usUnit, metricUnit] = getLabelUnits(product);
  return {
    product,
    percent: hasStrength(product) ? String(figureOf(body, product)) : '',
    amount: '',
    amountUnit: body.displayUnit === 'usGallons' ? usUnit : metricUnit,
    volume: '',
    volumeUnit: body.displayUnit,
    ppb: '',
  };
}

/** The product as it is most often sold. */
export const getDefaultChoice = (body: BodySpec, product: Product): ProductChoice => ({
  product,
  figure: figureOf({ ...body, products: { ...body.products, strengths: {}, rates: {} } }, product),
});

function parseStrength(product: StrengthProduct, typed: string, locale: Locale): Result {
  const percent = parseTypedNumber(typed.replace('%', ''), locale);
  if ('error' in percent) return { errors: { percent: percent.error } };
  const limits = STRENGTH_LIMITS[product];
  return isWithin(percent.value, limits)
    ? { value: { product, figure: percent.value } }
    : { errors: { percent: `Enter a strength from ${limits.min}% to ${limits.max}%.` } };
}

function parseRate(product: RateProduct, form: ProductForm, locale: Locale): Result {
  const errors: Partial<Record<keyof ProductForm, string>> = {};
  const requirePositive = (field: keyof ProductForm, number: TypedNumber): number => {
    if ('value' in number && number.value > 0) return number.value;
    errors[field] = 'error' in number ? number.error : 'Enter more than zero.';
    return 1;
  };
  const amount = requirePositive('amount', parseTypedNumber(form.amount, locale));
  const litres = requirePositive('volume', parseLitres(form.volume, form.volumeUnit, locale));
  const ppb =
    product === 'phosphateRemover' ? requirePositive('ppb', parseTypedNumber(form.ppb, locale)) : 1;
  if (Object.keys(errors).length > 0) return { errors };

  const quantity = getUnitSize(form.amountUnit, POWDER_DENSITY[product]) * amount;
  const figure = (quantity * 1000) / litres / ppb;
  if (isWithin(figure, RATE_LIMITS[product])) return { value: { product, figure } };
  const size = figure > RATE_LIMITS[product].max ? 'more' : 'less';
  return {
    errors: {
      amount: `That is far ${size} than such labels ask for. Check the numbers and units.`,
    },
  };
}

export const parseProductForm = (form: ProductForm, locale: Locale): Result =>
  hasStrength(form.product)
    ? parseStrength(form.product, form.percent, locale)
    : parseRate(form.product, form, locale);
