import { describe, expect, test } from 'vitest';
import {
  COVER_GRADIENTS,
  COVER_INK,
  palettes,
  stickerColors,
  type ColorName,
} from '../../../../apps/mobile/src/ui/tokens.ts';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background] as const),
  );
}

test('the formula gives the known ratio of #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each(Object.entries(palettes))('%s theme', (_scheme, colors) => {
  test.each([
    ...createPairs(
      ['text', 'textMuted', 'accentText', 'danger', 'success', 'film', 'series', 'book'],
      ['background', 'surface', 'surfaceRaised', 'accentSoft'],
    ),
    ...createPairs(['onAccent'], ['accent']),
    ...createPairs(['onDanger'], ['danger']),
  ])('text in %s on %s meets AA', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each([
    ...createPairs(['outline', 'accentGraphic'], ['background', 'surface', 'surfaceRaised']),
    ...createPairs(['accentGraphic'], ['border']),
  ])('a graphic in %s on %s meets AA', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });
});

test.each(Object.entries(stickerColors))(
  'text on the %s sticker meets AA',
  (_tone, { foreground, fill }) => {
    expect(getContrast(foreground, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

test.each(COVER_GRADIENTS.flat())('text on the cover colour %s meets AA', (color) => {
  expect(getContrast(COVER_INK, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
