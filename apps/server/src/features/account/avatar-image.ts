import { AVATAR_MESSAGES, MAX_AVATAR_PIXELS } from '@tracker/core/account';
import { ApiError } from '@tracker/core/common';

const AVATAR_SIZE_PX = 512;
const JPEG_QUALITY = 82;
const SIGNATURE_BYTE_COUNT = 12;

// Hex file signatures of JPEG, PNG, GIF and WebP. No other decoder (SVG, TIFF) sees an upload.
const ACCEPTED_SIGNATURES = [/^ffd8ff/, /^89504e47/, /^47494638/, /^52494646.{8}57454250/];

function throwUnreadableImage(): never {
  throw new ApiError('invalid_input', AVATAR_MESSAGES.unreadable, 'image_base64');
}

/** Returns an upright, square JPEG with none of the metadata of `upload`, such as its location. */
export async function encodeAvatar(upload: Buffer): Promise<Buffer> {
  const signature = upload.toString('hex', 0, SIGNATURE_BYTE_COUNT);
  if (!ACCEPTED_SIGNATURES.some((pattern) => pattern.test(signature))) throwUnreadableImage();

  // Loaded on first use: the native library adds to the memory of every process that imports it.
  const { default: sharp } = await import('sharp');
  // metadata() reads the header and decodes no pixel.
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableImage);
  if (width * height > MAX_AVATAR_PIXELS) {
    throw new ApiError('too_large', AVATAR_MESSAGES.tooManyPixels, 'image_base64');
  }

  // Some phone cameras write JPEGs that decode correctly with a warning.
  return sharp(upload, { limitInputPixels: MAX_AVATAR_PIXELS, failOn: 'error' })
    .autoOrient()
    .resize(AVATAR_SIZE_PX, AVATAR_SIZE_PX, { fit: 'cover' })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwUnreadableImage);
}
