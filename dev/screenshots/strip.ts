import sharp from 'sharp';

const SCREEN = { width: 468, height: 1037 };
/** Keeps the header clear of the rounded corners, as a status bar would. */
const TOP_INSET = 24;
const CORNER_RADIUS = 40;
const GAP = 32;
const MARGIN = 56;
const BACKGROUND_COLOR = '#FFB627';

function drawRoundedRectangle(width: number, height: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="${width}" height="${height}" rx="${CORNER_RADIUS}" fill="${BACKGROUND_COLOR}"/>
    </svg>`,
  );
}

function roundCorners(screenshot: Buffer): Promise<Buffer> {
  return sharp(screenshot)
    .resize(SCREEN.width, SCREEN.height - TOP_INSET)
    .extend({ top: TOP_INSET, extendWith: 'copy' })
    .composite([{ input: drawRoundedRectangle(SCREEN.width, SCREEN.height), blend: 'dest-in' }])
    .png()
    .toBuffer();
}

/** Joins phone screenshots side by side into one palette PNG. */
export async function createStrip(screenshots: Buffer[]): Promise<Buffer> {
  const width = 2 * MARGIN + screenshots.length * (SCREEN.width + GAP) - GAP;
  const images = await Promise.all(screenshots.map(roundCorners));
  return sharp(drawRoundedRectangle(width, 2 * MARGIN + SCREEN.height))
    .composite(
      images.map((input, index) => ({
        input,
        top: MARGIN,
        left: MARGIN + index * (SCREEN.width + GAP),
      })),
    )
    .png({ palette: true, dither: 1, effort: 10 })
    .toBuffer();
}
