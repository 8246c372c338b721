import type { Base, CoefficientUnit, DensityUnit } from './quantities';

type Shape =
  | { kind: 'vcf'; commodity: 'A' | 'B' | 'D'; input: DensityUnit }
  | { kind: 'vcf'; commodity: 'C'; input: CoefficientUnit }
  | { kind: 'correction'; commodity: 'A' | 'B'; input: DensityUnit };

const ROWS = [
  { id: '6A', kind: 'vcf', commodity: 'A', input: 'api', base: '60F' },
  { id: '6B', kind: 'vcf', commodity: 'B', input: 'api', base: '60F' },
  { id: '6C', kind: 'vcf', commodity: 'C', input: 'alphaF', base: '60F' },
  { id: '24A', kind: 'vcf', commodity: 'A', input: 'rd', base: '60F' },
  { id: '24B', kind: 'vcf', commodity: 'B', input: 'rd', base: '60F' },
  { id: '24C', kind: 'vcf', commodity: 'C', input: 'alphaF', base: '60F' },
  { id: '54A', kind: 'vcf', commodity: 'A', input: 'density', base: '15C' },
  { id: '54B', kind: 'vcf', commodity: 'B', input: 'density', base: '15C' },
  { id: '54C', kind: 'vcf', commodity: 'C', input: 'alphaC', base: '15C' },
  { id: '54D', kind: 'vcf', commodity: 'D', input: 'density', base: '15C' },
  { id: '5A', kind: 'correction', commodity: 'A', input: 'api', base: '60F' },
  { id: '5B', kind: 'correction', commodity: 'B', input: 'api', base: '60F' },
  { id: '23A', kind: 'correction', commodity: 'A', input: 'rd', base: '60F' },
  { id: '23B', kind: 'correction', commodity: 'B', input: 'rd', base: '60F' },
  { id: '53A', kind: 'correction', commodity: 'A', input: 'density', base: '15C' },
  { id: '53B', kind: 'correction', commodity: 'B', input: 'density', base: '15C' },
] as const;

export type TableId = (typeof ROWS)[number]['id'];
export type Table = { id: TableId; base: Base } & Shape;
export type TableKind = Table['kind'];
export type VcfTable = Extract<Table, { kind: 'vcf' }>;
export type CorrectionTable = Extract<Table, { kind: 'correction' }>;

export const TABLES: readonly Table[] = ROWS;

/** Without a prototype, so that an unknown id from an untyped caller finds nothing. */
export const TABLE_BY_ID: Record<TableId, Table> = Object.create(null);
for (const table of TABLES) TABLE_BY_ID[table.id] = table;

/** The density unit that the trade uses with each base. */
export const USUAL_INPUT: Record<Base, DensityUnit> = { '60F': 'api', '15C': 'density' };

/** Groups A and B have a table of each kind for each density unit. */
export function findTable<Kind extends TableKind>(
  kind: Kind,
  commodity: 'A' | 'B',
  input: DensityUnit,
): Extract<Table, { kind: Kind }> {
  const match = TABLES.find((row) => row.kind === kind && row.commodity === commodity && row.input === input);
  return match as Extract<Table, { kind: Kind }>;
}
