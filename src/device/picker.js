import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { DOCUMENT_FILES, FILE_TYPES, IMAGE_FILES, refuseUnreadablePicture } from '../../functions/shared/files.js';
import { t } from '../../functions/shared/language.js';
import { readPastTime } from '../../functions/shared/polaroids.js';
import { Refusal } from '../../functions/shared/refusal.js';
import { acceptFile } from './fileSource';
import { redraw } from './redraw';

/** Sharp as an avatar and on the size card. */
const SQUARE = { side: 640, isSquare: true };
/** Enough to read a photographed receipt. */
const AS_JPEG = { format: 'jpeg', side: 2048, quality: 0.8 };
/** A JPEG would turn what is transparent black. At this size even a PNG of noise is within the limit for a file. */
const AS_PNG = { format: 'png', side: 1600, quality: 1 };
const MAY_BE_TRANSPARENT = ['image/png', 'image/webp', 'image/gif'];

async function openCamera(options) {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new Refusal(t('files.cameraRefused'), { reason: 'no-permission' });
  return launchCameraAsync(options).catch(() => {
    throw new Refusal(t('files.cameraFailed'));
  });
}

const openLibrary = (options) => launchImageLibraryAsync(options).catch(refuseUnreadablePicture);

/** Gives a JPEG or PNG as `{ uri, name, type, size, takenAt }`, or null when cancelled. Only an old one has `takenAt`. */
export async function pickPhoto({ square = false, fromCamera = false } = {}) {
  const options = { mediaTypes: ['images'], allowsEditing: square, aspect: [1, 1], quality: 1, exif: true };
  const { canceled, assets } = await (fromCamera ? openCamera : openLibrary)(options);
  if (canceled) return null;
  const [{ uri, mimeType, exif }] = assets;
  const drawing = { ...(MAY_BE_TRANSPARENT.includes(mimeType) ? AS_PNG : AS_JPEG), ...(square && SQUARE) };
  const file = await acceptFile(await redraw(uri, drawing).catch(refuseUnreadablePicture), IMAGE_FILES);
  return {
    ...file,
    name: `${t('files.photoName')}.${FILE_TYPES[file.type].extension}`,
    takenAt: readPastTime(exif?.DateTimeOriginal, Date.now()),
  };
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
