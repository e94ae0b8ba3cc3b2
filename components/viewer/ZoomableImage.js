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
                style={styles.fill}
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
});
