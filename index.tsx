import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from '@/features/shell';
import { platformServices } from '@/services/platform';
import { keepOfflineCopy } from '@/services/platform/offline-copy';

registerRootComponent(createApp({ routes: require.context('./app'), services: platformServices }));
keepOfflineCopy();
