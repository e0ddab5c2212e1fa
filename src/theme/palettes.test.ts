import { darkPalette, lightPalette } from './palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_, { outline, scrim, ...grounds }) => {
  const pairs = Object.entries(grounds).flatMap(([ground, { fill, ...tones }]) =>
    Object.entries(tones).map(([tone, colour]) => ({ ground, tone, fill, colour })),
  );

  test('every text colour reaches 7:1 on its ground', () => {
    expect(pairs.length).toBeGreaterThan(40);
    expect(pairs.filter(({ fill, colour }) => contrast(fill, colour) < 7)).toEqual([]);
  });

  test("a field's outline reaches 3:1", () => {
    expect(contrast(outline, grounds.page.fill)).toBeGreaterThanOrEqual(3);
    expect(contrast(outline, grounds.tile.fill)).toBeGreaterThanOrEqual(3);
  });
});
