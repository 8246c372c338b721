// Computed, not published: see README.md in this folder.
export const HEADER = {
  meterTag: 'FT-101',
  product: 'Diesel',
  tableGroup: 'B',
  densityKind: 'density',
  densityValue: 835,
  proverNominalL: 1000,
  proverMaterial: 'stainless_304',
  proverCubicalCoefPerC: 5.18e-5,
  baseTemp: '15C',
};

export const RUNS = [
  [0, 1000.0, 30.0, 1000.5, 30.5, 30.5],
  [1000.0, 2000.2, 30.2, 1000.6, 30.6, 30.4],
  [2000.2, 3000.1, 30.4, 1000.2, 30.7, 30.6],
].map(([meterStart, meterEnd, meterTempC, proverReading, proverLiquidTempC, proverShellTempC]) => ({
  meterStart,
  meterEnd,
  meterTempC,
  proverReading,
  proverLiquidTempC,
  proverShellTempC,
}));

/** ctlMeter, ctlProver, ctsProver, meterCorrected, proverCorrected, meterFactor, errorPct */
export const RESULTS = [
  ['0.98716', '0.98673', '1.000803', '987.160', '988.016', '1.00087', '-0.087'],
  ['0.98698', '0.98664', '1.000798', '987.177', '988.020', '1.00085', '-0.085'],
  ['0.98681', '0.98655', '1.000808', '986.711', '987.545', '1.00084', '-0.084'],
];

/** Average meter factor, average error and repeatability. */
export const SUMMARY = ['1.00085', '-0.085', '0.002'];
