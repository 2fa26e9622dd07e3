import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { deferredScreen } from '@/components/deferred';

/** A list that draws only the rows in view. Reached from here alone, it stays out of the first load. */
export const LongList = deferredScreen(
  async () => (await import('@shopify/flash-list')).FlashList,
) as <Item>(props: FlashListProps<Item>) => ReactNode;
