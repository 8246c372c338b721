import { GROUPS, liquidAt } from './ctl';
import { baseCtl, OBSERVED_KG_M3, prepareLiquid, prepareReading } from './prepare';
import {
  BASES,
  COEFFICIENT_SCALES,
  DECIMALS,
  DENSITY_SCALES,
  TEMPERATURE_RANGES,
  within,
  type Range,
  type TemperatureUnit,
  type Unit,
} from './quantities';
import type { Table } from './tables';

/** What the standard takes for one input. */
export interface Limit {
  unit: Unit;
  /** For messages: the widest printable values that are accepted. */
  range: Range;
  accepts: (value: number) => boolean;
}

export type Input = 'value' | 'temperature';

export function temperatureLimit(unit: TemperatureUnit): Limit {
  const range = TEMPERATURE_RANGES[unit];
  return { unit, range, accepts: (degrees) => within(degrees, range) };
}

function valueRange(table: Table): Range {
  if (table.commodity === 'C') {
    const { min, max } = COEFFICIENT_SCALES[table.input];
    return { min, max };
  }
  const group = GROUPS[table.commodity];
  const endsKgM3 =
    table.kind === 'correction'
      ? [OBSERVED_KG_M3[table.commodity].min, OBSERVED_KG_M3[table.commodity].max]
      : [group.minKgM3, group.maxKgM3].map(
          (end) => end * baseCtl(liquidAt(group, end).alphaPerF, table.base),
        );
  const scale = 10 ** DECIMALS[table.input];
  const ends = endsKgM3.map((end) => DENSITY_SCALES[table.input].fromKgM3(end) * scale);
  return { min: Math.ceil(Math.min(...ends)) / scale, max: Math.floor(Math.max(...ends)) / scale };
}

export function limitOf(table: Table, input: Input): Limit {
  if (input === 'temperature') return temperatureLimit(BASES[table.base].unit);
  return {
    unit: table.input,
    range: valueRange(table),
    accepts: (value) =>
      (table.kind === 'vcf' ? prepareLiquid(table, value) : prepareReading(table, value)) !== null,
  };
}

export type LimitProblem = { kind: 'notANumber' } | ({ kind: 'outOfRange' } & Range);

export function checkLimit(limit: Limit, value: number): LimitProblem | null {
  if (!Number.isFinite(value)) return { kind: 'notANumber' };
  return limit.accepts(value) ? null : { kind: 'outOfRange', ...limit.range };
}
