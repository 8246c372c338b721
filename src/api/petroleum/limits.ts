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
import { TABLES, type Table } from './tables';

/** What the standard takes for one input. */
export interface Limit {
  unit: Unit;
  /** For messages: the widest printable values that are accepted. */
  range: Range;
  accepts: (value: number) => boolean;
}

export type Input = 'value' | 'temperature';

function temperatureLimit(unit: TemperatureUnit): Limit {
  const range = TEMPERATURE_RANGES[unit];
  return { unit, range, accepts: (degrees) => within(degrees, range) };
}

export const TEMPERATURE_LIMITS = { F: temperatureLimit('F'), C: temperatureLimit('C') };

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

function valueLimit(table: Table): Limit {
  return {
    unit: table.input,
    range: valueRange(table),
    accepts: (value) =>
      (table.kind === 'vcf' ? prepareLiquid(table, value) : prepareReading(table, value)) !== null,
  };
}

const VALUE_LIMITS = Object.fromEntries(TABLES.map((table) => [table.id, valueLimit(table)]));

export function limitOf(table: Table, input: Input): Limit {
  return input === 'value' ? VALUE_LIMITS[table.id] : TEMPERATURE_LIMITS[BASES[table.base].unit];
}

export type LimitProblem = { kind: 'notANumber' } | ({ kind: 'outOfRange' } & Range);

export function checkLimit(limit: Limit, value: number): LimitProblem | null {
  if (!Number.isFinite(value)) return { kind: 'notANumber' };
  return limit.accepts(value) ? null : { kind: 'outOfRange', ...limit.range };
}
