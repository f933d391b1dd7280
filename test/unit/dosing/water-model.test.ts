import { constantsAt } from '../../../services/dosing/model/constants';
import { phOf, saturationIndex, waterAt } from '../../../services/dosing/model/water';
import { getDoseFactor, figureOf } from '../../../services/dosing/products';
import { PLAIN_DOSE, follow } from '../../../services/dosing/treatment';
import { bodySpecSchema } from '../../../types/body';
import { Beaker } from '../../support/beaker';
import { POOL, fixtureLines } from '../../support/plans';

const MURIATIC_DENSITY = 1.16;
const body = bodySpecSchema.parse({ ...POOL, volumeLitres: 1000 });
const rows = fixtureLines('dose-response.jsonl').map((row) => ({
  ...row,
  doses: Object.entries(row.gramsPer1000L).map(([chemical, grams]) =>
    chemical === 'muriaticAcid'
      ? { chemical, amount: grams / MURIATIC_DENSITY, unit: 'ml' }
      : { chemical, amount: grams, unit: 'g' },
  ),
}));

test('the model is within 0.05 pH and 0.1 of saturation index of all 240 PHREEQC doses', () => {
  const misses = rows.filter(({ tempC, before, doses, after }) => {
    let treatment = { water: waterAt({ constants: constantsAt(tempC), ...before }, before.pH) };
    for (const dose of doses) {
      const factor = getDoseFactor(dose.chemical, figureOf(body, dose.chemical)).toNumber();
      treatment = follow(body, treatment, { ...PLAIN_DOSE, ...dose, working: { factor } });
    }
    const { water } = treatment;
    return !(
      Math.abs(phOf(water) - after.pH) <= 0.05 &&
      Math.abs(saturationIndex(water) - after.saturationIndex) <= 0.1 &&
      Math.abs(water.alkalinity - after.alkalinity) <= 0.2 &&
      Math.abs(water.hardness - after.hardness) <= 0.2
    );
  });
  expect(rows).toHaveLength(240);
  expect(misses).toEqual([]);
});

test('so is the beaker that other tests pour plans into', () => {
  const misses = rows.filter(({ tempC, before, doses, after }) => {
    const beaker = new Beaker(tempC, before);
    for (const { chemical, amount } of doses) beaker.pour(chemical, amount);
    return !(Math.abs(beaker.pH - after.pH) <= 0.05);
  });
  expect(misses).toEqual([]);
});
