export interface Constants {
  carbonic: number;
  bicarbonate: number;
  ionPair: number;
  calcite: number;
  cyanuric: number;
  water: number;
  /** The A of the Davies equation. */
  davies: number;
}

/** Plummer and Busenberg (1982) for carbonate, Wahman (2018) for cyanuric acid. */
export function constantsAt(tempC: number): Constants {
  const t = tempC + 273.15;
  const logT = Math.log10(t);
  return {
    carbonic:
      10 ** (-356.3094 - 0.06091964 * t + 21834.37 / t + 126.8339 * logT - 1684915 / t ** 2),
    bicarbonate:
      10 ** (-107.8871 - 0.03252849 * t + 5151.79 / t + 38.92561 * logT - 563713.9 / t ** 2),
    ionPair: 10 ** (-1228.732 - 0.29944 * t + 35512.75 / t + 485.818 * logT),
    calcite: 10 ** (-171.9065 - 0.077993 * t + 2839.319 / t + 71.595 * logT),
    cyanuric: 10 ** -(1743 / t + 1.12),
    water: 10 ** (6.0875 - 4470.99 / t - 0.01706 * t),
    davies: 0.4883 + 0.000859 * tempC,
  };
}
