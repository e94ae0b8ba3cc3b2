import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MAX_ZOOM } from './stage';

const WHOLE = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_ZOOM = 2.5;

/** Stops the picture's edges from coming inside the stage's. */
function keepInView({ scale, x, y }, stage, aspectRatio) {
  'worklet';
  const width = Math.min(stage.width, stage.height * aspectRatio) * scale;
  const slackX = Math.max(0, (width - stage.width) / 2);
  const slackY = Math.max(0, (width / aspectRatio - stage.height) / 2);
  return { scale, x: Math.min(slackX, Math.max(-slackX, x)), y: Math.min(slackY, Math.max(-slackY, y)) };
}

/** What is under `point` stays under it. */
function zoomAt(view, factor, point, stage) {
  'worklet';
  const scale = Math.min(MAX_ZOOM, Math.max(1, view.scale * factor));
  const growth = scale / view.scale;
  const fromCentre = { x: point.x - stage.width / 2, y: point.y - stage.height / 2 };
  return {
    scale,
    x: fromCentre.x + (view.x - fromCentre.x) * growth,
    y: fromCentre.y + (view.y - fromCentre.y) * growth,
  };
}

/** Pinch, drag and double tap for a picture fitted into `stage`. Gives the `gesture` and the picture's animated `style`. */
export function useZoom(stage, aspectRatio) {
  const view = useSharedValue({ ...WHOLE });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    view.set(keepInView(zoomAt(view.get(), scaleChange, { x: focalX, y: focalY }, stage), stage, aspectRatio));
  });

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = view.get();
      view.set(keepInView({ scale, x: x + changeX, y: y + changeY }, stage, aspectRatio));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(30)
    .onStart((point) => {
      const closer = keepInView(zoomAt(WHOLE, DOUBLE_TAP_ZOOM, point, stage), stage, aspectRatio);
      view.set(withTiming(view.get().scale > 1 ? WHOLE : closer));
    });

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, drag, doubleTap), style };
}
