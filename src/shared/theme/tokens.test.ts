import { describe, expect, test } from 'vitest';
import { BRAND, PALETTES } from './tokens';

function calculateLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const [darker, lighter] = colors.map(calculateLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const SURFACES = ['page', 'card', 'band'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, 'accentSoft', 'warningSoft', 'dangerSoft'],
  secondary: SURFACES,
  accent: [...SURFACES, 'accentSoft'],
  warning: [...SURFACES, 'warningSoft'],
  danger: [...SURFACES, 'dangerSoft'],
  onFill: ['fill', 'fillPressed', 'danger', 'text'],
};
const PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([color, backgrounds]) =>
  backgrounds.map(background => [color, background]),
);

describe.each(Object.entries(PALETTES))('in the %s theme', (_name, colors) => {
  test.each(PAIRS)('%s on %s has a contrast of 7:1', (color, background) => {
    expect(calculateContrast(colors[color], colors[background])).toBeGreaterThanOrEqual(7);
  });

  test.each(['outline', 'chartBar'])('%s has a contrast of 3:1 on a card', color => {
    expect(calculateContrast(colors[color], colors.card)).toBeGreaterThanOrEqual(3);
  });
});

test.each(['green', 'lime'])('the name on the brand’s %s has a contrast of 4.5:1', background => {
  expect(calculateContrast(BRAND.ink, BRAND[background])).toBeGreaterThanOrEqual(4.5);
});
