import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/hooks/use-session';

/** Gives or withdraws consent. The server holds it, so this needs a connection. */
export function useSetConsent() {
  const { api, sync } = useSession();
  return useMutation({
    async mutationFn(granted: boolean) {
      await api.put('/companion/consent', { granted });
      await sync.now();
    },
  });
}
