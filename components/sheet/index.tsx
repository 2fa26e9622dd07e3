import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { deferred } from '@/components/deferred';

import type { SheetProps } from './floating-sheet';

export { SheetOverlayContext } from './sheet-overlay';

/** A bottom sheet, open for as long as it is rendered. */
export const Sheet = deferred(
  async () => (await import('@/components/gesture-views')).FloatingSheet,
);

interface ConfirmProps extends Omit<SheetProps, 'children'> {
  confirmLabel: string;
  onConfirm: () => void;
  busy?: boolean;
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ confirmLabel, onConfirm, busy, children, ...sheet }: ConfirmProps) {
  return (
    <Sheet {...sheet}>
      {children}
      <Button hue="error" label={confirmLabel} busy={busy} onPress={onConfirm} />
    </Sheet>
  );
}
