import { disableMaintenanceNotice } from 'react-native-gifted-chat';

// Both stand on Reanimated and Gesture Handler. What two deferred chunks share goes into the first
// load on the web, so these two are one chunk.
export { GiftedChat } from 'react-native-gifted-chat';

export { FloatingSheet } from './sheet/floating-sheet';

disableMaintenanceNotice();
