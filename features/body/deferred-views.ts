import { deferred, deferredScreen } from '@/components/deferred';

// They come from one module, so that what they share stays out of the first load.
export const BodyScreen = deferredScreen(async () => (await import('./views')).BodyScreen);
export const BodyDetailScreen = deferredScreen(
  async () => (await import('./views')).BodyDetailScreen,
);
export const DeferredReadingSheet = deferred(async () => (await import('./views')).ReadingSheet);
