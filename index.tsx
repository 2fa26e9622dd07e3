import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from '@/features/shell';
import { platformServices } from '@/services/platform';

registerRootComponent(createApp({ routes: require.context('./app'), services: platformServices }));
