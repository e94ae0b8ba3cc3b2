import { createRequire } from 'node:module';

/** The server's own copy: a second one would load libvips twice. */
export const sharp = createRequire(new URL('../../functions/', import.meta.url))('sharp');

/** What no encoder can shrink, and so the worst case for a preview's length. */
export function noisyJpeg(width, height) {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  return sharp({ create: { width, height, channels: 3, noise } })
    .jpeg()
    .toBuffer();
}

export const drawSvg = (width, height, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="none">${shapes}</svg>`,
    ),
  );

/** As a phone held upright stores it: on its side, with GPS tags. Upright it is red over blue, with green ends. */
export function sidewaysJpeg(width = 1600, height = 1000) {
  const band = (colour, left, length) => `<rect fill="${colour}" x="${left}" width="${length}" height="100"/>`;
  return drawSvg(width, height, band('lime', 0, 100) + band('red', 10, 40) + band('blue', 50, 40))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 2/1 13/1' } })
    .jpeg()
    .toBuffer();
}

/** A black square on nothing. */
export const transparentPng = () => drawSvg(400, 400, '<rect x="40" y="40" width="20" height="20"/>').png().toBuffer();

const COLOURS = { '000': 'black', 100: 'red', '010': 'green', '001': 'blue', 111: 'white' };

/** `{ width, height, hasTags, colours }`. The colours are those down its middle: at the top, a third, two thirds and the foot. */
export async function describePicture(bytes) {
  const { width, height, exif } = await sharp(bytes).metadata();
  const pixels = await sharp(bytes).removeAlpha().toColourspace('srgb').raw().toBuffer();
  function colourAt(share) {
    const start = (Math.floor(height * share) * width + Math.floor(width / 2)) * 3;
    return COLOURS[[...pixels.subarray(start, start + 3)].map((level) => Number(level > 128)).join('')];
  }
  return { width, height, hasTags: Boolean(exif), colours: [0.02, 0.33, 0.67, 0.98].map(colourAt) };
}
