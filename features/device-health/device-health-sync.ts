import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { syncHealth } from '@/services/device-health/health-sync';

/** Reads the device's health store on opening the app and on each return to it. */
export function DeviceHealthSync() {
  const { deviceHealth: health, presence, now } = useServices();
  const { journal } = useSession();

  useEffect(() => {
    if (!health) return;
    // It rejects only if storage cannot even record the failure, which the next edit will show.
    const sync = () => void syncHealth({ journal, health, now }).catch(() => undefined);
    sync();
    return presence.onForeground((active) => active && sync());
  }, [journal, health, presence, now]);
  return null;
}
