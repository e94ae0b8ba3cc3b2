import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { DOCUMENT_FILES, IMAGE_FILES } from '../../functions/shared/files.js';
import { Refusal } from '../../functions/shared/refusal.js';
import { acceptFile } from './acceptFile';
import { discardFile } from './files';

/** Sharp as an avatar and on the size card, yet light enough for a list. */
const SQUARE_PIXELS = 640;
/** Enough to read a photographed receipt. */
const LONG_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

function frame(context, { width, height }, isSquare) {
  if (isSquare) {
    const side = Math.min(width, height);
    const margin = (length) => Math.floor((length - side) / 2);
    context.crop({ originX: margin(width), originY: margin(height), width: side, height: side });
    if (side > SQUARE_PIXELS) context.resize({ width: SQUARE_PIXELS, height: SQUARE_PIXELS });
  } else if (Math.max(width, height) > LONG_SIDE_PIXELS) {
    context.resize(width > height ? { width: LONG_SIDE_PIXELS } : { height: LONG_SIDE_PIXELS });
  }
}

/** Drawing the pixels anew turns them upright and leaves every tag behind, GPS included. */
async function redraw(uri, isSquare) {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height may be those from before the turn.
  const upright = await context.renderAsync();
  frame(context, upright, isSquare);
  const framed = await context.renderAsync();
  const saved = await framed.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, upright, framed].forEach((held) => held.release());
  return saved.uri;
}

function refuseUnreadable() {
  throw new Refusal('This could not be read as a photo. Choose a JPEG or PNG.', { reason: 'wrong-type' });
}

/** Gives `{ uri, name, type, size }`, always a JPEG, or null when cancelled. */
export async function pickPhoto({ square = false } = {}) {
  const options = { mediaTypes: ['images'], allowsEditing: square, aspect: [1, 1], quality: 1 };
  const { canceled, assets } = await launchImageLibraryAsync(options).catch(refuseUnreadable);
  if (canceled) return null;
  const [{ uri }] = assets;
  const redrawn = await redraw(uri, square)
    .catch(refuseUnreadable)
    .finally(() => discardFile(uri));
  return { ...(await acceptFile(redrawn, IMAGE_FILES)), name: 'Photo.jpg' };
}

/** Gives a JPEG, PNG or PDF untouched, as `{ uri, name, type, size }`, or null when cancelled. */
export async function pickDocument() {
  const { canceled, assets } = await getDocumentAsync({
    type: DOCUMENT_FILES.types,
    copyToCacheDirectory: true,
    base64: false,
  });
  if (canceled) return null;
  const [{ uri, name }] = assets;
  return { ...(await acceptFile(uri, DOCUMENT_FILES)), name };
}
