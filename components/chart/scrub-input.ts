import { PanResponder, type ViewProps } from 'react-native';

export interface ScrubTarget {
  /** To the day under a point, measured from the plot's left edge. */
  moveTo: (x: number) => void;
  moveBy: (days: number) => void;
}

/** A finger, and a screen reader's swipes up and down. */
export function scrubInput({ moveTo, moveBy }: ScrubTarget): ViewProps {
  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderGrant: ({ nativeEvent }) => moveTo(nativeEvent.locationX),
    onPanResponderMove: ({ nativeEvent }) => moveTo(nativeEvent.locationX),
    // A drag that runs up or down belongs to the page.
    onPanResponderTerminationRequest: (_, { dx, dy }) => Math.abs(dy) >= Math.abs(dx),
    onShouldBlockNativeResponder: () => false,
  });
  return {
    ...panHandlers,
    accessible: true,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      moveBy(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
