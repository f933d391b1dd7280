import * as fc from 'fast-check';
import { CONDITION_CHOICES } from '../../../types/condition';
import { planSchema } from '../../../types/plan';
import { Beaker, TEMP_C } from '../../support/beaker';
import { ACIDS, TYPES, chemicals, follow, planFor, portionRate } from '../../support/plans';

const SANITIZERS = ['chlorine', 'bromine', 'salt', 'mineral', 'ozone', 'uv'];
const SANITIZING = ['dichlor', 'liquidChlorine', 'calHypo', 'brominatingGranules'];
const TOGETHER = ['phosphateRemover', 'clarifier', 'enzyme'];
const ORDER = [
  ['freshWater'],
  ['sodiumBicarbonate'],
  ['sodaAsh', ...ACIDS],
  ['air'],
  ['calciumChloride'],
  ['salt'],
  ['sequestrant'],
  ['sodiumBromide'],
  [...SANITIZING, 'mps'],
  ['cyanuricAcid'],
  ['phosphateRemover'],
  ['clarifier', 'enzyme'],
];
const LARGEST_PORTION = {
  sodiumBicarbonate: 84,
  sodaAsh: 15,
  sodiumBisulfate: 25,
  muriaticAcid: 25,
  calciumChloride: 120,
};

const blankOr = (arbitrary) => fc.option(arbitrary, { freq: 4 });
const whole = (min, max) => fc.noBias(fc.integer({ min, max }));
const mostlyUpTo = (usual, max) =>
  fc.oneof(
    { arbitrary: whole(0, usual), weight: 8 },
    { arbitrary: fc.nat(max), weight: 1 },
    { arbitrary: fc.constant(0), weight: 1 },
  );
const tenths = (arbitrary) => arbitrary.map((n) => n / 10);
const rarely = (usual, other) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 5 }, { arbitrary: other, weight: 1 });

const requests = (type, sanitizer) =>
  fc.record({
    body: fc.record({
      type: fc.constant(type),
      sanitizer: fc.constant(sanitizer),
      volumeLitres: fc.nat(1000).map((n) => Math.round(100 * 5000 ** (n / 1000))),
      fillSource: fc.constantFrom('city', 'well', 'softened', 'ro'),
      ozoneOrUv: fc.boolean(),
    }),
    readings: fc.record({
      freeCl:
        sanitizer === 'bromine'
          ? rarely(null, tenths(fc.nat(50)))
          : blankOr(tenths(mostlyUpTo(70, 300))),
      bromine: sanitizer === 'bromine' ? blankOr(tenths(mostlyUpTo(70, 400))) : fc.constant(null),
      totalCl: rarely(null, tenths(whole(0, 100))),
      pH: blankOr(tenths(whole(60, 90))),
      alkalinity: blankOr(mostlyUpTo(200, 400)),
      hardness: blankOr(mostlyUpTo(400, 1000)),
      cya: blankOr(mostlyUpTo(65, 300)),
      salt: sanitizer === 'salt' ? blankOr(mostlyUpTo(4000, 8000)) : fc.constant(null),
      phosphatePpb: mostlyUpTo(200, 2500),
    }),
    condition: fc.record(
      Object.fromEntries(
        Object.entries(CONDITION_CHOICES).map(([area, choices]) => [
          area,
          rarely(choices[0], fc.constantFrom(...choices)),
        ]),
      ),
    ),
    units: fc.constantFrom('us', 'metric'),
  });

/** The specification's ranges, each with the chemicals that raise it and that lower it. */
function rangesOf({ type, sanitizer, ozoneOrUv }) {
  const isSpa = type === 'hotTub' || type === 'swimSpa';
  const fullChlorine = isSpa && !ozoneOrUv && ['chlorine', 'salt'].includes(sanitizer);
  return {
    pH: [7.2, 7.8, ['sodaAsh', 'air'], ACIDS],
    alkalinity: [80, 120, ['sodiumBicarbonate'], ACIDS],
    hardness: [...(type === 'pool' ? [200, 400] : [150, 250]), ['calciumChloride'], ['freshWater']],
    phosphatePpb: [0, 125, [], ['phosphateRemover']],
    salt: [2500, 3500, ['salt'], ['freshWater']],
    ...(sanitizer === 'bromine'
      ? { bromine: [3, 5, SANITIZING, []] }
      : {
          freeCl: [...(fullChlorine ? [3, 5] : [1, 3]), SANITIZING, []],
          cya: [...(type === 'pool' ? [30, 50] : [0, 39]), ['cyanuricAcid'], ['freshWater']],
        }),
  };
}

