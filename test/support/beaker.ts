// A second model of the water, which shares no code with the engine. Tests pour plans into it.
// It works in moles, iterates the ionic strength and lets ion pairs use up calcium.

export const TEMP_C = { hotTub: 38, swimSpa: 30, pool: 27, coldPlunge: 10 };

/** Per gram, or per mL for a liquid: equivalents of alkalinity, and moles of the rest. */
const MOLES = {
  sodiumBicarbonate: { alkalinity: 1 / 84.007, carbon: 1 / 84.007 },
  sodaAsh: { alkalinity: 2 / 105.989, carbon: 1 / 105.989 },
  sodiumBisulfate: { alkalinity: -0.932 / 120.06 },
  muriaticAcid: { alkalinity: (-0.3145 * 1.16) / 36.461 },
  calciumChloride: { calcium: 0.77 / 110.98 },
  salt: { salt: 1 / 58.443 },
  cyanuricAcid: { cya: 1 / 129.07 },
};

export class Beaker {
  constructor(tempC, { pH, alkalinity, hardness, cya = 0, salt = 0 }) {
    const t = tempC + 273.15;
    const lg = Math.log10(t);
    this.k1 = 10 ** (-356.3094 - 0.06091964 * t + 21834.37 / t + 126.8339 * lg - 1684915 / t / t);
    this.k2 = 10 ** (-107.8871 - 0.03252849 * t + 5151.79 / t + 38.92561 * lg - 563713.9 / t / t);
    this.kPair = 10 ** (-1228.732 - 0.29944 * t + 35512.75 / t + 485.818 * lg);
    this.kCya = 10 ** (-1743 / t - 1.12);
    this.kWater = 1e-14 * Math.exp((55800 / 8.314) * (1 / 298.15 - 1 / t));
    this.debye = 1.82e6 * (t * (87.74 - 0.4 * tempC + 0.00094 * tempC ** 2)) ** -1.5;
    this.moles = {
      alkalinity: alkalinity / 50044,
      calcium: hardness / 100087,
      cya: cya / 129070,
      salt: salt / 58443,
      carbon: alkalinity / 50044,
    };
    this.setPh(pH);
  }

  charges(pH) {
    const { alkalinity, calcium, cya, salt, carbon } = this.moles;
    const ionic = 2 * calcium + salt + (alkalinity > 2 * calcium ? alkalinity - calcium : calcium);
    const g1 = 10 ** (-this.debye * (ionic ** 0.5 / (1 + ionic ** 0.5) - 0.3 * ionic));
    const g2 = g1 ** 4;
    const h = 10 ** -pH;
    const co2Ratio = (h * g1) / this.k1;
    const co3Ratio = (this.k2 * g1) / (h * g2);
    let [hco3, pairRatio, freeCalcium] = [0, 0, calcium];
    for (let pass = 0; pass < 4; pass++) {
      pairRatio = this.kPair * freeCalcium * g2 * g2 * co3Ratio;
      hco3 = carbon / (co2Ratio + 1 + co3Ratio + pairRatio);
      freeCalcium = calcium / (1 + this.kPair * g2 * g2 * co3Ratio * hco3);
    }
    return {
      carbonate: hco3 * (1 + 2 * co3Ratio + 2 * pairRatio),
      other: (cya * this.kCya) / (this.kCya + h * g1) + this.kWater / h - h,
    };
  }

  setPh(pH) {
    for (let pass = 0; pass < 4; pass++) {
      const { carbonate, other } = this.charges(pH);
      this.moles.carbon *= Math.max(1e-9, this.moles.alkalinity - other) / carbonate;
    }
  }

  get pH() {
    let pH = 7;
    for (let stride = 2.5; stride > 0.0002; stride /= 2) {
      const { carbonate, other } = this.charges(pH);
      pH += carbonate + other > this.moles.alkalinity ? -stride : stride;
    }
    return pH;
  }

  get alkalinity() {
    return this.moles.alkalinity * 50044;
  }

  pour(product, per1000Litres) {
    for (const [name, moles] of Object.entries(MOLES[product] ?? {})) {
      this.moles[name] += (moles * per1000Litres) / 1000;
    }
  }

  aerate(toPh) {
    if (this.pH < toPh) this.setPh(toPh);
  }
}
