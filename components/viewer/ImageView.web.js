import { lazy, Suspense } from 'react';
import { Spinner } from '../Loaded';

// A browser parses its whole bundle at start, so the gesture and animation libraries come in a file of their own.
const ZoomableImage = lazy(async () => ({ default: (await import('./ZoomableImage')).ZoomableImage }));

export function ImageView(props) {
  return (
    <Suspense fallback={<Spinner />}>
      <ZoomableImage {...props} />
    </Suspense>
  );
}