describe.each(TYPES.flatMap((type) => SANITIZERS.map((sanitizer) => [type, sanitizer])))(
  'a %s on %s',
  (type, sanitizer) => {
    const seed = 100 + TYPES.indexOf(type) * 6 + SANITIZERS.indexOf(sanitizer);
    const cases = fc
      .sample(requests(type, sanitizer), { numRuns: 400, seed })
      .map((request) => ({ request, result: planFor(request) }));
    const breaking = (holds) =>
      cases.filter(({ request, result }) => !holds(result, request)).slice(0, 1);

    test('gives a result that can be stored', () => {
      expect(breaking((result) => planSchema.safeParse(result).success)).toEqual([]);
    });

    test('keeps the order, and never has both acid and soda ash', () => {
      expect(
        breaking((result) => {
          const ranks = chemicals(result).map((chemical) =>
            ORDER.findIndex((rank) => rank.includes(chemical)),
          );
          return ranks.every(
            (rank, i) => i === 0 || ranks[i - 1] < rank || rank === ORDER.length - 1,
          );
        }),
      ).toEqual([]);
    });

    test('shows no zero, no portion over its largest and no more than five portions', () => {
      expect(
        breaking(({ steps }, { body }) =>
          steps
            .filter((step) => step.chemical !== 'air')
            .every(
              (step) =>
                Number(step.amount) > 0 &&
                step.times <= 5 &&
                portionRate(step, body) <= (LARGEST_PORTION[step.chemical] ?? Infinity) + 1e-3,
            ),
        ),
      ).toEqual([]);
    });

    test('keeps every portion of acid to the pH floor', () => {
      expect(
        breaking((result, { body, readings }) => {
          if (!chemicals(result).some((chemical) => ACIDS.includes(chemical))) return true;
          if (readings.pH === null) return false;
          if (chemicals(result).includes('freshWater')) return result.expected.pH >= 7;
          const beaker = new Beaker(TEMP_C[type], {
            pH: readings.pH,
            alkalinity: readings.alkalinity ?? 60,
            hardness: readings.hardness ?? (type === 'pool' ? 300 : 200),
            cya: readings.cya ?? (type === 'pool' ? 30 : 0),
            salt: readings.salt ?? (sanitizer === 'salt' ? 3000 : 0),
          });
          return follow(beaker, result.steps, body) >= 7;
        }),
      ).toEqual([]);
    });

    test('groups only phosphate remover, clarifier and enzyme', () => {
      expect(
        breaking(({ steps }) =>
          steps.every(
            (step) =>
              TOGETHER.includes(step.chemical) ||
              steps.filter(({ group }) => group === step.group).length === 1,
          ),
        ),
      ).toEqual([]);
    });

    test('starts sanitizer within 8 hours', () => {
      expect(
        breaking(({ steps }) =>
          steps.every((step) => !SANITIZING.includes(step.chemical) || step.startAfterMin <= 480),
        ),
      ).toEqual([]);
    });

    test('gives every reading out of range a step or a reason', () => {
      expect(
        breaking((result, { body, readings }) =>
          Object.entries(rangesOf(body)).every(([reading, [min, max, raisers, lowerers]]) => {
            const value = readings[reading];
            if (value === null || (value >= min && value <= max)) return true;
            // A shock, or a dose for diluted water, is the step for a sanitizer that read high.
            const treating = value < min || raisers === SANITIZING ? raisers : lowerers;
            return (
              chemicals(result).some((chemical) => treating.includes(chemical)) ||
              result.held.some((held) => held.reading === reading)
            );
          }),
        ),
      ).toEqual([]);
    });

    test('says to stay out of urgent water, and never says yes beside a harsh step', () => {
      expect(
        breaking(
          (result) =>
            (result.status !== 'urgent' || result.soak === 'no') &&
            (result.soak !== 'yes' ||
              chemicals(result).every((chemical) => TOGETHER.includes(chemical))),
        ),
      ).toEqual([]);
    });
  },
);
