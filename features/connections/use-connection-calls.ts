import { useMutation, useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';

import { connectionId, type ConnectMethods } from '@/core/connections';
import type { ProviderId } from '@/core/schemas';
import { useProfile } from '@/hooks/use-profile';
import { useIsOffline, useSession } from '@/hooks/use-session';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/toasts';

import { openConsentPage, RETURN_TO } from './consent-page';

const FOLLOW_EVERY_MS = 1500;

const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

/** The server answers a change with a connection row, which arrives by sync like any other. */
function usePull() {
  const { sync } = useSession();
  // A failed round sets its own status and retry.
  return () => sync.now().catch(() => undefined);
}

export function useConnectMethods() {
  const { api } = useSession();
  const offline = useIsOffline();
  return useQuery({
    queryKey: ['connect-methods'],
    queryFn: async () => (await api.get<ConnectMethods>('/connections/providers')).data,
    enabled: !offline,
  });
}

/** Pulls often while the server is importing, so that the end shows soon after it comes. */
export function useFollowImport(importing: boolean): void {
  const pull = usePull();
  useQuery({
    queryKey: ['follow-import'],
    queryFn: () => pull().then(() => null),
    enabled: importing,
    refetchInterval: FOLLOW_EVERY_MS,
  });
}

export function useAskConsent(provider: ProviderId) {
  const { api, sync } = useSession();
  const profileId = useProfile().id;
  return useMutation({
    async mutationFn() {
      // A new profile has to reach the server before anything can be tied to it.
      await sync.now();
      const request = { profileId, provider, returnTo: RETURN_TO };
      const { data } = await api.post<{ url: string }>('/connections/authorize', request);
      const answer = await openConsentPage(data.url);
      // From here on, an answer takes the same way as one that arrives by link.
      if (answer) router.navigate({ pathname: '/connections', params: answer });
    },
  });
}

type Proof = { state: string; code: string } | { provider: ProviderId; key: string };

/** Connects the open profile with a consent page's answer or a personal key. */
export function useConnect() {
  const { api, sync } = useSession();
  const profileId = useProfile().id;
  const pull = usePull();
  return useMutation({
    // A personal key should not stay in the cache once its form has closed.
    gcTime: 0,
    async mutationFn(proof: Proof) {
      await sync.now();
      const path = 'key' in proof ? '/connections/key' : '/connections/complete';
      const request = { ...proof, profileId, timeZone: deviceTimeZone() };
      return (await api.post<{ provider: ProviderId }>(path, request)).data;
    },
    async onSuccess({ provider }) {
      await pull();
      const name = i18n.t(`connections.providers.${provider}.name`);
      showToast({ text: i18n.t('connections.connected', { name }) });
    },
  });
}

export function useSyncNow(provider: ProviderId) {
  const { api } = useSession();
  const id = connectionId(useProfile().id, provider);
  const pull = usePull();
  return useMutation({
    mutationFn: () => api.post(`/connections/${id}/sync`, { timeZone: deviceTimeZone() }),
    onSettled: pull,
  });
}

export function useDisconnect(provider: ProviderId) {
  const { api } = useSession();
  const id = connectionId(useProfile().id, provider);
  const pull = usePull();
  return useMutation({
    mutationFn: async () => (await api.delete<{ revoked: boolean }>(`/connections/${id}`)).data,
    onSettled: pull,
  });
}
