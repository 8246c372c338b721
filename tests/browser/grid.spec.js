import Papa from 'papaparse';
import { generateTable } from '../../src/api/petroleum';
import { PREMIUM } from '../support/stored';
import { expect, test } from './app';

const FULL_SIZE = { rowFrom: -50, rowTo: 149.9, rowStep: 0.1, colFrom: 600, colTo: 1170, colStep: 30 };

test.beforeEach(async ({ app }) => {
  await app.open(PREMIUM);
  await app.tap('open-generator');
  await app.pick('table', '53B');
  await app.fill(FULL_SIZE);
  await app.tap('generate');
});

for (const [width, height] of [
  [390, 844],
  [844, 390],
  [1024, 1366],
]) {
  test(`the headings stay in place at the far corner, on ${width} × ${height}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    const box = (testID) => app.at(testID).boundingBox();
    for (const row of [500, 1000, 1500, 1999]) {
      await app.at('grid').evaluate((grid, top) => grid.scroll(1e6, top), row * 48);
      await expect(app.at(`cell-${row}-19`)).toBeInViewport();
      expect(await app.at('grid-row').count()).toBeLessThanOrEqual(150);
    }
    const [grid, cell, across, down, corner] = await Promise.all(
      ['grid', 'cell-1999-19', 'col-heading-19', 'row-heading-1999', 'grid-corner'].map(box),
    );
    expect([across.x, across.y, down.x, down.y]).toEqual([cell.x, grid.y, grid.x, cell.y]);
    expect([corner.x, corner.y]).toEqual([grid.x, grid.y]);
    await expect(app.at('row-heading-1999')).toHaveText('149.9');
    await expect(app.at('col-heading-19')).toHaveText('1170.0');
    await expect(app.at('cell-1999-19')).toHaveText('—');
  });
}

test('the downloaded file holds every cell', async ({ app }) => {
  const { content } = await app.download();
  expect(content[0]).toBe('\ufeff');
  const rows = Papa.parse(content, { dynamicTyping: true, skipEmptyLines: true }).data.slice(-2000);
  expect(rows.map(([, ...cells]) => cells)).toEqual(generateTable({ table: '53B', ...FULL_SIZE }).cells);
  expect(rows[900].slice(0, 2)).toEqual([40, 625.1]);
});

test('a double tap downloads once', async ({ app, page }) => {
  const downloads = [];
  page.on('download', (file) => downloads.push(file));
  await app.at('export-csv').dblclick();
  await page.waitForTimeout(1500);
  expect(downloads).toHaveLength(1);
});

test('a jump finds its row, at either end too', async ({ app }) => {
  await app.tap('find-row');
  for (const [value, row] of [
    [149.9, 1999],
    ['40,04', 900],
    [-50, 0],
  ]) {
    await app.fill({ 'go-to-row': value });
    await expect(app.at(`row-heading-${row}`)).toBeInViewport({ ratio: 0.9 });
  }
  await app.fill({ 'go-to-row': 151 });
  await expect(app.at('go-to-row-error')).toContainText('-50 to 149.9');
});

test('a tapped cell stays in view beside its details', async ({ app, page }) => {
  await app.tap('cell-10-3');
  await expect(app.at('cell-details')).toBeVisible();
  await expect(app.at('cell-10-3')).toBeInViewport({ ratio: 0.95 });
  await app.tap('close-cell');
  await page.setViewportSize({ width: 844, height: 390 });
  await app.tap('cell-3-8');
  await expect(app.at('cell-details')).toBeVisible();
  await expect(app.at('cell-3-8')).toBeInViewport({ ratio: 0.95 });
});
