import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { colors } from '../theme';
import { Caption, stageLook } from './stage';
import { useZoom } from './useZoom';

/** What is transparent was drawn for a white page. This one is a hair smaller than the picture, so no edge shows. */
function Paper({ stage, aspectRatio }) {
  const width = Math.min(stage.width, stage.height * aspectRatio);
  return <View style={[styles.paper, { width: width - 2, height: width / aspectRatio - 2 }]} />;
}

export function ZoomableImage({ uri, label, onError }) {
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(null);
  const { gesture, style } = useZoom(stage, aspectRatio ?? 1);

  useEffect(() => {
    // The image itself reports a failure.
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => {},
    );
  }, [uri]);

  // The root view is here and not around the app, so start-up does not load the gesture library.
  return (
    <>
      <GestureHandlerRootView style={stageLook}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)} style={styles.fill}>
            <Animated.View style={[styles.fill, styles.centred, style]}>
              {aspectRatio && stage.width > 0 && <Paper stage={stage} aspectRatio={aspectRatio} />}
              <Image
                accessible
                accessibilityLabel={label}
                source={{ uri }}
                resizeMode="contain"
                onError={onError}
                style={styles.picture}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <Caption />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  paper: { backgroundColor: colors.strong },
  // A phone decodes a file at the size it is laid out at. Twice the size, shrunk to fit, leaves detail for zooming.
  picture: {
    position: 'absolute',
    left: '-50%',
    top: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
});
