import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import type { FrameProps } from './frame';

// CSS that React Native's types lack. A second, nested scroller would break the sticky column.
const STICKY = { position: 'sticky', left: 0 } as unknown as ViewStyle;
const BOTH_WAYS = { overflowX: 'auto' } as ViewStyle;

export function FrozenFrame({ widthDp, heading, list }: FrameProps): ReactNode {
  return list(STICKY, {
    ListHeaderComponent: heading(STICKY),
    stickyHeaderIndices: [0],
    style: BOTH_WAYS,
    contentContainerStyle: { width: widthDp },
  });
}
