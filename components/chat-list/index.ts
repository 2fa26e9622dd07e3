import type { GiftedChat } from 'react-native-gifted-chat';

import { deferredScreen } from '@/components/deferred';

export const ChatList = deferredScreen(
  async () => (await import('@/components/gesture-views')).GiftedChat,
) as typeof GiftedChat;
