import { fireEvent, screen } from '@testing-library/react-native';
import { Animated, FlatList } from 'react-native';
import { at, renderApp, tap, type, wait } from '../support/renderApp';
import { DAY_MS } from '../support/standIns';

jest.useFakeTimers();

const PREMIUM = { billing: { entitlement: { status: 'premium' } } };
const FULL_SIZE = { rowFrom: -50, rowTo: 149.9, rowStep: 0.1, colFrom: 745, colTo: 840, colStep: 5 };

test('a free user is sent to Premium, and comes back to the same table', async () => {
  const { exporter } = await renderApp();
  await tap('open-generator');
  type({ rowFrom: 30, colFrom: 835 });
  await tap('generate', 'share-text', 'back', 'export-csv', 'start-trial', 'continue');
  expect(at('cell-0-0')).toHaveTextContent('0.98716');
  await tap('share-text', 'export-csv');
  expect(exporter.texts).toEqual([expect.stringContaining('30.0 | 0.98716')]);
  expect(exporter.files).toMatchObject([{ content: expect.stringContaining('30.0,0.98716') }]);
});

test('beyond the free range Generate opens the lock notice', async () => {
  await renderApp();
  await tap('open-generator');
  type({ rowTo: 61 });
  await tap('generate');
  expect(at('lock-notice')).toBeOnTheScreen();
  expect(at('grid')).toBeNull();
});

test('an open table beyond the free range locks when the trial ends', async () => {
  const { billing } = await renderApp();
  await tap('open-premium', 'start-trial', 'back', 'open-generator');
  type({ rowTo: 100 });
  await tap('generate');
  expect(at('grid')).toBeOnTheScreen();
  billing.clockMs += 15 * DAY_MS;
  await wait(60_000);
  expect(at('grid')).toBeNull();
  expect(at('upgrade')).toBeOnTheScreen();
});

test('a failure or a cancel gives a toast and keeps the table; a double tap shares once', async () => {
  const { exporter } = await renderApp(PREMIUM);
  await tap('open-generator', 'generate');
  exporter.outcome = new Error('Disk full');
  await tap('export-csv');
  expect(screen.getByText(/Could not export/)).toBeOnTheScreen();
  exporter.outcome = 'cancelled';
  await tap('share-text');
  expect(screen.getByText('Sharing was cancelled')).toBeOnTheScreen();
  exporter.outcome = 'handedOver';
  await tap('export-csv', 'export-csv');
  expect(exporter.files).toHaveLength(1);
  await wait(1000);
  await tap('export-csv');
  expect(exporter.files).toHaveLength(2);
});

test('the count is live, a swap carries the ranges along, and a cell opens in its calculator', async () => {
  await renderApp();
  await tap('open-generator', 'table-picker', 'table-53B');
  type({ rowFrom: 30, rowTo: 30.3, rowStep: 0.1, colFrom: 835 });
  expect(at('grid-size')).toHaveTextContent('4 rows × 2 columns');
  await tap('swap-axes');
  expect(at('grid-size')).toHaveTextContent('2 rows × 4 columns');
  await tap('generate', 'cell-0-0');
  expect(at('cell-details')).toHaveTextContent(/835\.0.*30\.0.*845\.6.*0\.98741/);
  await tap('open-in-calculator');
  expect(at('result-base')).toHaveTextContent('845.6');
});

test('on a phone the first column follows one native scroll value, and a jump reaches its row', async () => {
  const event = jest.spyOn(Animated, 'event');
  await renderApp(PREMIUM);
  await tap('open-generator');
  type(FULL_SIZE);
  await tap('generate');
  const [[{ nativeEvent }], { useNativeDriver }] = event.mock.calls.find(
    ([[mapping]]) => mapping?.nativeEvent?.contentOffset,
  );
  const pinned = screen
    .UNSAFE_getAllByType(Animated.View)
    .filter(({ props }) => props.style?.[1]?.transform?.[0].translateX === nativeEvent.contentOffset.x);
  const rows = screen.getAllByTestId('grid-row');
  expect(useNativeDriver).toBe(true);
  expect(pinned).toHaveLength(rows.length + 1);
  expect(at('grid')).toHaveProp('removeClippedSubviews', false);

  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  const rowDp = rows[0].props.style[0].height;
  await tap('find-row');
  type({ 'go-to-row': 30 });
  expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: 800 * rowDp, animated: false });
  fireEvent.scroll(at('grid'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 800 * rowDp },
      layoutMeasurement: { width: 390, height: 700 },
      contentSize: { width: 390, height: 2000 * rowDp },
    },
  });
  fireEvent(at('grid'), 'contentSizeChange', 390, 2000 * rowDp);
  await wait(2000);
  expect(at('cell-800-18')).toHaveTextContent('0.98716');
  expect(screen.getAllByTestId('grid-row').length).toBeLessThanOrEqual(150);
});
