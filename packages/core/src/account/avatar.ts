const MAX_AVATAR_MEGABYTES = 10;
const MAX_AVATAR_MEGAPIXELS = 50;

export const MAX_AVATAR_BYTES = MAX_AVATAR_MEGABYTES * 1_000_000;
export const MAX_AVATAR_PIXELS = MAX_AVATAR_MEGAPIXELS * 1_000_000;
export const MAX_AVATAR_BASE64_LENGTH = Math.ceil(MAX_AVATAR_BYTES / 3) * 4;

export const AVATAR_MESSAGES = {
  limits: `Up to ${MAX_AVATAR_MEGABYTES} MB and ${MAX_AVATAR_MEGAPIXELS} megapixels`,
  tooManyBytes: `That photo is over ${MAX_AVATAR_MEGABYTES} MB. Choose a smaller one`,
  tooManyPixels: `That photo is over ${MAX_AVATAR_MEGAPIXELS} megapixels. Choose a smaller one`,
  unreadable: 'That file is not a photo we can read. Choose a JPEG, PNG, WebP or GIF',
} as const;
