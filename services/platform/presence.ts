import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Presence } from '@/services/app-services';

export const presence: Presence = {
  onConnectivity(listener) {
    // NetInfo's own check calls a third party. Whether our server answers is what counts.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
