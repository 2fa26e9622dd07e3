import { useStore } from 'zustand';

import { deferred } from '@/components/deferred';
import { toasts } from '@/services/toasts';

const Host = deferred(async () => (await import('./toast-host')).ToastHost);

/** Mounts the platform's snackbar when the first message comes. */
export const Toasts = () => useStore(toasts, ({ serial }) => serial > 0) && <Host />;
