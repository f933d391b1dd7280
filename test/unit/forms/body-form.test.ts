import { createBlankBodyForm, parseBodyForm, toBodyForm } from '../../../services/forms/body-form';

const US_LOCALE = { decimalSeparator: '.' };
const GERMAN_LOCALE = { decimalSeparator: ',' };

const parseForm = (fields, locale = US_LOCALE) =>
  parseBodyForm(
    { ...createBlankBodyForm('metric'), name: 'Spa', volume: '1500', ...fields },
    locale,
  );

describe('volume', () => {
  test.each([
    '1,500',
    '1 500',
    ' 1500 ',
    '1\u00a0500',
    '1\u202f500',
    '1’500',
    '1500.0',
    '1,500.00',
    '1500,0',
    '１５００',
    '1500 L',
    '01500',
  ])('%j is 1,500 L', (volume) => expect(parseForm({ volume }).value.volumeLitres).toBe(1500));

  test('"1.500" is 1,500 L where the decimal separator is a comma', () => {
    expect(parseForm({ volume: '1.500' }, GERMAN_LOCALE).value.volumeLitres).toBe(1500);
  });

  test.each([
    ['usGallons', 1514.16],
    ['ukGallons', 1818.44],
  ])('400 %s is %d L', (displayUnit, expected) => {
    expect(parseForm({ volume: '400', displayUnit }).value.volumeLitres).toBeCloseTo(expected, 1);
  });

  test.each([
    ['1.500', /could mean 1500 or 1\.5/],
    ['', /Enter a number/],
    ['lots', /using digits/],
    ['-1500', /using digits/],
    ['1e3', /using digits/],
    ['15 00', /using digits/],
    ['1000-1500', /one number/],
    ['400 gal', /unit you typed/],
    ['99', /from 100 to 500,000/],
    ['500001', /from 100 to 500,000/],
  ])('%j gets the error %s', (volume, expected) => {
    expect(parseForm({ volume }).errors.volume).toMatch(expected);
  });

  test('a million digits get a length error', () => {
    expect(parseForm({ volume: '1'.repeat(1e6) }).errors.volume).toMatch(/too long/);
  });
});

describe('name', () => {
  test('whitespace is normalized', () => {
    expect(parseForm({ name: '  Deck \t tub ' }).value.name).toBe('Deck tub');
  });

  test('40 characters outside the BMP are accepted', () => {
    expect(parseForm({ name: '𝒳'.repeat(40) }).errors).toBeUndefined();
  });

  test.each([
    ['   ', /Enter a name/],
    ['x'.repeat(41), /40 characters/],
  ])('%j gets the error %s', (name, expected) =>
    expect(parseForm({ name }).errors.name).toMatch(expected),
  );
});

describe('ranges', () => {
  test('a salt hot tub must choose a salt system', () => {
    expect(Object.keys(parseForm({ sanitizer: 'salt' }).errors)).toEqual(['saltSystem']);
  });

  test('a salt pool needs no salt system', () => {
    expect(parseForm({ sanitizer: 'salt', type: 'pool' }).value.ranges).toEqual({});
  });

  test('the low-salt system also sets hardness', () => {
    expect(parseForm({ sanitizer: 'salt', saltSystem: 'low' }).value.ranges).toEqual({
      salt: { min: 1500, max: 2000 },
      hardness: { min: 25, max: 75 },
    });
  });

  test('a custom salt system needs both bounds', () => {
    expect(
      parseForm({ sanitizer: 'salt', saltSystem: 'own', salt: { min: '1,750', max: '' } }).errors
        .salt,
    ).toMatch(/lowest and highest/);
  });

  test.each([
    [{ min: '6.5', max: '' }, /within 6\.8–8\.2/],
    [{ min: '7.6', max: '7.4' }, /lowest must be below/],
  ])('the pH range %j gets the error %s', (pH, expected) =>
    expect(parseForm({ pH }).errors.pH).toMatch(expected),
  );
});

test('saving an unedited form changes nothing', () => {
  const { value } = parseForm({
    volume: '396.5',
    displayUnit: 'ukGallons',
    sanitizer: 'salt',
    saltSystem: 'medium',
    pH: { min: '7,3', max: '7.6' },
  });
  expect(parseBodyForm(toBodyForm(value), US_LOCALE)).toEqual({ value });
});
