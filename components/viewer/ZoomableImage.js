import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Caption } from './Caption';
import { stageLook } from './stage';
import { useZoom } from './useZoom';

export function ZoomableImage({ uri, label, onError }) {
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const { gesture, style } = useZoom(stage, aspectRatio);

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
            <Animated.View style={[styles.fill, style]}>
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
