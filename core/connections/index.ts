import { naturalId, type Draft } from '@/core/records';
import { providerSchema, type ProviderId } from '@/core/schemas';

export type ConnectionDraft = Draft<'connection'>;
export type ConnectionStatus = ConnectionDraft['status'];
export type ConnectionProblem = NonNullable<ConnectionDraft['problem']>;

export const PROVIDER_IDS: readonly ProviderId[] = providerSchema.options;

/** How each provider is connected on a server. Null where its operator has not set it up. */
export type ConnectMethods = Record<ProviderId, 'oauth' | 'key' | null>;

/** Where a phone's browser hands a provider's answer back to the app. */
export const APP_RETURN_URL = 'sprigday://connections';

export const SYNC_EVERY_MINUTES = 90;

export const connectionId = (profileId: string, provider: ProviderId): string =>
  naturalId(profileId, 'connection', provider);

export const newConnection = (profileId: string, provider: ProviderId): ConnectionDraft => ({
  id: connectionId(profileId, provider),
  profileId,
  provider,
  status: 'connected',
  lastSyncAt: null,
  syncing: true,
  problem: null,
  partialAccess: false,
  unreadable: 0,
  withheld: 0,
});

/** A device applies this too, so that a lapse shows before the server has written it down. */
export function connectionStatus(
  connection: Pick<ConnectionDraft, 'status' | 'problem'> | undefined,
  premium: boolean,
): ConnectionStatus {
  if (!connection || connection.status === 'disconnected') return 'disconnected';
  if (!premium) return 'paused_no_premium';
  return connection.problem ? 'error' : 'connected';
}
