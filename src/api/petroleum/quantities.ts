const WATER_60F_KG_M3 = 999.016;

export interface Range {
  min: number;
  max: number;
}

/** Written so that NaN is outside every range. */
export function within(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

export type TemperatureUnit = 'F' | 'C';
export type DensityUnit = 'api' | 'rd' | 'density';
export type CoefficientUnit = 'alphaF' | 'alphaC';
export type Unit = TemperatureUnit | DensityUnit | CoefficientUnit;

export const VCF_DECIMALS = 5;

/** 11.1.5.4: the decimals that the tables print. */
export const DECIMALS: Record<Unit, number> = { F: 1, C: 1, api: 1, rd: 4, density: 1, alphaF: 1, alphaC: 1 };

/** 11.1.5.3 */
export const TEMPERATURE_RANGES: Record<TemperatureUnit, Range> = {
  F: { min: -58, max: 302 },
  C: { min: -50, max: 150 },
};

export interface DensityScale {
  toKgM3: (value: number) => number;
  fromKgM3: (densityKgM3: number) => number;
}

/** 11.1.5.1: each converts at one and the same temperature. */
export const DENSITY_SCALES: Record<DensityUnit, DensityScale> = {
  api: {
    toKgM3: (api) => (141.5 / (api + 131.5)) * WATER_60F_KG_M3,
    fromKgM3: (densityKgM3) => 141.5 / (densityKgM3 / WATER_60F_KG_M3) - 131.5,
  },
  rd: { toKgM3: (rd) => rd * WATER_60F_KG_M3, fromKgM3: (densityKgM3) => densityKgM3 / WATER_60F_KG_M3 },
  density: { toKgM3: (densityKgM3) => densityKgM3, fromKgM3: (densityKgM3) => densityKgM3 },
};

/** 11.1.6.1: group C's coefficient, in millionths per degree. */
export const COEFFICIENT_SCALES: Record<CoefficientUnit, Range & { fahrenheitPerDegree: number }> = {
  alphaF: { min: 230, max: 930, fahrenheitPerDegree: 1 },
  alphaC: { min: 414, max: 1674, fahrenheitPerDegree: 1.8 },
};

export type Base = '60F' | '15C';

export interface BaseTemperature {
  degrees: number;
  unit: TemperatureUnit;
  /** Glass expansion of a hydrometer calibrated at this base: per degree, and per degree squared. */
  glass: readonly [number, number];
}

export const BASES: Record<Base, BaseTemperature> = {
  '60F': { degrees: 60, unit: 'F', glass: [0.00001278, 0.0000000062] },
  '15C': { degrees: 15, unit: 'C', glass: [0.000023, 0.00000002] },
};
