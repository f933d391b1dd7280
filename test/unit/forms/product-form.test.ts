import { parseProductForm } from '../../../services/forms/product-form';

const parseForm = (form) => parseProductForm(form, { decimalSeparator: '.' });

const CLARIFIER_LABEL = {
  product: 'clarifier',
  amount: '1',
  amountUnit: 'floz',
  volume: '500',
  volumeUnit: 'usGallons',
};

test.each(['12.5', '12,5', ' 12.5 % '])('the strength %j is 12.5%%', (percent) => {
  expect(parseForm({ product: 'liquidChlorine', percent }).value.figure).toBe(12.5);
});

test('the 99% ingredient figure of dichlor is rejected', () => {
  expect(parseForm({ product: 'dichlor', percent: '99' }).errors.percent).toMatch(/30% to 63%/);
});

// 29.5735 mL in 1,892.7 L.
test('a label rate is converted to mL per 1,000 L', () => {
  expect(parseForm(CLARIFIER_LABEL).value.figure).toBeCloseTo(15.625, 3);
});

test('a phosphate remover rate is per ppb', () => {
  const form = {
    product: 'phosphateRemover',
    amount: '1',
    amountUnit: 'l',
    volume: '40,000',
    volumeUnit: 'litres',
    ppb: '1000',
  };
  expect(parseForm(form).value.figure).toBe(0.025);
});

test('an implausible label rate is rejected', () => {
  expect(parseForm({ ...CLARIFIER_LABEL, volume: '5' }).errors.amount).toMatch(/far more/);
});

test('a zero volume is rejected', () => {
  expect(parseForm({ ...CLARIFIER_LABEL, volume: '0' }).errors.volume).toMatch(/more than zero/);
});
