import {
  AXIS_PARTS,
  buildAxis,
  checkAxis,
  type Axis,
  type AxisPart,
  type AxisProblem,
  type AxisRange,
} from './axis';
import { VCF_SCALE } from './calculate';
import { prepareTemperature, solveLiquid, type Temperature } from './ctl';
import { limitOf, type Input } from './limits';
import { baseDensityKgM3, prepareLiquid, prepareReading, prepareVcf } from './prepare';
import { BASES, DECIMALS, DENSITY_SCALES, VCF_DECIMALS } from './quantities';
import { roundHalfEven } from './rounding';
import { TABLE_BY_ID, type Table, type TableId } from './tables';

export type Side = 'row' | 'col';
export const SIDES: readonly Side[] = ['row', 'col'];
export const MAX_HEADINGS: Record<Side, number> = { row: 2000, col: 20 };

const PART_NAMES = { from: 'From', to: 'To', step: 'Step' } as const;
export type GridField = `${Side}${Capitalize<AxisPart>}`;

export interface GridRequest extends Record<GridField, number> {
  table: TableId;
  /** What runs down the rows. Temperature by default, as in the printed books. */
  rows?: Input;
}

export type GridProblem = { kind: 'unknownTable' } | (AxisProblem & { field: GridField });

type Cell = number | null;

export interface Grid {
  table: Table;
  inputs: Record<Side, Input>;
  axes: Record<Side, Axis>;
  /** The VCF, or the value at base; null where there is no solution. */
  cells: Cell[][];
  cellDecimals: number;
}

export function gridField(side: Side, part: AxisPart): GridField {
  return `${side}${PART_NAMES[part]}`;
}

export function inputsBySide(rows: Input = 'temperature'): Record<Side, Input> {
  return { row: rows, col: rows === 'temperature' ? 'value' : 'temperature' };
}

function rangeOf(request: GridRequest, side: Side): AxisRange {
  const [from, to, step] = AXIS_PARTS.map((part) => request[gridField(side, part)]);
  return { from, to, step };
}

/** The cells of one value, as a function of temperature. */
function prepareCell(table: Table, value: number): (temperature: Temperature) => Cell {
  const { base } = table;
  if (table.kind === 'vcf') {
    const vcfAt = prepareVcf(prepareLiquid(table, value)!, base);
    return (temperature) => roundHalfEven(vcfAt(temperature), VCF_SCALE);
  }
  const reading = prepareReading(table, value)!;
  const { group, start, observedKgM3 } = reading;
  const { fromKgM3 } = DENSITY_SCALES[table.input];
  const scale = 10 ** DECIMALS[table.input];
  return (temperature) => {
    const liquid = solveLiquid(group, start, observedKgM3, temperature);
    return liquid && roundHalfEven(fromKgM3(baseDensityKgM3(liquid, reading, temperature, base)), scale);
  };
}

export function generateTable(
  request: GridRequest,
): ({ ok: true } & Grid) | { ok: false; problem: GridProblem } {
  const table = TABLE_BY_ID[request.table];
  if (!table) return { ok: false, problem: { kind: 'unknownTable' } };
  const inputs = inputsBySide(request.rows);
  const axes = {} as Record<Side, Axis>;
  for (const side of SIDES) {
    const range = rangeOf(request, side);
    const limit = limitOf(table, inputs[side]);
    const [problem] = checkAxis(range, limit, MAX_HEADINGS[side]);
    if (problem) return { ok: false, problem: { ...problem, field: gridField(side, problem.part) } };
    axes[side] = buildAxis(range, limit.unit);
  }

  const byTemperature = inputs.row === 'temperature';
  const { unit } = BASES[table.base];
  const temperatures = axes[byTemperature ? 'row' : 'col'].values.map((t) => prepareTemperature(t, unit));
  const values = axes[byTemperature ? 'col' : 'row'].values.map((value) => prepareCell(table, value));
  const cells = byTemperature
    ? temperatures.map((temperature) => values.map((cellAt) => cellAt(temperature)))
    : values.map((cellAt) => temperatures.map(cellAt));
  const cellDecimals = table.kind === 'vcf' ? VCF_DECIMALS : DECIMALS[table.input];
  return { ok: true, table, inputs, axes, cells, cellDecimals };
}
