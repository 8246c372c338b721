/** The same in every language, unless its trade writes one its own way. */
export const UNIT_SYMBOLS = {
  F: '°F',
  C: '°C',
  api: '°API',
  rd: 'RD',
  density: 'kg/m³',
  alphaF: '×10⁻⁶/°F',
  alphaC: '×10⁻⁶/°C',
  litre: 'L',
  perC: '1/°C',
};
