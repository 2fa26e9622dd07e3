import { deferredScreen } from '@/components/deferred';

export const MessageList = deferredScreen(async () => (await import('./message-list')).MessageList);
