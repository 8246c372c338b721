// A table's value is prepared once, then evaluated at any number of prepared temperatures.
import {
  ctl,
  GROUPS,
  liquidAt,
  prepareTemperature,
  solveLiquid,
  type Group,
  type Liquid,
  type Temperature,
} from './ctl';
import { COEFFICIENT_SCALES, DENSITY_SCALES, within, type Base, type Range } from './quantities';
import type { CorrectionTable, VcfTable } from './tables';

const AT_15C = prepareTemperature(15, 'C');

/** 11.1.6.2: the widest that an observed density can be, over all temperatures. */
export const OBSERVED_KG_M3: Record<CorrectionTable['commodity'], Range> = {
  A: { min: 470.5, max: 1201.8 },
  B: { min: 470.4, max: 1209.5 },
};

/** 11.1.7: the factor from a base to 60 °F, where all the maths runs. */
export function baseCtl(alphaPerF: number, base: Base): number {
  return base === '60F' ? 1 : ctl(alphaPerF, AT_15C.rise68F);
}

/** Group C has a coefficient and no density. */
export type Expansion = Pick<Liquid, 'alphaPerF'> & Partial<Liquid>;

/** The liquid that a VCF table's value describes, or null outside the standard. */
export function prepareLiquid(table: VcfTable, value: number): Expansion | null {
  if (table.commodity === 'C') {
    const scale = COEFFICIENT_SCALES[table.input];
    return within(value, scale) ? { alphaPerF: value / scale.fahrenheitPerDegree / 1e6 } : null;
  }
  const group = GROUPS[table.commodity];
  const densityKgM3 = DENSITY_SCALES[table.input].toKgM3(value);
  const liquid = liquidAt(group, densityKgM3);
  if (table.base === '15C') return solveLiquid(group, liquid, densityKgM3, AT_15C);
  return liquid.density60KgM3 === densityKgM3 ? liquid : null;
}

/** A liquid's unrounded VCF to a base, as a function of temperature: one `exp` a call. */
export function prepareVcf({ alphaPerF }: Expansion, base: Base): (temperature: Temperature) => number {
  const divisor = baseCtl(alphaPerF, base);
  return (temperature) => ctl(alphaPerF, temperature.rise68F) / divisor;
}

export interface Reading {
  observedKgM3: number;
  group: Group;
  start: Liquid;
}

/** A correction table's observed value, or null outside the standard. */
export function prepareReading(table: CorrectionTable, value: number, glassFactor = 1): Reading | null {
  const readKgM3 = DENSITY_SCALES[table.input].toKgM3(value);
  if (!within(readKgM3, OBSERVED_KG_M3[table.commodity])) return null;
  const group = GROUPS[table.commodity];
  const observedKgM3 = readKgM3 * glassFactor;
  return { observedKgM3, group, start: liquidAt(group, observedKgM3) };
}

/** The density at base of the liquid that was solved from a reading. */
export function baseDensityKgM3(liquid: Liquid, reading: Reading, at: Temperature, base: Base): number {
  // A reading taken at 15 °C is its own answer; the solver's last miss must not decide a rounding tie.
  if (base === '15C' && at.riseF === AT_15C.riseF) return reading.observedKgM3;
  return liquid.density60KgM3 * baseCtl(liquid.alphaPerF, base);
}
