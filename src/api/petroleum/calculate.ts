import { prepareTemperature, solveLiquid } from './ctl';
import { checkLimit, limitOf, type Input, type LimitProblem } from './limits';
import { baseDensityKgM3, prepareLiquid, prepareReading, prepareVcf, type Expansion } from './prepare';
import { BASES, DECIMALS, DENSITY_SCALES, VCF_DECIMALS, type Base } from './quantities';
import { roundHalfEven } from './rounding';
import { TABLE_BY_ID, type TableId, type VcfTable } from './tables';

export const VCF_SCALE = 10 ** VCF_DECIMALS;

export type Problem = { kind: 'unknownTable' } | { kind: 'noSolution' } | (LimitProblem & { field: Input });

export interface Answer {
  vcf: number;
  /** Correction tables only: the value at base, in the table's unit. */
  base?: number;
}

type Outcome<Success> = ({ ok: true } & Success) | { ok: false; problem: Problem };

interface Options {
  /** The observed value was read from a glass hydrometer. Correction tables only. */
  glass?: boolean;
}

function glassFactor(degrees: number, base: Base): number {
  const [linear, square] = BASES[base].glass;
  const rise = degrees - BASES[base].degrees;
  return 1 - linear * rise - square * rise * rise;
}

/** `calculate` before rounding, with the intermediate figures that the standard's examples print. */
export function calculateUnrounded(
  id: TableId,
  value: number,
  degrees: number,
  { glass }: Options = {},
): Outcome<Answer & { liquid: Expansion }> {
  const table = TABLE_BY_ID[id];
  if (!table) return { ok: false, problem: { kind: 'unknownTable' } };
  for (const field of ['value', 'temperature'] as const) {
    const problem = checkLimit(limitOf(table, field), field === 'value' ? value : degrees);
    if (problem) return { ok: false, problem: { ...problem, field } };
  }
  const temperature = prepareTemperature(degrees, BASES[table.base].unit);
  if (table.kind === 'vcf') {
    const liquid = prepareLiquid(table, value)!;
    return { ok: true, liquid, vcf: prepareVcf(liquid, table.base)(temperature) };
  }
  const reading = prepareReading(table, value, glass ? glassFactor(degrees, table.base) : 1)!;
  const liquid = solveLiquid(reading.group, reading.start, reading.observedKgM3, temperature);
  if (!liquid) return { ok: false, problem: { kind: 'noSolution' } };
  const base = DENSITY_SCALES[table.input].fromKgM3(
    baseDensityKgM3(liquid, reading, temperature, table.base),
  );
  return { ok: true, liquid, base, vcf: prepareVcf(liquid, table.base)(temperature) };
}

/** One cell of a table. Inputs are in the table's own units, and outputs are rounded as printed. */
export function calculate(id: TableId, value: number, degrees: number, options?: Options): Outcome<Answer> {
  const exact = calculateUnrounded(id, value, degrees, options);
  if (!exact.ok) return exact;
  const vcf = roundHalfEven(exact.vcf, VCF_SCALE);
  if (exact.base === undefined) return { ok: true, vcf };
  return { ok: true, vcf, base: roundHalfEven(exact.base, 10 ** DECIMALS[TABLE_BY_ID[id].input]) };
}

/** For meter proving: the printed factor from °C to either base, of a value within the table's limits. */
export function factorFromCelsius(table: VcfTable, value: number, base: Base): (celsius: number) => number {
  const vcfAt = prepareVcf(prepareLiquid(table, value)!, base);
  return (celsius) => roundHalfEven(vcfAt(prepareTemperature(celsius, 'C')), VCF_SCALE);
}
