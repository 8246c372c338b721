import { FREE_RANGES } from '../../api/access';
import type { FieldProblem } from '../../api/fields';
import { formatInput, formatNumber, MAX_NUMBER_LENGTH } from '../../api/numberText';
import { DECIMALS, MAX_AXIS_DECIMALS } from '../../api/petroleum';
import { rangeText, type Voice } from '../../api/wording';

/** `validRange` is the field's own, for the problems that do not carry one. */
export function problemText(voice: Voice, problem: FieldProblem, validRange?: string): string {
  const { t, mark } = voice;
  const withRange = (text: string): string =>
    validRange ? `${text} ${t('problem.validRange', { range: validRange })}` : text;
  switch (problem.kind) {
    case 'empty':
      return withRange(t('problem.empty'));
    case 'notANumber':
      return withRange(t('problem.notANumber', { text: problem.text ?? '' }));
    case 'tooLong':
      return t('problem.tooLong', { max: MAX_NUMBER_LENGTH });
    case 'ambiguous':
      return t('problem.ambiguous', { first: problem.readings[0], second: problem.readings[1] });
    case 'outOfRange': {
      const range = rangeText(voice, problem, problem.unit);
      const text = t(problem.unit ? 'problem.outsideStandard' : 'problem.outOfRange', { range });
      if (problem.asKgM3 === undefined) return text;
      return `${text} ${t('problem.looksLikeKgL', { value: formatInput(problem.asKgM3, mark, DECIMALS.density) })}`;
    }
    case 'locked': {
      const free = FREE_RANGES[problem.unit as keyof typeof FREE_RANGES];
      return t('problem.locked', { range: rangeText(voice, free, problem.unit) });
    }
    case 'tooMany':
      return t('problem.tooMany', {
        amount: t(`generator.${problem.side}Count`, { count: problem.count }),
        max: problem.max,
        step: formatNumber(problem.fittingStep, mark),
      });
    case 'textTooLong':
      return t('problem.textTooLong', { max: problem.max });
    case 'tooManyDecimals':
      return t('problem.tooManyDecimals', { max: MAX_AXIS_DECIMALS });
    default:
      return t(`problem.${problem.kind}`);
  }
}
