import { PROVIDER_IDS, type ConnectMethods } from '@/core/connections';
import type { ProviderId } from '@/core/schemas';

import { hevyProvider } from './hevy';
import { intervalsProvider } from './intervals';
import { polarProvider } from './polar';
import type { Provider } from './provider';
import type { ConnectionSettings } from './settings';

const PROVIDERS: Record<ProviderId, (settings: ConnectionSettings) => Provider> = {
  training_platform: intervalsProvider,
  activity_platform: polarProvider,
  strength_logger: hevyProvider,
};

/** Null until the operator has given it an OAuth client or allowed personal keys. */
export function configuredProvider(settings: ConnectionSettings, id: ProviderId): Provider | null {
  const provider = PROVIDERS[id](settings);
  return provider.oauth || provider.keyCheckUrl ? provider : null;
}

export const connectMethods = (settings: ConnectionSettings) =>
  Object.fromEntries(
    PROVIDER_IDS.map((id) => {
      const provider = configuredProvider(settings, id);
      return [id, provider && (provider.oauth ? 'oauth' : 'key')];
    }),
  ) as ConnectMethods;
