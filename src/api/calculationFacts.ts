// A calculation as labelled facts, the same in the calculators, History and a table's cell.
import { VOLUME_DECIMALS, type Figures } from './calculation';
import { formatInput, formatNumber } from './numberText';
import { DECIMALS, limitOf, TABLE_BY_ID, VCF_DECIMALS, type Table } from './petroleum';
import { inputLabel, NO_VALUE, outputLabel, vcfLabel, type Fact, type Voice } from './wording';

export function inputFacts(voice: Voice, { table: id, inputs }: Omit<Figures, 'result'>): Fact[] {
  const { t, mark } = voice;
  const table = TABLE_BY_ID[id];
  const facts = (['value', 'temperature'] as const).map((name): Fact => ({
    name,
    label: inputLabel(voice, table, name),
    text: formatInput(inputs[name], mark, DECIMALS[limitOf(table, name).unit]),
  }));
  if (inputs.volume !== undefined) {
    facts.push({
      name: 'grossVolume',
      label: t('quantity.grossVolume'),
      text: formatNumber(inputs.volume, mark),
    });
  }
  if (inputs.glass) facts.push({ name: 'glass', label: t('calculator.glass'), text: '✓' });
  return facts;
}

/** The table's own result, then the one that comes with it. */
export function outputFacts(
  voice: Voice,
  table: Table,
  result: Partial<Figures['result']> = {},
): [Fact, Fact] {
  const fact = (name: keyof Figures['result'], label: string, decimals: number): Fact => {
    const value = result[name];
    return { name, label, text: value === undefined ? NO_VALUE : formatNumber(value, voice.mark, decimals) };
  };
  const vcf = fact('vcf', vcfLabel(voice, table.base), VCF_DECIMALS);
  return table.kind === 'vcf'
    ? [vcf, fact('volume', voice.t('quantity.standardVolume'), VOLUME_DECIMALS)]
    : [fact('base', outputLabel(voice, table), DECIMALS[table.input]), vcf];
}

export function hasValue({ text }: Fact): boolean {
  return text !== NO_VALUE;
}
