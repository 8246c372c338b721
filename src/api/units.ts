// The converter, in exact decimals.
import { Big, type BigSource } from 'big.js';
import { VOLUME_RANGE } from './calculation';
import type { Range, TemperatureUnit } from './petroleum';

/** Enough decimals for 6 significant digits of the smallest number that a field can hold. */
const Exact = Big();
Exact.DP = 60;

/** All exact by definition. */
const LITRES = {
  bbl: '158.987294928',
  m3: '1000',
  L: '1',
  gal: '3.785411784',
  ft3: '28.316846592',
  Mbbl: '158987.294928',
  cm3: '0.001',
  impGal: '4.54609',
  in3: '0.016387064',
  daL: '10',
};

export type VolumeUnit = keyof typeof LITRES;
export type ConverterUnit = VolumeUnit | TemperatureUnit;
export type Category = 'volume' | 'temperature';

export const CONVERTER_UNITS: Record<Category, ConverterUnit[]> = {
  volume: Object.keys(LITRES) as VolumeUnit[],
  temperature: ['F', 'C'],
};

const ABSOLUTE_ZERO: Record<TemperatureUnit, number> = { F: -459.67, C: -273.15 };

function isTemperature(unit: ConverterUnit): unit is TemperatureUnit {
  return unit in ABSOLUTE_ZERO;
}

export function converterRange(unit: ConverterUnit): Range {
  return isTemperature(unit) ? { min: ABSOLUTE_ZERO[unit], max: 1e6 } : VOLUME_RANGE;
}

function toReference(value: Big, unit: ConverterUnit): Big {
  if (!isTemperature(unit)) return value.times(LITRES[unit]);
  return unit === 'C' ? value.times(1.8).plus(32) : value;
}

function fromReference(value: Big, unit: ConverterUnit): Big {
  if (!isTemperature(unit)) return value.div(LITRES[unit]);
  return unit === 'C' ? value.minus(32).div(1.8) : value;
}

/** Between two units of one category. */
export function convertExactly(value: BigSource, from: ConverterUnit, to: ConverterUnit): Big {
  return fromReference(toReference(Exact(value), from), to);
}

/** Rounded as the converter shows it. */
export function convert(value: BigSource, from: ConverterUnit, to: ConverterUnit): Big {
  const exact = convertExactly(value, from, to);
  if (isTemperature(to)) return exact.round(2, Big.roundHalfEven);
  if (to === 'cm3' || to === 'in3') return exact.round(6, Big.roundHalfEven);
  return exact.lt(1) ? exact.prec(6, Big.roundHalfEven) : exact.round(4, Big.roundHalfEven);
}
