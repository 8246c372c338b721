// Names, units and ranges in the user's language, shared by the screens and the reports.
import type { TFunction } from 'i18next';
import { formatNumber, type DecimalMark } from './numberText';
import {
  BASES,
  DECIMALS,
  limitOf,
  type Base,
  type DensityUnit,
  type Input,
  type Range,
  type Table,
  type Unit,
} from './petroleum';

export interface Voice {
  t: TFunction;
  mark: DecimalMark;
}

/** A figure as shown, with its label. */
export interface Fact {
  name: string;
  label: string;
  text: string;
}

export const NO_VALUE = '—';

export function withUnit(label: string, unit: string): string {
  return `${label} (${unit})`;
}

export function tableName({ t }: Voice, table: Table): string {
  return `${table.id} · ${t(`commodity.${table.commodity}`)}`;
}

export function baseName({ t }: Voice, base: Base): string {
  return `${BASES[base].degrees} ${t(`unit.${BASES[base].unit}`)}`;
}

export function inputName({ t }: Voice, table: Table, input: Input): string {
  if (input === 'temperature') return t('quantity.temperature');
  return table.kind === 'vcf' ? t(`quantity.atBase.${table.input}`) : t(`quantity.observed.${table.input}`);
}

export function inputLabel(voice: Voice, table: Table, input: Input): string {
  return withUnit(inputName(voice, table, input), voice.t(`unit.${limitOf(table, input).unit}`));
}

export function vcfLabel(voice: Voice, base: Base): string {
  return voice.t('quantity.vcfTo', { base: baseName(voice, base) });
}

/** A density at its base. */
export function densityLabel({ t }: Voice, unit: DensityUnit): string {
  return withUnit(t(`quantity.atBase.${unit}`), t(`unit.${unit}`));
}

/** What the table's cells hold. */
export function outputLabel(voice: Voice, table: Table): string {
  return table.kind === 'vcf' ? vcfLabel(voice, table.base) : densityLabel(voice, table.input);
}

export function rangeText({ t, mark }: Voice, range: Range, unit?: Unit): string {
  const decimals = unit === 'api' || unit === 'rd' || unit === 'density' ? DECIMALS[unit] : undefined;
  // Twelve zeros cannot be counted at a glance.
  const [min, max] = [range.min, range.max].map((end) =>
    end === 1e12 ? '10¹²' : formatNumber(end, mark, decimals),
  );
  const text = t('common.range', { min, max });
  return unit ? `${text} ${t(`unit.${unit}`)}` : text;
}
