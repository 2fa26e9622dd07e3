import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Passkey } from '@/core/passkeys';
import { useSession } from '@/hooks/use-session';
import { addPasskey } from '@/services/passkeys';
import { showToast } from '@/services/toasts';

import { useOffer } from './use-offer';

const queryKey = ['passkeys'];

export function usePasskeys() {
  const { api } = useSession();
  return useQuery({
    queryKey,
    queryFn: async () => (await api.get<Passkey[]>('/auth/passkey')).data,
  });
}

export function useAddPasskey() {
  const { t } = useTranslation();
  const { api } = useSession();
  const { withdraw } = useOffer();
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => addPasskey(api),
    async onSuccess() {
      showToast({ text: t('passkeys.added') });
      await Promise.all([withdraw(), client.invalidateQueries({ queryKey })]);
    },
  });
}

export function useRemovePasskey(id: string) {
  const { api } = useSession();
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(`/auth/passkey/${id}`),
    // After a failure too: another device may have removed it first.
    onSettled: () => client.invalidateQueries({ queryKey }),
  });
}
