import { useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import type { FrameProps } from './frame';

export function FrozenFrame({ widthDp, heading, list }: FrameProps): ReactNode {
  // Driven natively, so that the first column keeps up with the finger while rows are rendering.
  const [{ pin, onScroll }] = useState(() => {
    const x = new Animated.Value(0);
    return {
      pin: { transform: [{ translateX: x }] },
      onScroll: Animated.event([{ nativeEvent: { contentOffset: { x } } }], { useNativeDriver: true }),
    };
  });
  return (
    <Animated.ScrollView
      testID="grid-sideways"
      horizontal
      bounces={false}
      overScrollMode="never"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      onScroll={onScroll}
    >
      <View style={{ width: widthDp }}>
        {heading(pin)}
        {/* Clipping goes by a cell's place in the layout, and would remove the pinned ones. */}
        {list(pin, { bounces: false, removeClippedSubviews: false, nestedScrollEnabled: true })}
      </View>
    </Animated.ScrollView>
  );
}
