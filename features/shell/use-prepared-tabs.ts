import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

const PREPARED_TABS = ['insight', 'body'];
const PREPARE_AFTER_MS = 1500;

/** Mounts the tabs with charts in the background, once Today has been on show for a moment. */
export function usePreparedTabs({
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'>): void {
  // Under a form it would disturb the browser's history while Back is being held.
  const onToday = useIsFocused() && state.routes[state.index]?.name === 'index';
  const prepared = useRef(false);

  useEffect(() => {
    if (!onToday || prepared.current) return;
    const timer = setTimeout(() => {
      prepared.current = true;
      for (const tab of PREPARED_TABS) navigation.preload(tab);
    }, PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [navigation, onToday]);
}
