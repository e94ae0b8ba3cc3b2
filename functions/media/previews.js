import { PREVIEW_SIZES, refuseUnreadablePicture } from '../shared/files.js';

/** A 48-megapixel camera's, with room to spare. A small file can claim far more than the function's memory holds. */
const MOST_PIXELS = 52_000_000;
const ENCODING = {
  webp: { quality: 60, smartSubsample: true },
  // Not progressive, so that any PDF writer can embed it as it is.
  jpeg: { quality: 66, trellisQuantisation: true, overshootDeringing: true, quantisationTable: 3 },
};

async function shrink(picture, { side, bytes, format }) {
  const { data, info } = await picture
    .clone()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .toFormat(format, ENCODING[format])
    .toBuffer({ resolveWithObject: true });
  if (data.length <= bytes) return data;
  // A busy picture looks better smaller than coarser. Its length goes roughly with its area.
  const smaller = Math.floor(Math.max(info.width, info.height) * Math.sqrt(bytes / data.length) * 0.95);
  return shrink(picture, { side: smaller, bytes, format });
}

/** Gives the bytes of each preview size: upright, with no tags, and on white where the picture is transparent. */
export async function makePreviews(bytes) {
  // Loaded here, so that only an upload waits for it.
  const { default: sharp } = await import('sharp');
  const picture = sharp(bytes, { autoOrient: true, limitInputPixels: MOST_PIXELS }).flatten({ background: 'white' });
  const making = Object.entries(PREVIEW_SIZES).map(async ([size, limits]) => [size, await shrink(picture, limits)]);
  return Object.fromEntries(await Promise.all(making).catch(refuseUnreadablePicture));
}
