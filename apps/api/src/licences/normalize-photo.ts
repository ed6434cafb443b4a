import { MAX_PHOTO_BYTES } from '@garbi/shared';
import sharp from 'sharp';
import { ApiError } from '../http/api-error';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const FORMAT_MESSAGE = 'Expected a complete JPEG, PNG or WebP image in base64';
const MAX_PHOTO_PIXELS = 50_000_000;
const MAX_STORED_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 85;

// No photo is decoded twice, so the cache of libvips would only hold memory.
sharp.cache(false);

function createPhotoError(field: string, message: string): ApiError {
  return new ApiError('invalid_photo', `${field}: ${message}`, { fields: [{ field, message }] });
}

/** Reads only the image's header, so a photo above a limit is refused before any pixel is decoded. */
async function assertWithinLimits(bytes: Buffer, field: string): Promise<void> {
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw createPhotoError(field, `The photo has ${bytes.length} bytes; expected at most ${MAX_PHOTO_BYTES}`);
  }
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (!ACCEPTED_FORMATS.includes(format)) throw createPhotoError(field, FORMAT_MESSAGE);

  const pixelCount = width * height;
  if (pixelCount > MAX_PHOTO_PIXELS) {
    throw createPhotoError(field, `The photo has ${pixelCount} pixels; expected at most ${MAX_PHOTO_PIXELS}`);
  }
}

function encodeJpeg(bytes: Buffer): Promise<Buffer> {
  // sharp's default, "warning", refuses the readable but non-conforming JPEGs of some phone cameras.
  return sharp(bytes, { failOn: 'error', autoOrient: true })
    .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Returns the photo as an upright JPEG without metadata, or throws `invalid_photo` at `field`. */
export async function normalizePhoto(base64: string, field: string): Promise<Buffer> {
  const bytes = Buffer.from(base64, 'base64');
  try {
    await assertWithinLimits(bytes, field);
    return await encodeJpeg(bytes);
  } catch (error) {
    throw error instanceof ApiError ? error : createPhotoError(field, FORMAT_MESSAGE);
  }
}
