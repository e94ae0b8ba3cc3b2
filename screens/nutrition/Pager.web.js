import { Children, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

/** The part of react-native-pager-view that the app uses: `setPage` and `onPageSelected`. */
export function Pager({ ref, onPageSelected, style, children }) {
  const scroller = useRef(null);
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });

  useImperativeHandle(ref, () => ({
    setPage: (position) => scroller.current.scrollTo({ x: position * width, animated: false }),
  }));

  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      // Under another screen it measures nothing, and must keep its place.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
        layoutMeasurement.width > 0 &&
        onPageSelected({ nativeEvent: { position: Math.round(contentOffset.x / width) } })
      }
      style={style}
    >
      {width > 0 && Children.map(children, (page) => <View style={{ width, height }}>{page}</View>)}
    </ScrollView>
  );
}
