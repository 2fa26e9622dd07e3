import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { browserStyle } from '@/constants/browser-style';
import { LaggingCacheContext, useLaggingCache } from '@/hooks/use-cache';
import { CoveredContext, useCovered } from '@/hooks/use-covered';

const styles = StyleSheet.create({
  // Without a pointerEvents of its own, a browser would restyle all of the tab at each switch.
  scene: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'auto',
    ...browserStyle({ contain: 'strict' }),
  },
  // A browser keeps the layout, but neither paints the tab nor lets the keyboard into it.
  hidden: browserStyle({ contentVisibility: 'hidden' }),
});

/** A tab that is not on show is drawn in the background, so that a tap only has to reveal it. */
export function TabScene({ children }: { children: ReactNode }) {
  const shown = useIsFocused();
  const prepared = useDeferredValue(true, shown);
  return (
    <LaggingCacheContext value={useLaggingCache(!shown)}>
      <CoveredContext value={useCovered() || !shown}>
        <View style={[styles.scene, !shown && styles.hidden]}>
          {(shown || prepared) && children}
        </View>
      </CoveredContext>
    </LaggingCacheContext>
  );
}
