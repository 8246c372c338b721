import type { ReactElement } from 'react';
import type { Animated, FlatListProps, ViewStyle } from 'react-native';

/** Holds a row's first cell at the left edge while the grid scrolls sideways. */
export type PinStyle = Animated.WithAnimatedValue<ViewStyle>;

/** What `FrozenFrame` takes on both platforms. Each has one scroller per axis, so nothing can drift. */
export interface FrameProps {
  widthDp: number;
  heading: (pin: PinStyle) => ReactElement;
  list: (pin: PinStyle, props: Partial<FlatListProps<unknown>>) => ReactElement;
}
