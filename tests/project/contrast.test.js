import { PANEL, THEMES } from '../../src/screens/shared/theme';

// WCAG 2, "relative luminance" and "contrast ratio".
function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(...colours) {
  const [dark, light] = colours.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const pairs = (colours, texts, grounds) =>
  texts.flatMap((text) => grounds.map((ground) => [text, ground, colours]));

test.each([
  ...pairs(PANEL, ['text', 'muted', 'accent'], ['housing', 'display']),
  ...Object.values(THEMES).flatMap(({ paper: { colors } }) => [
    ...pairs(colors, ['onSurface', 'onSurfaceVariant', 'primary', 'error'], ['surface', 'background']),
    ...pairs(colors, ['onSurface', 'onSurfaceVariant'], ['primaryContainer', 'surfaceVariant']),
    ...pairs(colors, ['onPrimary'], ['primary', 'error']),
    ...pairs(colors, ['onErrorContainer'], ['errorContainer']),
  ]),
])('%s on %s meets WCAG AA', (text, ground, colours) => {
  expect(contrast(colours[text], colours[ground])).toBeGreaterThanOrEqual(4.5);
});
