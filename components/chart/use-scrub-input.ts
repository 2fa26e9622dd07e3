import { useRef } from 'react';
import type { ViewProps } from 'react-native';

export interface ScrubTarget {
  /** To the day under a point, measured from the plot's left edge. */
  moveTo: (x: number) => void;
  moveBy: (days: number) => void;
}

/** A finger, and a screen reader's swipes up and down. */
export function useScrubInput({ moveTo, moveBy }: ScrubTarget): ViewProps {
  const start = useRef({ locationX: 0, pageX: 0, pageY: 0 });
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { locationX, pageX, pageY } }) {
      start.current = { locationX, pageX, pageY };
      moveTo(locationX);
    },
    // Android measures `locationX` from whichever view the finger has moved onto.
    onResponderMove: ({ nativeEvent: { pageX } }) =>
      moveTo(start.current.locationX + pageX - start.current.pageX),
    // A drag that runs up or down belongs to the page.
    onResponderTerminationRequest: ({ nativeEvent: { pageX, pageY } }) =>
      Math.abs(pageY - start.current.pageY) >= Math.abs(pageX - start.current.pageX),
    accessible: true,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      moveBy(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
