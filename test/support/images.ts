import sharp from 'sharp';

/** A 40 × 30 image of one colour. The caller chooses its format. */
export function createImage(background: string) {
  return sharp({ create: { width: 40, height: 30, channels: 3, background } });
}
