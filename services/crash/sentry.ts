import { getClient, init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { bareEvent } from './bare-event';

export { captureException } from '@sentry/react-native';

export function start(dsn: string): void {
  if (getClient()) return;
  init({
    dsn,
    release: `sprigday@${Constants.expoConfig?.version}`,
    // The native SDKs send events and breadcrumbs of their own, which `beforeSend` never sees.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => name !== 'Breadcrumbs'),
    beforeSend: (event) => ({ ...bareEvent(event), tags: { system: Platform.OS } }),
  });
}
