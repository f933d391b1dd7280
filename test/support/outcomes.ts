import * as fc from 'fast-check';
import { Beaker, TEMP_C } from './beaker';
import { TYPES, follow, plan } from './plans';

const inRange = ({ pH, alkalinity }) =>
  pH >= 7.2 && pH <= 7.8 && alkalinity >= 80 && alkalinity <= 120 + 1e-9;

/**
 * Chemicals cannot remove carbon. So they can balance a water if five portions of soda ash, then
 * bicarbonate, reach alkalinity 120 with no more carbon than pH 7.2 holds there.
 */
function chemicalsCanBalance(tempC, water) {
  const carbonIn = (levels) => new Beaker(tempC, levels).moles.carbon * 50044;
  const missing = Math.max(0, 120 - water.alkalinity);
  const sodaAsh = Math.min(missing, (5 * 15) / 1.059);
  return (
    carbonIn(water) + missing - sodaAsh / 2 <= carbonIn({ ...water, pH: 7.2, alkalinity: 120 })
  );
}

/** Strip pads step through alkalinity by ratio (20, 40, 80, 120, 180, 240), and so does `byRatio`. */
export const ALKALINITY_DRAWS = {
  byRatio: (share) => 20 * 12 ** share,
  evenly: (share) => 20 + 220 * share,
};

/** Draws seeded waters, follows each plan in the beaker, and reports how each water ends. */
export function treatWaters(drawAlkalinity, count, seed) {
  const share = fc.noBias(fc.nat(100_000)).map((n) => n / 100_000);
  const draws = fc.sample(fc.array(share, { minLength: 7, maxLength: 7 }), {
    numRuns: count,
    seed,
  });
  return draws.flatMap(([kind, size, system, acidity, buffer, phSlip, alkalinitySlip]) => {
    const type = TYPES[Math.floor(kind * 3.9999)];
    const tempC = TEMP_C[type];
    const body = { type, sanitizer: 'chlorine', volumeLitres: Math.round(200 * 600 ** size) };
    const strip = {
      pH: Math.round(64 + 20 * acidity) / 10,
      alkalinity: Math.round(drawAlkalinity(buffer)),
      hardness: type === 'pool' ? 300 : 200,
      cya: type === 'pool' ? 40 : 0,
    };
    if (inRange(strip)) return [];
    const stepsFor = (readings) =>
      plan(body, readings, { units: system < 0.5 ? 'us' : 'metric' }).steps;
    const steps = stepsFor(strip);

    const water = new Beaker(tempC, strip);
    follow(water, steps, body);
    const afterOne = inRange(water);
    for (let retest = 0; retest < 2 && !inRange(water); retest++) {
      const read = { pH: Number(water.pH.toFixed(1)), alkalinity: Math.round(water.alkalinity) };
      follow(water, stepsFor({ ...strip, ...read }), body);
    }

    const misread = new Beaker(tempC, {
      ...strip,
      pH: strip.pH + 0.4 * phSlip - 0.2,
      alkalinity: strip.alkalinity * (0.85 + 0.3 * alkalinitySlip),
    });
    const lowestPh = follow(misread, steps, body);
    return {
      type,
      strip,
      byChemicals: chemicalsCanBalance(tempC, strip),
      afterOne,
      afterThree: inRange(water),
      whenMisread: inRange(misread),
      lowestPh,
    };
  });
}

export const percent = (waters, outcome) =>
  (100 * waters.filter((water) => water[outcome]).length) / waters.length;
