import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { clearReminders, keepRemindersPlanned, onReminderTap } from '@/services/reminders';

function openToday(profile: string) {
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: '/', params: { profile } });
}

/** Plans for every profile, open or not, so it is mounted outside the profile gate. */
export function ReminderScheduler() {
  const { journal } = useSession();
  const services = useServices();

  useEffect(() => {
    const stop = keepRemindersPlanned(journal, services);
    return () => {
      stop();
      // Android also unmounts the app when it is closed, and reminders must outlive that.
      if (services.sessions.state.getState().status === 'signedOut') void clearReminders();
    };
  }, [journal, services]);

  useEffect(() => onReminderTap(openToday), []);
  return null;
}
