import { ImageManipulator } from 'expo-image-manipulator';
import { discardFile } from './files';

function frame(context, { width, height }, { side, isSquare }) {
  if (isSquare) {
    const shorter = Math.min(width, height);
    const margin = (length) => Math.floor((length - shorter) / 2);
    context.crop({ originX: margin(width), originY: margin(height), width: shorter, height: shorter });
    if (shorter > side) context.resize({ width: side, height: side });
  } else if (Math.max(width, height) > side) {
    context.resize(width > height ? { width: side } : { height: side });
  }
}

/**
 * Takes over the picture at `uri`, and gives the URI of one that is at most `side` pixels each way.
 * Drawing the pixels anew turns them upright and leaves every tag behind, GPS included.
 */
export async function redraw(uri, { format, quality, ...shape }) {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's own width and height may be those from before the turn.
    const upright = await context.renderAsync();
    frame(context, upright, shape);
    upright.release();
    const framed = await context.renderAsync();
    return (await framed.saveAsync({ format, compress: quality }).finally(() => framed.release())).uri;
  } finally {
    context.release();
    discardFile(uri);
  }
}
