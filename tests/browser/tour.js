// Every screen in its main states, for the layout checks.
import { HEADER, RUNS } from '../reference/proving';
import { calculationRow, calibrationRecord, entry } from '../support/stored';

const LONG_WORD = 'W'.repeat(40);

export async function tour(app, look) {
  await app.open({
    history: entry([calculationRow(0), calculationRow(1).with(-1, LONG_WORD.repeat(2))]),
    calibrations: entry([{ ...calibrationRecord(0), header: { ...HEADER, meterTag: LONG_WORD } }]),
    settings: entry({ defaultBase: '15C' }),
  });
  await look('home');
  await app.tap('open-vcf');
  await look('vcf-empty');
  await app.fill({ value: 835, temperature: 30, volume: 12500 });
  await look('vcf-result');
  await app.fill({ value: '0.835' });
  await app.at('value-error').waitFor();
  await look('vcf-error');
  await app.fill({ value: 950 });
  await app.at('value-lock').waitFor();
  await look('vcf-locked');
  await app.tap('lock');
  await look('lock-notice');
  await app.tap('not-now', 'table-picker');
  await look('table-picker');
  await app.tap('close-dialog', 'back', 'open-correction');
  await look('correction-empty');
  await app.fill({ value: 835, temperature: 30 });
  await app.tap('glass');
  await look('correction-result');
  await app.fill({ temperature: 'abc' });
  await app.at('temperature-error').waitFor();
  await look('correction-error');
  await app.fill({ temperature: 70 });
  await app.tap('lock');
  await app.tap('not-now');
  await look('correction-locked');
  await app.tap('back', 'open-premium');
  await look('premium');
  await app.tap('start-trial');
  await app.at('continue').waitFor();
  await look('premium-trial');
  await app.tap('continue', 'open-generator');
  await look('generator');
  await app.tap('generate');
  await look('table-small');
  await app.tap('back');
  await app.fill({ rowFrom: -50, rowTo: 150, rowStep: 0.1, colFrom: 700, colTo: 890 });
  await app.at('rowStep-error').scrollIntoViewIfNeeded();
  await look('generator-error');
  await app.fill({ rowTo: 149.9 });
  await app.tap('generate');
  await look('table-full');
  await app.tap('cell-2-1');
  await look('table-cell');
  await app.tap('close-cell', 'find-row');
  await app.fill({ 'go-to-row': 30 });
  await app.at('row-heading-800').waitFor();
  await look('table-jump');
  await app.tap('back', 'back', 'open-calibration');
  await look('calibrations');
  await app.tap('calibration-item');
  await look('calibration-finished');
  await app.at('export-csv').scrollIntoViewIfNeeded();
  await look('calibration-summary');
  await app.tap('back', 'new-calibration');
  await look('calibration-new');
  await app.fill({ meterTag: 'FT-102', densityValue: 835, proverNominalL: 1000 });
  await app.tap('add-run');
  await app.fill({ ...RUNS[0], meterStart: 2000 });
  await app.at('meterEnd-error').scrollIntoViewIfNeeded();
  await look('calibration-run');
  await app.tap('delete-calibration');
  await look('confirm');
  await app.tap('confirm-delete', 'back', 'open-converter');
  await app.fill({ 'convert-from': 1 });
  await look('converter');
  await app.tap('back', 'tab-history');
  await look('history');
  await app.tap('tab-settings');
  await look('settings');
}
