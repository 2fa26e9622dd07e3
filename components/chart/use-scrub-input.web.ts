import { useRef, type KeyboardEvent, type PointerEvent } from 'react';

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
  // A click holds its day while the mouse crosses the plot on its way to the readout.
  const pinned = useRef(false);
  return {
    tabIndex: 0,
    // A drag that runs up or down belongs to the page.
    style: { touchAction: 'pan-y pinch-zoom', cursor: 'crosshair', userSelect: 'none' },
    onPointerDown({ nativeEvent }: PointerEvent) {
      pinned.current = true;
      moveTo(nativeEvent.offsetX);
    },
    onPointerMove({ nativeEvent, buttons }: PointerEvent) {
      if (buttons > 0 || !pinned.current) moveTo(nativeEvent.offsetX);
    },
    onPointerLeave() {
      pinned.current = false;
    },
    onKeyDown(event: KeyboardEvent) {
      const step = KEY_STEPS[event.key];
      if (step === undefined) return;
      event.preventDefault();
      moveBy(step);
    },
  };
}
