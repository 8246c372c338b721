// A calibration as labelled facts, the same on screen and in its report.
import type { Big } from 'big.js';
import { RUN_RULES } from './calibration';
import { formatInput, formatNumber } from './numberText';
import { DECIMALS } from './petroleum';
import {
  REPEATABILITY_LIMIT_PCT,
  RUN_FIGURE_DECIMALS,
  RUN_FIGURES,
  RUN_READINGS,
  type ProvingHeader,
  type ProvingSummary,
  type Run,
  type RunFigure,
  type RunReading,
  type RunResult,
} from './proving';
import { baseName, densityLabel, NO_VALUE, withUnit, type Fact, type Voice } from './wording';

export function groupName({ t }: Voice, group: ProvingHeader['tableGroup']): string {
  return `${group} · ${t(`commodity.${group}`)}`;
}

export function nominalLabel({ t }: Voice): string {
  return withUnit(t('calibration.proverNominalL'), t('unit.litre'));
}

export function coefficientLabel({ t }: Voice): string {
  return withUnit(t('calibration.proverCubicalCoefPerC'), t('unit.perC'));
}

export function readingLabel({ t }: Voice, name: RunReading): string {
  return withUnit(t(`calibration.${name}`), t('accepts' in RUN_RULES[name] ? 'unit.C' : 'unit.litre'));
}

export function figureLabel({ t }: Voice, name: RunFigure): string {
  const label = t(`calibration.${name}`);
  if (name === 'errorPct') return withUnit(label, '%');
  return name === 'meterCorrected' || name === 'proverCorrected' ? withUnit(label, t('unit.litre')) : label;
}

function figureText({ mark }: Voice, name: RunFigure, value: Big | undefined): string {
  return value ? formatNumber(value, mark, RUN_FIGURE_DECIMALS[name]) : NO_VALUE;
}

export function headerFacts(voice: Voice, header: ProvingHeader): Fact[] {
  const { t, mark } = voice;
  const { densityKind, densityValue } = header;
  const rows: [keyof ProvingHeader, string, string][] = [
    ['meterTag', t('calibration.meterTag'), header.meterTag],
    ['product', t('calibration.product'), header.product],
    ['tableGroup', t('calibration.tableGroup'), groupName(voice, header.tableGroup)],
    [
      'densityValue',
      densityLabel(voice, densityKind),
      formatInput(densityValue, mark, DECIMALS[densityKind]),
    ],
    ['proverNominalL', nominalLabel(voice), formatNumber(header.proverNominalL, mark)],
    ['proverMaterial', t('calibration.proverMaterial'), t(`calibration.material.${header.proverMaterial}`)],
    ['proverCubicalCoefPerC', coefficientLabel(voice), formatNumber(header.proverCubicalCoefPerC, mark)],
    ['baseTemp', t('quantity.baseTemperature'), baseName(voice, header.baseTemp)],
  ];
  return rows.map(([name, label, text]) => ({ name, label, text }));
}

export function readingFacts(voice: Voice, run: Run): Fact[] {
  return RUN_READINGS.map((name) => ({
    name,
    label: readingLabel(voice, name),
    text: formatInput(run[name], voice.mark, 1),
  }));
}

export function resultFacts(voice: Voice, result: RunResult): Fact[] {
  return RUN_FIGURES.map((name) => ({
    name,
    label: figureLabel(voice, name),
    text: figureText(voice, name, result[name]),
  }));
}

function percentFact(voice: Voice, name: 'averageError' | 'repeatability', value: Big | undefined): Fact {
  return {
    name,
    label: withUnit(voice.t(`calibration.${name}`), '%'),
    text: figureText(voice, 'errorPct', value),
  };
}

export function averageErrorFact(voice: Voice, summary: ProvingSummary | undefined): Fact {
  return percentFact(voice, 'averageError', summary?.errorPct);
}

export function summaryFacts(voice: Voice, summary: ProvingSummary): Fact[] {
  const text = figureText(voice, 'meterFactor', summary.meterFactor);
  return [
    { name: 'averageFactor', label: voice.t('calibration.averageFactor'), text },
    averageErrorFact(voice, summary),
    percentFact(voice, 'repeatability', summary.repeatabilityPct),
  ];
}

export function repeatabilityWarning({ t, mark }: Voice): string {
  return t('calibration.poorRepeatability', { limit: formatNumber(REPEATABILITY_LIMIT_PCT, mark) });
}
