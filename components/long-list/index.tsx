import { useIsFocused } from '@react-navigation/native';
import type { FlashListProps } from '@shopify/flash-list';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { deferredScreen } from '@/components/deferred';

// Reached from here alone, the library stays out of the first load.
const FlashList = deferredScreen(async () => (await import('@shopify/flash-list')).FlashList) as <
  Item,
>(
  props: FlashListProps<Item>,
) => ReactNode;

/** A list that draws only the rows in view. */
export function LongList<Item>(props: FlashListProps<Item>) {
  // Under another screen a browser measures each row as nothing, so all of them would be in view.
  const covered = !useIsFocused() && Platform.OS === 'web';
  return (
    <Activity mode={covered ? 'hidden' : 'visible'}>
      <FlashList {...props} />
    </Activity>
  );
}
