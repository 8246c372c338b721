import { fireEvent, screen } from '@testing-library/react-native';
import { at, leave, renderApp, tap, type, wait } from '../support/renderApp';

jest.useFakeTimers();

test('the result follows each keystroke, and an error waits for a pause', async () => {
  await renderApp();
  await tap('open-vcf');
  type({ temperature: 30, value: 8 });
  await wait(500);
  expect(at('value-error')).toBeNull();
  await wait(500);
  expect(at('value-error')).toHaveTextContent(/611\.2 to 1163\.8 kg\/m³/);
  type({ value: 835, volume: 12500 });
  expect(at('value-error')).toBeNull();
  expect(at('result-vcf')).toHaveTextContent('0.98716');
  expect(at('result-volume')).toHaveTextContent('12339.500');
  type({ value: '835x' });
  expect([at('result-vcf'), at('result-volume')]).toEqual([null, null]);
  leave('value');
  expect(at('value-error')).toHaveTextContent(/“835x” is not a number\. Valid range: 611\.2/);
});

test('an ambiguous volume blocks Save until a reading is tapped', async () => {
  await renderApp();
  await tap('open-vcf');
  type({ value: 835, temperature: 30, volume: '12,500' });
  leave('volume');
  expect(at('save')).toBeDisabled();
  fireEvent.press(screen.getByText('12500'));
  expect(at('result-volume')).toHaveTextContent('12339.500');
  expect(at('save')).toBeEnabled();
});

test('± may come before the digits, and a 33rd character is refused', async () => {
  await renderApp();
  await tap('open-vcf', 'temperature-sign');
  await wait(5000);
  expect(at('temperature-error')).toBeNull();
  type({ value: 835, temperature: '-10' });
  expect(at('result-vcf')).toHaveTextContent('1.02118');
  type({ temperature: `${'0'.repeat(32)}5` });
  expect(at('temperature')).toHaveDisplayValue('-10');
  expect(at('temperature-error')).toHaveTextContent(/32 characters/);
});

test('the lock shows at once; its notice opens once per value when the field is left, and on a tap', async () => {
  await renderApp();
  await tap('open-vcf');
  type({ value: 950 });
  await wait(5000);
  expect(at('lock')).toBeOnTheScreen();
  expect(at('lock-notice')).toBeNull();
  leave('value');
  await tap('not-now');
  leave('value');
  expect(at('lock-notice')).toBeNull();
  type({ value: 951 });
  leave('value');
  await tap('not-now', 'lock', 'upgrade');
  expect(at('start-trial')).toBeOnTheScreen();
});

test('a glass reading is saved as such, once, and carried to its VCF table without the temperature', async () => {
  const { store } = await renderApp();
  await tap('open-correction', 'table-picker', 'table-53A');
  type({ value: 858.29, temperature: 25, note: ' Lab 7 ' });
  expect(at('result-base')).toHaveTextContent('865.4');
  await tap('glass', 'save', 'save');
  expect(store.getState().history.records).toMatchObject([
    { table: '53A', inputs: { glass: true }, result: { base: 865.2 }, note: 'Lab 7' },
  ]);
  await tap('carry');
  expect(at('table-picker')).toHaveTextContent(/54A · Crude oil/);
  expect(at('value')).toHaveDisplayValue('865.2');
  expect(at('temperature')).toHaveDisplayValue('');
});

test('an observed density with no base in range says so', async () => {
  await renderApp({ billing: { entitlement: { status: 'premium' } } });
  await tap('open-correction');
  type({ value: 600, temperature: 15 });
  expect(at('no-solution')).toHaveTextContent('No solution in range');
});

test('a US phone starts on the 60 °F tables, and the setting changes that', async () => {
  await renderApp({ locale: { regionCode: 'US' } });
  await tap('open-correction');
  expect(at('table-picker')).toHaveTextContent(/^5B/);
  await tap('back', 'tab-settings', 'defaultBase-15C', 'tab-home', 'open-vcf');
  expect(at('table-picker')).toHaveTextContent(/^54B/);
});

test('a locked field that is left by opening a picker opens no second dialog', async () => {
  await renderApp();
  await tap('open-vcf');
  type({ value: 950 });
  await tap('table-picker');
  leave('value');
  expect(at('table-options')).toBeOnTheScreen();
  expect(at('lock-notice')).toBeNull();
});
