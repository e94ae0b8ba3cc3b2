export { ZoomableImage as ImageView } from './ZoomableImage';
