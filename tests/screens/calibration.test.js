import { screen } from '@testing-library/react-native';
import { HEADER, RUNS } from '../reference/proving';
import { at, renderApp, tap, type, wait } from '../support/renderApp';
import { fakeStorage } from '../support/standIns';
import { calibrationRecord, entry } from '../support/stored';

jest.useFakeTimers();

async function openStored(change, entitlement = { status: 'free' }) {
  const storage = fakeStorage({
    calibrations: entry([{ ...calibrationRecord(0), ...change }]),
    entitlement: entry(entitlement),
  });
  const app = await renderApp({ storage });
  await tap('open-calibration', 'calibration-item');
  return app;
}

test('half-typed fields survive leaving at once, and a restart', async () => {
  const { storage } = await renderApp();
  await tap('open-calibration', 'new-calibration', 'back');
  expect(screen.getByText('No calibrations yet – start one')).toBeOnTheScreen();
  await tap('new-calibration', 'add-run');
  type({ meterTag: 'FT-7', densityValue: '83', meterStart: '12.' });
  await tap('back');
  screen.unmount();
  await renderApp({ storage });
  await tap('open-calibration', 'calibration-item');
  expect(['meterTag', 'densityValue', 'meterStart'].map((name) => at(name).props.value)).toEqual([
    'FT-7',
    '83',
    '12.',
  ]);
});

test('a bad header blocks a good run, and loses none of it', async () => {
  await renderApp();
  await tap('open-calibration', 'new-calibration', 'add-run');
  type({ ...RUNS[0], densityValue: 835, proverNominalL: 1000 });
  await tap('save-run');
  expect(at('meterTag-error')).toHaveTextContent('Fill in this field.');
  expect(at('finish')).toBeDisabled();
  type({ meterTag: 'x'.repeat(41) });
  await tap('save-run');
  expect(at('meterTag-error')).toHaveTextContent(/40 characters/);
  type({ meterTag: 'FT-7' });
  await tap('save-run');
  expect(at('shown-repeatability')).toHaveTextContent('—');
  expect(at('shown-ctsProver')).toHaveTextContent('1.000519'); // Mild steel: 1 + 0.0000335 × 15.5
});

test('a finished calibration is read-only; reopened, its runs and header can change', async () => {
  const { store } = await openStored();
  expect([at('meterTag'), at('add-run'), at('edit-run')]).toEqual([null, null, null]);
  await tap('reopen');
  type({ densityValue: '' });
  expect([at('summary'), at('shown-meterFactor')]).toEqual([null, null]);
  type({ densityValue: 780 });
  expect(screen.getAllByTestId('shown-ctlMeter')[0]).toHaveTextContent('0.98423');

  await tap(screen.getAllByTestId('edit-run')[1]);
  type({ proverReading: 1002 });
  await tap('finish');
  expect(screen.getByText('Save or discard the open run first')).toBeOnTheScreen();
  await tap('save-run');
  expect(at('repeatability-warning')).toHaveTextContent(/above 0\.05 %/);
  await tap(screen.getAllByTestId('delete-run')[0], 'confirm-delete');
  expect(store.getState().calibrations.records).toMatchObject([
    { header: { densityValue: 780 }, runs: [{ ...RUNS[1], proverReading: 1002 }, RUNS[2]] },
  ]);
});

test('Delete asks first, and pending typing does not bring the calibration back', async () => {
  const { store } = await openStored({ status: 'draft' });
  await tap('delete-calibration', 'cancel-delete');
  expect(store.getState().calibrations.records).toHaveLength(1);
  type({ product: 'Jet' });
  await tap('delete-calibration', 'confirm-delete');
  await wait(2000);
  expect(store.getState().calibrations.records).toEqual([]);
});

test('after the trial, a calibration beyond the free range is readable but takes no new run', async () => {
  await openStored(
    { header: { ...HEADER, densityValue: 925 }, runs: [[0, 1000, 40, 1000, 42.5, 70]] },
    { status: 'expired' },
  );
  expect(at('shown-ctlMeter')).toHaveTextContent('0.98129');
  await tap('reopen', 'add-run');
  type(RUNS[0]);
  await tap('save-run');
  expect(at('lock-notice')).toBeOnTheScreen();
  expect(at('run-2')).toBeNull();
});

test('a calibration at its limit of runs refuses another', async () => {
  await openStored({ ...calibrationRecord(0, 20), status: 'draft' });
  await tap('add-run');
  expect(at('run-editor')).toBeNull();
  expect(screen.getByText(/20 runs at most/)).toBeOnTheScreen();
});
