import type { KeyboardEvent, PointerEvent } from 'react';

import type { ScrubTarget } from './use-scrub-input';

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -7,
  PageUp: 7,
  Home: -Infinity,
  End: Infinity,
};

/** A finger, a mouse and the keys of a slider. */
export function useScrubInput({ moveTo, moveBy }: ScrubTarget) {
  const follow = ({ nativeEvent }: PointerEvent) => moveTo(nativeEvent.offsetX);
  return {
    tabIndex: 0,
    // A drag that runs up or down belongs to the page.
    style: { touchAction: 'pan-y pinch-zoom', cursor: 'crosshair', userSelect: 'none' },
    onPointerDown: follow,
    onPointerMove: follow,
    onKeyDown(event: KeyboardEvent) {
      const step = KEY_STEPS[event.key];
      if (step === undefined) return;
      event.preventDefault();
      moveBy(step);
    },
  };
}
