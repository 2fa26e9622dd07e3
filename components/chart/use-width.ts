import { useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

/** A view's width, known before the first paint. Until then, and while hidden, it is `likely`. */
export function useWidth(likely = 0) {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(likely);
  useLayoutEffect(() => {
    const measured = ref.current?.offsetWidth;
    if (measured) setWidth(measured);
  }, []);

  // A hidden screen measures as nothing, which is no reason to draw it again.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setWidth(Math.round(layout.width));
  };
  return [width, { ref, onLayout }] as const;
}
